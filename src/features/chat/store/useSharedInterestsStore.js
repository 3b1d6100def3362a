import { fetchProfile } from '../../../services/api/users';
import { createPersistedStore } from '../../../store/createStore';

/** The interests that she shares with each friend whose chat she has opened. */
export const useSharedInterestsStore = createPersistedStore(
  (set, get) => ({
    interestsByUserId: {},

    async loadInterests(userId) {
      const { sharedInterests } = await fetchProfile(userId);
      set({
        interestsByUserId: {
          ...get().interestsByUserId,
          [userId]: sharedInterests,
        },
      });
    },
  }),
  {
    name: 'sharedInterests',
    kind: 'cache',
    version: 1,
    partialize: ({ interestsByUserId }) => ({ interestsByUserId }),
  },
);
