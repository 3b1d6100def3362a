import { AppState } from 'react-native';

import { subscribe } from '../../services/realtime';
import { onForeground } from '../../utils/appState';
import { logError } from '../../utils/logger';
import { useOpenChatStore } from '../chat/store/useOpenChatStore';
import { answerReminder } from '../plans/store/reminderActions';
import { buildNotification, getChatNotificationId } from './buildNotification';
import { openNotificationTarget } from './openNotificationTarget';
import { useNotificationsStore } from './store/useNotificationsStore';
import { usePushTokenStore } from './store/usePushTokenStore';

/** The system's prompt waits for the first notification, when its purpose is plain to her. */
async function isPermissionGranted() {
  const store = useNotificationsStore.getState();
  const permission = await store.refreshPermission();
  if (permission === 'undetermined' && AppState.currentState !== 'background') {
    return (await store.requestPermission()) === 'granted';
  }
  return permission === 'granted';
}

async function showPush(push, notifications) {
  const isForOpenChat =
    push.payload.channelId === useOpenChatStore.getState().channelId;
  const notification = buildNotification(push);
  if (isForOpenChat || !notification) {
    return;
  }
  if (await isPermissionGranted()) {
    await notifications.display(notification);
  } else {
    useNotificationsStore.getState().setMissedNotification(notification);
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
    subscribe('channel_removed', ({ channelId }) =>
      clearChatNotification(channelId, notifications),
    ),
    useOpenChatStore.subscribe(
      ({ channelId }) =>
        channelId && clearChatNotification(channelId, notifications),
    ),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
