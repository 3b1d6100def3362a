import { act, screen, waitFor } from '@testing-library/react-native';

import { dispatchEvent } from '../../services/realtime';
import { getServices } from '../../services/registry';
import { renderComponent, signInAs } from '../../testing';
import { useChannelsStore } from '../chat/store/useChannelsStore';
import { useOpenChatStore } from '../chat/store/useOpenChatStore';
import { buildChannel, buildMessage } from '../chat/testing/factories';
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

test('reading a chat on another phone cancels its notification', async () => {
  const { notifications } = await startNotifications();

  dispatchEvent({ type: 'read', channelId: 'channel-1', userId: 'me' });

  expect(notifications.cancel).toHaveBeenCalledWith('chat:channel-1');
});

test("her friend's read receipt leaves the notification", async () => {
  const { notifications } = await startNotifications();

  dispatchEvent({ type: 'read', channelId: 'channel-1', userId: 'ines' });

  expect(notifications.cancel).not.toHaveBeenCalled();
});

test('deleting the last message cancels the notification that quotes it', async () => {
  const { notifications } = await startNotifications();
  const message = buildMessage(1);
  useChannelsStore
    .getState()
    .storeChannels([buildChannel({ lastMessage: message })]);

  dispatchEvent({
    type: 'message_update',
    message: { ...message, isRemoved: true },
  });

  expect(notifications.cancel).toHaveBeenCalledWith('chat:channel-1');
});

test('a push never interrupts her with the permission prompt', async () => {
  const { notifications } = await startNotifications('undetermined');

  await emitPush(PUSH);

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('the banner prompts for a permission that she has not decided', async () => {
  const { notifications } = await startNotifications('undetermined');
  const { user } = await renderComponent(<NotificationBanner />);

  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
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
