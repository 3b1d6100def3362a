import {
  createPlaylistItem,
  deletePlaylistItem,
  fetchChannelMembers,
  fetchPlaylist,
} from '../../../services/api/channels';
import { createPersistedStore } from '../../../store/createStore';
import { omitKey } from './omitKey';

const EMPTY_GROUP = { members: [], playlist: [] };

export function selectGroup(state, channelId) {
  return state.groupsByChannelId[channelId] ?? EMPTY_GROUP;
}

/** The member list and the playlist of each group chat that she has opened. */
export const useGroupsStore = createPersistedStore(
  (set, get) => {
    function updateGroup(channelId, changes) {
      const group = { ...selectGroup(get(), channelId), ...changes };
      set({
        groupsByChannelId: { ...get().groupsByChannelId, [channelId]: group },
      });
    }

    function getPlaylistWithout(channelId, itemId) {
      return selectGroup(get(), channelId).playlist.filter(
        item => item.id !== itemId,
      );
    }

    return {
      groupsByChannelId: {},

      async loadMembers(channelId) {
        updateGroup(channelId, {
          members: await fetchChannelMembers(channelId),
        });
      },

      async loadPlaylist(channelId) {
        updateGroup(channelId, { playlist: await fetchPlaylist(channelId) });
      },

      async addSong(channelId, song) {
        const item = await createPlaylistItem(channelId, song);
        updateGroup(channelId, {
          playlist: [item, ...getPlaylistWithout(channelId, item.id)],
        });
      },

      async removeSong(channelId, itemId) {
        await deletePlaylistItem(channelId, itemId);
        updateGroup(channelId, {
          playlist: getPlaylistWithout(channelId, itemId),
        });
      },

      removeGroup(channelId) {
        set({ groupsByChannelId: omitKey(get().groupsByChannelId, channelId) });
      },
    };
  },
  {
    name: 'chatGroups',
    kind: 'cache',
    version: 1,
    partialize: ({ groupsByChannelId }) => ({ groupsByChannelId }),
  },
);
