import { createPersistedStore } from '../../../store/createStore';
import { EMPTY_HISTORY, truncateHistory } from '../model/history';
import { omitKey } from './omitKey';

// Android's AsyncStorage cannot read a value above about 2 MB.
const PERSISTED_CHAT_COUNT = 15;
const PERSISTED_MESSAGE_COUNT = 30;

function selectPersistedState({ historiesByChannelId }) {
  const entries = Object.entries(historiesByChannelId)
    .slice(-PERSISTED_CHAT_COUNT)
    .map(([channelId, history]) => [
      channelId,
      truncateHistory(history, PERSISTED_MESSAGE_COUNT),
    ]);
  return { historiesByChannelId: Object.fromEntries(entries) };
}

/** Confirmed messages per chat, least recently changed chat first. */
export const useHistoryStore = createPersistedStore(
  (set, get) => ({
    historiesByChannelId: {},

    changeHistory(channelId, transform) {
      set({
        historiesByChannelId: {
          ...omitKey(get().historiesByChannelId, channelId),
          [channelId]: transform(getHistory(channelId)),
        },
      });
    },

    removeHistory(channelId) {
      set({
        historiesByChannelId: omitKey(get().historiesByChannelId, channelId),
      });
    },
  }),
  {
    name: 'chatHistory',
    kind: 'cache',
    version: 1,
    partialize: selectPersistedState,
  },
);

export function getHistory(channelId) {
  return (
    useHistoryStore.getState().historiesByChannelId[channelId] ?? EMPTY_HISTORY
  );
}

export function useHistory(channelId) {
  return useHistoryStore(
    state => state.historiesByChannelId[channelId] ?? EMPTY_HISTORY,
  );
}
