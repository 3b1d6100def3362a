import { createEmitter } from '../../src/services/createEmitter';
import { hideBanner, showBanner } from './banner';
import { createPermissionMethods, isPermissionGranted } from './permissions';

const SCHEDULE_POLL_INTERVAL_MS = 1000;

export function createBrowserNotifications(deviceState) {
  const presses = createEmitter();

  function displayNotification(notification) {
    if (!isPermissionGranted('notifications')) {
      return;
    }
    deviceState.displayedNotifications.push(notification);
    showBanner({
      ...notification,
      onPress: actionId =>
        presses.emit({ data: notification.data ?? {}, actionId }),
    });
  }

  function removeScheduled(id) {
    deviceState.scheduledNotifications =
      deviceState.scheduledNotifications.filter(
        notification => notification.id !== id,
      );
  }

  function fireScheduled(id) {
    const notification = deviceState.scheduledNotifications.find(
      item => item.id === id,
    );
    if (!notification) {
      throw new Error(`No notification is scheduled with id=${id}`);
    }
    removeScheduled(id);
    displayNotification(notification);
  }

  setInterval(() => {
    deviceState.scheduledNotifications
      .filter(notification => notification.date <= new Date())
      .forEach(notification => fireScheduled(notification.id));
  }, SCHEDULE_POLL_INTERVAL_MS);

  return {
    ...createPermissionMethods('notifications'),
    fireScheduled,
    display: async notification => displayNotification(notification),
    async schedule(notification) {
      if (notification.date <= new Date()) {
        throw new Error(
          `date=${notification.date.toISOString()} must be in the future`,
        );
      }
      removeScheduled(notification.id);
      deviceState.scheduledNotifications.push(notification);
    },
    getScheduledIds: async () =>
      deviceState.scheduledNotifications.map(({ id }) => id),
    async cancel(id) {
      removeScheduled(id);
      hideBanner(id);
    },
    async cancelAll() {
      deviceState.scheduledNotifications = [];
      hideBanner();
    },
    onPress: presses.subscribe,
  };
}
