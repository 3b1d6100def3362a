import { logError } from '../../utils/logger';
import { useNotificationsStore } from './store/useNotificationsStore';

/**
 * Shows the system's permission prompt, unless she has answered it. Call it after
 * an action whose result arrives as a notification, so that she sees why it asks.
 */
export async function offerNotifications() {
  const { refreshPermission, requestPermission } =
    useNotificationsStore.getState();
  try {
    if ((await refreshPermission()) === 'undetermined') {
      await requestPermission();
    }
  } catch (error) {
    logError(error);
  }
}
