import { fetchDiscoverPage } from '../../../services/api/discover';
import { createPersistedStore } from '../../../store/createStore';
import { selectSwipeAction, useSwipeQueueStore } from './useSwipeQueueStore';

export const PROFILES_PER_AD = 10;

const isUnswiped = ({ id }) =>
  selectSwipeAction(useSwipeQueueStore.getState(), id) === null;

/** Returns the first page after `cursor` that holds someone whom she has not swiped. */
async function fetchUnswipedPage(query, cursor) {
  const page = await fetchDiscoverPage({ ...query, cursor });
  useSwipeQueueStore.getState().receiveQuota(page.quota);
  const profiles = page.results.filter(isUnswiped);
  if (profiles.length === 0 && page.next)
    return fetchUnswipedPage(query, page.next);
  return { profiles, cursor: page.next };
}

/** Puts `topProfile` first if she is in `profiles`, or if the response may predate an undo of her. */
function keepTopProfile(profiles, topProfile) {
  if (!topProfile) return profiles;
  const { actionsByUserId } = useSwipeQueueStore.getState();
  const reloadedProfile = profiles.find(({ id }) => id === topProfile.id);
  if (!reloadedProfile && actionsByUserId[topProfile.id] !== 'undo')
    return profiles;
  return [
    reloadedProfile ?? topProfile,
    ...profiles.filter(profile => profile !== reloadedProfile),
  ];
}

export const useDeckStore = createPersistedStore(
  (set, get) => ({
    profiles: [],
    query: null,
    cursor: null,
    /** Identifies the newest load, so that an older response is discarded. */
    loadIndex: 0,
    isRefilling: false,
    lastPassedProfile: null,
    swipeCountSinceAd: 0,
    shownAdCount: 0,

    /** Replaces the stack. The top card keeps its position if `query` is unchanged. */
    async loadDeck(query) {
      const loadIndex = get().loadIndex + 1;
      set({ loadIndex });
      const { profiles, cursor } = await fetchUnswipedPage(query);
      if (loadIndex !== get().loadIndex) return;

      const isSameQuery = JSON.stringify(query) === JSON.stringify(get().query);
      const [topProfile] = isSameQuery ? get().profiles : [];
      set({ profiles: keepTopProfile(profiles, topProfile), query, cursor });
    },

    async refillDeck() {
      const { query, cursor, isRefilling } = get();
      if (!cursor || isRefilling) return;
      set({ isRefilling: true });
      try {
        const page = await fetchUnswipedPage(query, cursor);
        const current = get();
        if (current.query !== query) return;
        const knownIds = new Set(current.profiles.map(({ id }) => id));
        set({
          profiles: [
            ...current.profiles,
            ...page.profiles.filter(({ id }) => !knownIds.has(id)),
          ],
          cursor: page.cursor,
        });
      } finally {
        set({ isRefilling: false });
      }
    },

    recordSwipe(userId, action) {
      const { profiles, swipeCountSinceAd } = get();
      const profile = profiles.find(({ id }) => id === userId) ?? null;
      get().removeProfile(userId);
      if (action === 'pass') set({ lastPassedProfile: profile });
      if (profile)
        set({ swipeCountSinceAd: (swipeCountSinceAd % PROFILES_PER_AD) + 1 });
    },

    restoreLastPass() {
      const { profiles, lastPassedProfile, swipeCountSinceAd } = get();
      set({
        profiles: [lastPassedProfile, ...profiles],
        lastPassedProfile: null,
        swipeCountSinceAd: Math.max(0, swipeCountSinceAd - 1),
      });
    },

    dismissAd() {
      set({ swipeCountSinceAd: 0, shownAdCount: get().shownAdCount + 1 });
    },

    removeProfile(userId) {
      const { profiles, lastPassedProfile } = get();
      set({
        profiles: profiles.filter(({ id }) => id !== userId),
        lastPassedProfile:
          lastPassedProfile?.id === userId ? null : lastPassedProfile,
      });
    },
  }),
  {
    name: 'discoverDeck',
    kind: 'cache',
    version: 1,
    partialize: ({
      profiles,
      query,
      cursor,
      swipeCountSinceAd,
      shownAdCount,
    }) => ({
      profiles,
      query,
      cursor,
      swipeCountSinceAd,
      shownAdCount,
    }),
  },
);
