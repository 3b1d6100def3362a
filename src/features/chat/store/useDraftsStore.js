import { createPersistedStore } from '../../../store/createStore';
import { omitKey } from './omitKey';

const EMPTY_DRAFT = { text: '', replyTo: null };

export function selectDraft(state, channelId) {
  return state.draftsByChannelId[channelId] ?? EMPTY_DRAFT;
}

/** The unsent text and the quoted message of each chat's composer. */
export const useDraftsStore = createPersistedStore(
  (set, get) => ({
    draftsByChannelId: {},

    updateDraft(channelId, changes) {
      const draft = { ...selectDraft(get(), channelId), ...changes };
      set({
        draftsByChannelId: { ...get().draftsByChannelId, [channelId]: draft },
      });
    },

    removeDraft(channelId) {
      set({ draftsByChannelId: omitKey(get().draftsByChannelId, channelId) });
    },
  }),
  {
    name: 'chatDrafts',
    kind: 'userData',
    version: 1,
    partialize: ({ draftsByChannelId }) => ({ draftsByChannelId }),
  },
);
