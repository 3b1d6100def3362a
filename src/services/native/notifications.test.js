import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { createNotifications } from './notifications';
import { setPlatform } from './testing/setPlatform';

const MESSAGE = {
  title: 'Maya',
  body: 'Coffee tomorrow?',
  channel: { id: 'messages', name: 'Messages' },
  data: { channelId: 'channel-1' },
};
const REMINDER = {
  ...MESSAGE,
  id: 'reminder-1',
  date: new Date('2099-01-16T11:00:00Z'),
  actions: [
    { id: 'confirm', title: 'Yes' },
    { id: 'leave', title: 'No' },
  ],
};

function createPressDetail(actionId) {
  return {
    notification: { id: 'id-1', data: { planId: 'plan-1' } },
    pressAction: { id: actionId },
  };
}

function emitBackgroundEvent(type, detail) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('creates the channel with its translated name', async () => {
    await createNotifications().display(MESSAGE);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'messages', name: 'Messages' }),
    );
  });

  test("escapes HTML in a member's text", async () => {
    await createNotifications().display({
      ...MESSAGE,
      body: '<b>you & me</b>',
    });

    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(notification.body).toBe('&lt;b&gt;you &amp; me&lt;/b&gt;');
  });

  test('makes each button open the app', async () => {
    await createNotifications().schedule(REMINDER);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.actions).toEqual([
      {
        title: 'Yes',
        pressAction: { id: 'confirm', launchActivity: 'default' },
      },
      { title: 'No', pressAction: { id: 'leave', launchActivity: 'default' } },
    ]);
  });

  test('schedules an inexact alarm', async () => {
    await createNotifications().schedule(REMINDER);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: REMINDER.date.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('delivers the press that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(
      createPressDetail('default'),
    );
    const listener = jest.fn();

    createNotifications().onPress(listener);

    await waitFor(() =>
      expect(listener).toHaveBeenCalledWith({
        data: { planId: 'plan-1' },
        actionId: null,
      }),
    );
  });

  test('delivers a launching press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(
      createPressDetail('leave'),
    );
    const notifications = createNotifications();
    await emitBackgroundEvent(
      EventType.ACTION_PRESS,
      createPressDetail('leave'),
    );
    const listener = jest.fn();

    notifications.onPress(listener);
    await notifee.getInitialNotification.mock.results[0].value;

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test("leaves a member's text unescaped", async () => {
    await createNotifications().display({ ...MESSAGE, body: 'you & me' });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe('you & me');
  });

  test('registers the buttons as the category of the notification', async () => {
    await createNotifications().schedule(REMINDER);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios.categoryId,
        actions: [
          { id: 'confirm', title: 'Yes', foreground: true },
          { id: 'leave', title: 'No', foreground: true },
        ],
      },
    ]);
  });
});

test('omits the id key when there is no id', async () => {
  await createNotifications().display(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).not.toHaveProperty('id');
});

test('holds a press until there is a listener', async () => {
  const notifications = createNotifications();
  await emitBackgroundEvent(
    EventType.ACTION_PRESS,
    createPressDetail('confirm'),
  );
  const listener = jest.fn();

  notifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith({
    data: { planId: 'plan-1' },
    actionId: 'confirm',
  });
});

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  await emitBackgroundEvent(EventType.DISMISSED, {
    notification: { id: 'id-1' },
  });

  expect(listener).not.toHaveBeenCalled();
});
