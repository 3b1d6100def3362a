import { useChannelsStore } from '../store/useChannelsStore';

export function selectUnreadTotal({ channelsById }) {
  return Object.values(channelsById)
    .filter(channel => !channel.isMuted)
    .reduce((total, channel) => total + channel.unreadCount, 0);
}

/** The count on the Chats tab. Muted chats do not add to it. */
export function useUnreadTotal() {
  return useChannelsStore(selectUnreadTotal);
}
