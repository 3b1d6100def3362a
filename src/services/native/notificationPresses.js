import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { logError } from '../../utils/logger';
import { createEmitter } from '../createEmitter';

export const DEFAULT_ACTION_ID = 'default';

/**
 * Registers Notifee's event handlers and returns `subscribe(listener)`.
 * A press that arrives before the first listener, as on a cold start, is delivered to it.
 */
export function createPressSubscription() {
  const presses = createEmitter();
  const pendingPresses = [];
  let hasReceivedPress = false;

  async function deliverPress({ notification, pressAction }) {
    hasReceivedPress = true;
    const actionId = pressAction?.id ?? DEFAULT_ACTION_ID;
    const isBodyPress = actionId === DEFAULT_ACTION_ID;
    const press = {
      data: notification.data ?? {},
      actionId: isBodyPress ? null : actionId,
    };
    if (presses.hasListeners()) {
      presses.emit(press);
    } else {
      pendingPresses.push(press);
    }
    // Android keeps a notification on screen after a press on one of its buttons.
    await notifee.cancelDisplayedNotification(notification.id);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await deliverPress(detail);
    }
  }

  // iOS reports the launching press as an event. Android may report it here, as an event, or both.
  async function deliverLaunchPress() {
    const launchPress = await notifee.getInitialNotification();
    if (launchPress && !hasReceivedPress) {
      await deliverPress(launchPress);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => handleEvent(event).catch(logError));

  return function subscribe(listener) {
    const unsubscribe = presses.subscribe(listener);
    pendingPresses.splice(0).forEach(presses.emit);
    if (Platform.OS === 'android') {
      deliverLaunchPress().catch(logError);
    }
    return unsubscribe;
  };
}
