import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, networkFailure, renderScreen } from '../../../testing';
import { WarningNotice } from './WarningNotice';

async function acknowledgeWarning(response) {
  mockApi({ 'POST /me/warning/acknowledge': response });
  const { user } = await renderScreen(WarningNotice, {
    member: { warning: { reason: 'harassment' } },
  });
  await user.press(screen.getByRole('button', { name: 'I understand' }));
}

test('closes once acknowledged', async () => {
  await acknowledgeWarning(null);

  await waitFor(() => expect(screen.queryByText('Harassment')).toBeNull());
});

test('stays open when the acknowledgement fails', async () => {
  await acknowledgeWarning(networkFailure());

  await screen.findByRole('alert');
  expect(screen.getByText('Harassment')).toBeOnTheScreen();
});
