import { screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../testing';
import { ScreenHeader, UnsavedChangesGuard } from '.';

async function pressBack({ isDirty }) {
  const view = await renderComponent(
    <>
      <ScreenHeader />
      <UnsavedChangesGuard isDirty={isDirty} />
    </>,
  );
  await view.user.press(screen.getByRole('button', { name: 'Back' }));
  return view;
}

test('leaves at once without changes', async () => {
  const { getCurrentRoute } = await pressBack({ isDirty: false });

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('stays when she keeps editing', async () => {
  const { getCurrentRoute, user } = await pressBack({ isDirty: true });

  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(getCurrentRoute().name).toBe('Subject');
});

test('leaves when she discards her changes', async () => {
  const { getCurrentRoute, user } = await pressBack({ isDirty: true });

  await user.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});
