import { getServices } from '../../../services/registry';
import { createMemberStore } from '../../../store/createStore';

export const useNotificationsStore = createMemberStore(set => ({
  /** @type {'granted' | 'denied' | 'undetermined' | null} null until it has been read */
  permission: null,
  /** The latest notification that could not be shown; the banner in Chats takes its place. */
  missedNotification: null,
  isHintDismissed: false,

  async refreshPermission() {
    const permission = await getServices().notifications.getPermission();
    set({ permission });
    return permission;
  },

  async requestPermission() {
    const permission = await getServices().notifications.requestPermission();
    set({ permission });
    return permission;
  },

  setMissedNotification: missedNotification => set({ missedNotification }),

  dismissHint: () => set({ isHintDismissed: true }),
}));
