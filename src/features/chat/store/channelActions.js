import {
  fetchAllChannels,
  fetchChannel,
  updateChannel,
} from '../../../services/api/channels';
import { deleteMatch } from '../../../services/api/matches';
import { sendEvent } from '../../../services/realtime';
import { useSessionStore } from '../../../store/sessionStore';
import { applyNextChange, applyReadMarker } from '../model/channel';
import { syncHistoryIfStale } from './historyActions';
import { runWithRetry } from './retries';
import { createTaskQueue } from './taskQueue';
import { getChannel, useChannelsStore } from './useChannelsStore';
import { useDraftsStore } from './useDraftsStore';
import { useGroupsStore } from './useGroupsStore';
import { useHistoryStore } from './useHistoryStore';
import { useOutboxStore } from './useOutboxStore';

const enqueueTask = createTaskQueue();

/** Forgets a chat that she can no longer open, with its unread count, draft and outbox. */
export function dropChannel(channelId) {
  useChannelsStore.getState().removeChannel(channelId);
  useHistoryStore.getState().removeHistory(channelId);
  useGroupsStore.getState().removeGroup(channelId);
  useDraftsStore.getState().removeDraft(channelId);
  useOutboxStore
    .getState()
    .removeEntries(entry => entry.channelId === channelId);
}

function storeChannels(fetchedChannels) {
  useChannelsStore.getState().storeChannels(fetchedChannels);
  for (const fetched of fetchedChannels) {
    const {
      id: channelId,
      lastReadSequence,
      revision,
      unreadCount,
    } = getChannel(fetched.id);
    if (lastReadSequence > fetched.lastReadSequence) {
      // She read it offline, or the event was lost.
      sendEvent({ type: 'read', channelId, sequence: lastReadSequence });
    }
    if (revision > fetched.revision && unreadCount > 0) {
      // An event overtook the response, so its unread count could not be used.
      refreshChannel(channelId);
    }
    syncHistoryIfStale(fetched);
  }
}

async function fetchAndStoreChannel(channelId) {
  try {
    storeChannels([await fetchChannel(channelId)]);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    dropChannel(channelId);
  }
}

/** Requests one chat, and drops it if the server no longer has it for her. */
export function loadChannel(channelId) {
  return enqueueTask(channelId, () => fetchAndStoreChannel(channelId));
}

export function loadChannels() {
  return enqueueTask('all', async () => {
    const channels = await fetchAllChannels();
    storeChannels(channels);
    // A chat that moves up between two pages is on neither, so only a 404 drops one.
    const listedIds = new Set(channels.map(channel => channel.id));
    const cachedIds = Object.keys(useChannelsStore.getState().channelsById);
    await Promise.all(
      cachedIds.filter(id => !listedIds.has(id)).map(fetchAndStoreChannel),
    );
  });
}

export function refreshChannel(channelId) {
  return runWithRetry(`channel:${channelId}`, () => loadChannel(channelId));
}

export function refreshChannels() {
  return runWithRetry('channels', loadChannels);
}

/** Updates the preview and the unread count, or requests them where the event is not enough. */
export function applyMessageToChannel(message) {
  const channel = getChannel(message.channelId);
  if (!channel || message.revision > channel.revision + 1) {
    refreshChannel(message.channelId);
    return;
  }
  if (message.revision <= channel.revision) {
    return;
  }
  const userId = useSessionStore.getState().user.id;
  useChannelsStore
    .getState()
    .changeChannel(channel.id, cached =>
      applyNextChange(cached, message, userId),
    );
  if (message.isRemoved && channel.unreadCount > 0) {
    refreshChannel(channel.id);
  }
}

export function markChannelRead(channelId, sequence) {
  if (sequence > getChannel(channelId)?.lastReadSequence) {
    useChannelsStore
      .getState()
      .changeChannel(channelId, channel => applyReadMarker(channel, sequence));
    sendEvent({ type: 'read', channelId, sequence });
  }
}

/** Applies a `read` event: her own from another device, or her peer's. */
export function applyReadEvent({ channelId, userId, sequence }) {
  const { changeChannel } = useChannelsStore.getState();
  if (userId !== useSessionStore.getState().user.id) {
    changeChannel(channelId, channel => ({
      ...channel,
      peerReadSequence: Math.max(channel.peerReadSequence, sequence),
    }));
    return;
  }
  changeChannel(channelId, channel => applyReadMarker(channel, sequence));
  if (getChannel(channelId)?.unreadCount > 0) {
    refreshChannel(channelId);
  }
}

export async function setChannelMuted(channelId, isMuted) {
  await updateChannel(channelId, { isMuted });
  useChannelsStore
    .getState()
    .changeChannel(channelId, channel => ({ ...channel, isMuted }));
}

export async function unmatchPeer(channel) {
  await deleteMatch(channel.peer.id);
  dropChannel(channel.id);
}
