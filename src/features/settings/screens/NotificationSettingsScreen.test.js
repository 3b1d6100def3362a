import { screen } from '@testing-library/react-native';

import { getServices } from '../../../services/registry';
import { mockApi, networkFailure, renderScreen } from '../../../testing';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PATCH_ROUTE = 'PATCH /me/notification-preferences';

beforeEach(() => {
  mockApi({
    'GET /me/notification-preferences': {
      matches: true,
      messages: true,
      plans: true,
    },
  });
});

test('saves only the changed preference', async () => {
  const api = mockApi({ [PATCH_ROUTE]: null });
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await screen.findByRole('switch', { name: 'Messages' }));

  expect(api.getRequests(PATCH_ROUTE)[0].body).toEqual({ messages: false });
});

test('rolls a preference back when saving fails', async () => {
  mockApi({ [PATCH_ROUTE]: networkFailure() });
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await screen.findByRole('switch', { name: 'Messages' }));

  await screen.findByText("We can't reach Posy. Check your connection.");
  expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
});

test("offers the phone's settings when the permission is denied", async () => {
  getServices().notifications.getPermission.mockResolvedValue('denied');
  const { services, user } = await renderScreen(NotificationSettingsScreen);

  await user.press(
    await screen.findByRole('button', { name: 'Open settings' }),
  );

  expect(services.system.openSettings).toHaveBeenCalled();
});

test('sends a test notification to the member herself', async () => {
  const { services, user } = await renderScreen(NotificationSettingsScreen);

  await user.press(
    await screen.findByRole('button', { name: 'Send a test notification' }),
  );

  expect(services.push.send).toHaveBeenCalledWith('me', 'test', {});
});
