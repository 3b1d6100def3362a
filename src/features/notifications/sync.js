import { subscribe } from '../../services/realtime';
import { useSessionStore } from '../../store/sessionStore';
import { onForeground } from '../../utils/appState';
import { logError } from '../../utils/logger';
import { getChannel } from '../chat/store/useChannelsStore';
import { useOpenChatStore } from '../chat/store/useOpenChatStore';
import { answerReminder } from '../plans/store/reminderActions';
import { buildNotification, getChatNotificationId } from './buildNotification';
import { openNotificationTarget } from './openNotificationTarget';
import { useNotificationsStore } from './store/useNotificationsStore';
import { usePushTokenStore } from './store/usePushTokenStore';

async function showPush(push, notifications) {
  const isForOpenChat =
    push.payload.channelId === useOpenChatStore.getState().channelId;
  const notification = buildNotification(push);
  if (isForOpenChat || !notification) {
    return;
  }
  const store = useNotificationsStore.getState();
  if ((await store.refreshPermission()) === 'granted') {
    await notifications.display(notification);
  } else {
    store.setMissedNotification(notification);
  }
}

function clearChatNotification(channelId, notifications) {
  notifications.cancel(getChatNotificationId(channelId)).catch(logError);
  const { missedNotification, setMissedNotification } =
    useNotificationsStore.getState();
  if (missedNotification?.data.channelId === channelId) {
    setMissedNotification(null);
  }
}

/** Clears a chat's notification once the chat is read or gone, or the message in it is deleted. */
function subscribeToChatChanges(notifications) {
  const clearNotification = channelId =>
    clearChatNotification(channelId, notifications);
  return [
    useOpenChatStore.subscribe(
      ({ channelId }) => channelId && clearNotification(channelId),
    ),
    subscribe('channel_removed', ({ channelId }) =>
      clearNotification(channelId),
    ),
    subscribe('read', ({ channelId, userId }) => {
      if (userId === useSessionStore.getState().user.id) {
        clearNotification(channelId);
      }
    }),
    subscribe('message_update', ({ message: { id, channelId, isRemoved } }) => {
      if (isRemoved && getChannel(channelId)?.lastMessage?.id === id) {
        clearNotification(channelId);
      }
    }),
  ];
}

function handlePress({ data, actionId }) {
  openNotificationTarget(data);
  if (actionId) {
    answerReminder({ planId: data.planId, actionId });
  }
}

function refreshPermission() {
  useNotificationsStore.getState().refreshPermission().catch(logError);
}

/** Shows each push as a notification, and opens the right screen when one is tapped. */
export function startSync({ services: { notifications, push }, stage }) {
  refreshPermission();
  const stopFunctions = [
    onForeground(refreshPermission),
    push.onReceive(received =>
      showPush(received, notifications).catch(logError),
    ),
    // Only members have the screens that a notification opens.
    notifications.onPress(press => stage === 'member' && handlePress(press)),
    subscribe('connected', () =>
      usePushTokenStore.getState().registerToken().catch(logError),
    ),
    ...subscribeToChatChanges(notifications),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
