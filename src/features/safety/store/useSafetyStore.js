import * as safetyApi from '../../../services/api/safety';
import { dispatchEvent } from '../../../services/realtime';
import { createMemberStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';

export const useSafetyStore = createMemberStore((set, get) => ({
  blocks: [],
  blocksCursor: null,
  formerMatches: [],
  formerMatchesCursor: null,
  /** `{user, plans}`: the Plans that the member still shares with someone she has just blocked. */
  sharedPlanNotice: null,
  /** Undefined until loaded, and null when she has not appealed. */
  appeal: undefined,

  reportMember: report => safetyApi.createReport(report),

  blockMember: async user => {
    const { sharedPlans } = await safetyApi.createBlock(user.id);
    set({
      sharedPlanNotice:
        sharedPlans.length > 0 ? { user, plans: sharedPlans } : null,
    });
    // The server sends this event too, but the socket may be closed.
    dispatchEvent({ type: 'user_unavailable', userId: user.id });
  },

  unblockMember: async userId => {
    await safetyApi.deleteBlock(userId);
    set({ blocks: get().blocks.filter(block => block.user.id !== userId) });
  },

  loadBlocks: async () => {
    const { results, next } = await safetyApi.fetchBlocks();
    set({ blocks: results, blocksCursor: next });
  },

  loadMoreBlocks: async () => {
    const { results, next } = await safetyApi.fetchBlocks(get().blocksCursor);
    set({ blocks: [...get().blocks, ...results], blocksCursor: next });
  },

  loadFormerMatches: async () => {
    const { results, next } = await safetyApi.fetchFormerMatches();
    set({ formerMatches: results, formerMatchesCursor: next });
  },

  loadMoreFormerMatches: async () => {
    const { results, next } = await safetyApi.fetchFormerMatches(
      get().formerMatchesCursor,
    );
    set({
      formerMatches: [...get().formerMatches, ...results],
      formerMatchesCursor: next,
    });
  },

  dismissSharedPlanNotice: () => set({ sharedPlanNotice: null }),

  acknowledgeWarning: async () => {
    await safetyApi.acknowledgeWarning();
    const { user, setUser } = useSessionStore.getState();
    setUser({ ...user, warning: null });
  },

  loadAppeal: async () => set({ appeal: await safetyApi.fetchAppeal() }),

  submitAppeal: async text =>
    set({ appeal: await safetyApi.createAppeal(text) }),
}));
