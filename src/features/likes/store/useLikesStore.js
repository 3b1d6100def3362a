import { fetchLikes } from '../../../services/api/likes';
import { createPersistedStore } from '../../../store/createStore';

export const useLikesStore = createPersistedStore(
  (set, get) => ({
    count: 0,
    /** Empty for a free member, who receives the count only. */
    profiles: [],
    cursor: null,

    async loadLikes() {
      const { count, results = [], next = null } = await fetchLikes();
      set({ count, profiles: results, cursor: next });
    },

    async loadMoreLikes() {
      const { cursor } = get();
      if (!cursor) return;
      const { results = [], next = null } = await fetchLikes(cursor);
      if (cursor !== get().cursor) return;
      set({ profiles: [...get().profiles, ...results], cursor: next });
    },

    removeLike(userId) {
      const { count, profiles } = get();
      if (!profiles.some(({ id }) => id === userId)) return;
      set({
        count: count - 1,
        profiles: profiles.filter(({ id }) => id !== userId),
      });
    },
  }),
  {
    name: 'likes',
    kind: 'cache',
    version: 1,
    partialize: ({ count, profiles, cursor }) => ({ count, profiles, cursor }),
  },
);
