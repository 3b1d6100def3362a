import { screen } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import { mockApi, networkFailure, renderScreen } from '../../../testing';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion(response) {
  mockApi({ 'DELETE /me': response });
  const { user } = await renderScreen(DeleteAccountScreen);
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: 'Delete forever' }));
}

test('signs out after the deletion', async () => {
  await confirmDeletion(null);

  await screen.findByText('Your account has been deleted.');
  expect(useSessionStore.getState().token).toBeNull();
});

test('keeps the session when the deletion fails', async () => {
  await confirmDeletion(networkFailure());

  await screen.findByRole('alert');
  expect(useSessionStore.getState().token).toBe('token-me');
});

test('tells a premium member to cancel her subscription', async () => {
  await renderScreen(DeleteAccountScreen, { member: { isPremium: true } });

  expect(
    screen.getByText(/doesn't cancel your subscription/),
  ).toBeOnTheScreen();
});
