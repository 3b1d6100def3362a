import removeAccents from 'remove-accents';

export function getChannelTitle(channel) {
  return channel.kind === 'direct'
    ? channel.peer.firstName
    : channel.plan.title;
}

export function isNewFriend(channel) {
  return channel.kind === 'direct' && channel.lastMessage === null;
}

export function getActivityTime(channel) {
  return channel.lastMessage?.createdAt ?? channel.createdAt;
}

export function sortByActivity(channels) {
  return [...channels].sort(
    (first, second) =>
      new Date(getActivityTime(second)) - new Date(getActivityTime(first)),
  );
}

function normalizeForSearch(text) {
  return removeAccents(text).toLowerCase().trim();
}

/** Matches the title or the last message, without case and accents. */
export function matchesQuery(channel, query) {
  const normalizedQuery = normalizeForSearch(query);
  return [getChannelTitle(channel), channel.lastMessage?.text ?? ''].some(
    text => normalizeForSearch(text).includes(normalizedQuery),
  );
}

function getLastSequence(channel) {
  return channel.lastMessage?.sequence ?? 0;
}

/** Moves her read marker forward, never back. */
export function applyReadMarker(channel, sequence) {
  const lastReadSequence = Math.max(channel.lastReadSequence, sequence);
  const isFullyRead = lastReadSequence >= getLastSequence(channel);
  return {
    ...channel,
    lastReadSequence,
    unreadCount: isFullyRead ? 0 : channel.unreadCount,
  };
}

/** Applies the change that directly follows `channel.revision` to the preview and unread count. */
export function applyNextChange(channel, message, userId) {
  const isUnread =
    message.sequence > getLastSequence(channel) &&
    message.sequence > channel.lastReadSequence &&
    message.kind !== 'system' &&
    message.sender?.id !== userId;
  return {
    ...channel,
    revision: message.revision,
    lastMessage:
      message.sequence >= getLastSequence(channel)
        ? message
        : channel.lastMessage,
    unreadCount: channel.unreadCount + (isUnread ? 1 : 0),
  };
}

/** Merges a response with the events and reads that overtook it. */
export function mergeChannel(cached, fetched) {
  if (!cached) {
    return fetched;
  }
  const isOvertaken =
    cached.revision > fetched.revision &&
    cached.historyVersion === fetched.historyVersion;
  const { revision, lastMessage, unreadCount } = isOvertaken ? cached : fetched;
  const peerReadSequence =
    fetched.kind === 'direct'
      ? Math.max(cached.peerReadSequence, fetched.peerReadSequence)
      : null;
  return applyReadMarker(
    { ...fetched, revision, lastMessage, unreadCount, peerReadSequence },
    cached.lastReadSequence,
  );
}
