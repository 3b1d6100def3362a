import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import {
  buildUser,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { SettingsScreen } from './SettingsScreen';

async function logOut() {
  const view = await renderScreen(SettingsScreen);
  await view.user.press(screen.getByRole('button', { name: 'Log out' }));
  await view.user.press(
    screen.getAllByRole('button', { name: 'Log out' }).at(-1),
  );
  return view;
}

test('pauses the profile', async () => {
  mockApi({ 'PATCH /me': ({ body }) => buildUser(body) });
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('offers a retry when pausing fails', async () => {
  mockApi({ 'PATCH /me': networkFailure() });
  const { user } = await renderScreen(SettingsScreen);
  await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));
  mockApi({ 'PATCH /me': ({ body }) => buildUser(body) });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('shares the export as a JSON file', async () => {
  mockApi({ 'GET /me/export': { bio: 'Hi' } });
  const { services, user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('button', { name: 'Export my data' }));

  expect(services.share.shareFile).toHaveBeenCalledWith({
    name: 'posy-data.json',
    mimeType: 'application/json',
    content: '{\n  "bio": "Hi"\n}',
  });
});

test('copies the contact address when no mail app opens', async () => {
  const { services, user } = await renderScreen(SettingsScreen);
  services.system.openUrl.mockRejectedValue(new Error('No handler'));

  await user.press(screen.getByRole('button', { name: /Contact us/ }));

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    services.config.supportEmail,
  );
});

test('logs out even when the server is unreachable', async () => {
  mockApi({ 'POST /auth/logout': networkFailure() });

  await logOut();

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

test('logging out removes notifications and cached images', async () => {
  const { services } = await logOut();

  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.CachedImage.clearCache).toHaveBeenCalled();
});

test('a banned member keeps export and deletion, without member settings', async () => {
  await renderScreen(SettingsScreen, { member: { state: 'banned' } });

  expect(
    screen.getByRole('button', { name: 'Export my data' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete account' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('removes the offer to retry once another attempt starts', async () => {
  mockApi({ 'PATCH /me': networkFailure() });
  const { user } = await renderScreen(SettingsScreen);
  await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));
  await screen.findByRole('button', { name: 'Try again' });
  mockApi({ 'PATCH /me': ({ body }) => buildUser(body) });

  await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('logging out deletes an exported file from the phone', async () => {
  const { services } = await logOut();

  expect(services.share.removeSharedFiles).toHaveBeenCalled();
});
