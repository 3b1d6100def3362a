import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ApiError } from '../../services/api/ApiError';
import { renderComponent } from '../../testing';
import { ConfirmSheet } from './ConfirmSheet';

function OpenConfirmSheet(props) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmSheet
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      title="Leave?"
      confirmLabel="Leave"
      {...props}
    />
  );
}

test('closes after onConfirm succeeds', async () => {
  const onClosed = jest.fn();
  const { user } = await renderComponent(
    <OpenConfirmSheet onConfirm={async () => {}} onClosed={onClosed} />,
  );

  await user.press(screen.getByRole('button', { name: 'Leave' }));

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Leave?')).toBeNull();
});

test('stays open with the error when onConfirm fails', async () => {
  const onConfirm = () => Promise.reject(new ApiError({ code: 'network' }));
  const { user } = await renderComponent(
    <OpenConfirmSheet onConfirm={onConfirm} />,
  );

  await user.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "We can't reach Posy. Check your connection.",
  );
});

test('does not call onConfirm when cancelled', async () => {
  const onConfirm = jest.fn();
  const { user } = await renderComponent(
    <OpenConfirmSheet onConfirm={onConfirm} />,
  );

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByText('Leave?')).toBeNull());
  expect(onConfirm).not.toHaveBeenCalled();
});
