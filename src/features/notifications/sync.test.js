import { act, screen, waitFor } from '@testing-library/react-native';

import { dispatchEvent } from '../../services/realtime';
import { getServices } from '../../services/registry';
import { renderComponent, signInAs } from '../../testing';
import { useOpenChatStore } from '../chat/store/useOpenChatStore';
import { NotificationBanner } from './components/NotificationBanner';
import { startSync } from './sync';

const PUSH = {
  category: 'messages',
  kind: 'groupText',
  payload: {
    channelId: 'channel-1',
    title: 'Pancakes',
    name: 'Zoe',
    text: 'See you',
  },
};

let stopSync;

async function startNotifications(permission = 'granted') {
  const services = getServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  signInAs();
  await act(async () => {
    stopSync = startSync({ services, stage: 'member' });
  });
  return services;
}

function emitPush(push) {
  return act(async () => getServices().push.emit(push));
}

afterEach(() => stopSync());

test('a push is displayed in her language', async () => {
  const { notifications } = await startNotifications();

  await emitPush(PUSH);

  expect(notifications.display).toHaveBeenCalledWith({
    id: 'chat:channel-1',
    title: 'Pancakes',
    body: 'Zoe: See you',
    channel: { id: 'messages', name: 'Messages' },
    data: { channelId: 'channel-1' },
  });
});

test('the open chat is silent', async () => {
  const { notifications } = await startNotifications();
  useOpenChatStore.setState({ channelId: 'channel-1' });

  await emitPush(PUSH);

  expect(notifications.display).not.toHaveBeenCalled();
});

test('a kind from a newer server is not displayed', async () => {
  const { notifications } = await startNotifications();

  await emitPush({ ...PUSH, kind: 'videoCall' });

  expect(notifications.display).not.toHaveBeenCalled();
});

test('opening a chat cancels its notification', async () => {
  const { notifications } = await startNotifications();

  useOpenChatStore.setState({ channelId: 'channel-1' });

  expect(notifications.cancel).toHaveBeenCalledWith('chat:channel-1');
});

test('the first push asks for the permission and is then displayed', async () => {
  const { notifications } = await startNotifications('undetermined');

  await emitPush(PUSH);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifications.display).toHaveBeenCalledTimes(1);
});

test('the push token is registered once per session', async () => {
  const { push } = await startNotifications();

  await act(async () => dispatchEvent({ type: 'connected' }));
  await act(async () => dispatchEvent({ type: 'connected' }));

  expect(push.register).toHaveBeenCalledTimes(1);
});

test.each([
  [{ channelId: 'channel-1' }, 'Chat'],
  [{ planId: 'plan-1' }, 'PlanDetail'],
])('a tap with %j opens %s', async (data, expectedName) => {
  const { notifications } = await startNotifications();
  const { getCurrentRoute } = await renderComponent(null);

  act(() => notifications.emitPress({ data, actionId: null }));

  expect(getCurrentRoute()).toMatchObject({ name: expectedName, params: data });
});

describe('with the permission denied', () => {
  test('the banner opens the system settings', async () => {
    const { system } = await startNotifications('denied');
    const { user } = await renderComponent(<NotificationBanner />);

    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner takes the place of a notification', async () => {
    await startNotifications('denied');
    const { user, getCurrentRoute } = await renderComponent(
      <NotificationBanner />,
    );
    await emitPush(PUSH);
    expect(screen.getByText('Zoe: See you')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'View' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Chat'));
  });
});
