import { i18n } from '../i18n';
import { onApiError, setAuthToken } from '../services/api/client';
import { fetchMe, updateMe } from '../services/api/me';
import { getServices } from '../services/registry';
import { logError } from '../utils/logger';
import { createPersistedStore, resetMemberStores } from './createStore';
import { queueRevocation } from './revocationStore';
import { showSnackbar } from './snackbarStore';

export const useSessionStore = createPersistedStore(
  (set, get) => ({
    token: null,
    user: null,

    signIn: ({ token, user }) => set({ token, user }),

    setUser: user => set({ user }),

    refreshUser: async () => {
      const userBeforeRequest = get().user;
      const user = await fetchMe();
      // A change that was saved during the request may be newer than this response.
      if (get().user !== userBeforeRequest) {
        return get().refreshUser();
      }
      set({ user });
      return user;
    },

    updateUser: async changes => {
      const user = await updateMe(changes);
      set({ user });
      return user;
    },

    // The phone is cleared without waiting for the server, so that it works offline.
    signOut: async () => {
      queueRevocation(get().token);
      await get().clearSession();
    },

    clearSession: async () => {
      resetMemberStores();
      const { CachedImage, notifications, share } = getServices();
      await Promise.all([
        notifications.cancelAll(),
        CachedImage.clearCache(),
        share.removeSharedFiles(),
      ]).catch(logError);
    },
  }),
  {
    name: 'session',
    kind: 'userData',
    version: 1,
    partialize: ({ token, user }) => ({ token, user }),
  },
);

useSessionStore.subscribe(({ token }) => setAuthToken(token));

onApiError(error => {
  const { token, clearSession } = useSessionStore.getState();
  if (error.status === 401 && token) {
    clearSession();
    showSnackbar(i18n.t('auth.sessionEnded'));
  }
});

export function useCurrentUser() {
  return useSessionStore(state => state.user);
}
