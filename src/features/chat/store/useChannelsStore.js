import { createPersistedStore } from '../../../store/createStore';
import { mergeChannel } from '../model/channel';
import { omitKey } from './omitKey';

/** Her chats, each with its preview and unread count. `channelActions.js` fills it. */
export const useChannelsStore = createPersistedStore(
  (set, get) => ({
    channelsById: {},

    storeChannels(channels) {
      const channelsById = { ...get().channelsById };
      channels.forEach(channel => {
        channelsById[channel.id] = mergeChannel(
          channelsById[channel.id],
          channel,
        );
      });
      set({ channelsById });
    },

    /** Replaces a cached chat with `transform(chat)`; an unknown `channelId` is ignored. */
    changeChannel(channelId, transform) {
      const { channelsById } = get();
      if (channelsById[channelId]) {
        const channel = transform(channelsById[channelId]);
        set({ channelsById: { ...channelsById, [channelId]: channel } });
      }
    },

    removeChannel(channelId) {
      set({ channelsById: omitKey(get().channelsById, channelId) });
    },
  }),
  {
    name: 'channels',
    kind: 'cache',
    version: 1,
    partialize: ({ channelsById }) => ({ channelsById }),
  },
);

export function getChannel(channelId) {
  return useChannelsStore.getState().channelsById[channelId];
}

export function useChannel(channelId) {
  return useChannelsStore(state => state.channelsById[channelId]);
}
