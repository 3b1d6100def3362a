import * as settingsApi from '../../../services/api/settings';
import { getServices } from '../../../services/registry';
import { createPersistedStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';
import { isCancellation } from '../../../utils/errors';

export const useSettingsStore = createPersistedStore(
  (set, get) => ({
    notificationPreferences: null,

    loadNotificationPreferences: async () => {
      set({
        notificationPreferences:
          await settingsApi.fetchNotificationPreferences(),
      });
    },

    setNotificationPreference: async (category, isEnabled) => {
      const applyValue = value =>
        set({
          notificationPreferences: {
            ...get().notificationPreferences,
            [category]: value,
          },
        });
      applyValue(isEnabled);
      try {
        await settingsApi.updateNotificationPreferences({
          [category]: isEnabled,
        });
      } catch (error) {
        if (!isCancellation(error)) {
          applyValue(!isEnabled);
        }
        throw error;
      }
    },

    exportData: async () => {
      const data = await settingsApi.fetchDataExport();
      await getServices().share.shareFile({
        name: 'posy-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },

    deleteAccount: async () => {
      await settingsApi.deleteMe();
      await useSessionStore.getState().clearSession();
    },
  }),
  {
    name: 'settings',
    kind: 'cache',
    version: 1,
    partialize: ({ notificationPreferences }) => ({ notificationPreferences }),
  },
);
