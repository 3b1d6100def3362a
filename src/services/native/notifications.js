import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';

import { lightColors } from '../../constants/theme/palettes';
import {
  createPressSubscription,
  DEFAULT_ACTION_ID,
} from './notificationPresses';
import { createPermissionMethods } from './permissions';

// A drawable in android/app/src/main/res.
const ANDROID_SMALL_ICON = 'ic_notification';

function createPressAction(id) {
  return { id, launchActivity: 'default' };
}

async function prepareAndroidOptions({ channel, actions }) {
  // Creating an existing channel only updates its name, which keeps it in the member's language.
  const channelId = await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    channelId,
    smallIcon: ANDROID_SMALL_ICON,
    color: lightColors.brand,
    pressAction: createPressAction(DEFAULT_ACTION_ID),
    actions: actions.map(({ id, title }) => ({
      title,
      pressAction: createPressAction(id),
    })),
  };
}

async function prepareIosOptions({ actions }) {
  if (actions.length === 0) {
    return { sound: 'default' };
  }
  // iOS attaches buttons to a category. This call replaces all of them; only reminders have one.
  const categoryId = actions.map(({ id }) => id).join('+');
  await notifee.setNotificationCategories([
    {
      id: categoryId,
      actions: actions.map(({ id, title }) => ({
        id,
        title,
        foreground: true,
      })),
    },
  ]);
  return { sound: 'default', categoryId };
}

/** Android renders a notification's title and body as HTML, and both can hold members' text. */
function escapeHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

async function prepareNotification({
  id,
  title,
  body,
  channel,
  data = {},
  actions = [],
}) {
  // Notifee rejects an `id` key whose value is undefined.
  const commonFields = id ? { id, data } : { data };
  if (Platform.OS === 'ios') {
    return {
      ...commonFields,
      title,
      body,
      ios: await prepareIosOptions({ actions }),
    };
  }
  return {
    ...commonFields,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: await prepareAndroidOptions({ channel, actions }),
  };
}

/** Call it while the bundle loads, because it registers Notifee's only background handler. */
export function createNotifications() {
  return {
    // Notifee reports "denied" on Android before the member was ever asked.
    ...createPermissionMethods({
      checkStatus: async () => (await checkNotifications()).status,
      requestStatus: async () =>
        (await requestNotifications(['alert', 'badge', 'sound'])).status,
    }),
    async display(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule({ date, ...notification }) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: createPressSubscription(),
  };
}
