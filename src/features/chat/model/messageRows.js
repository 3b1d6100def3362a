import { differenceInMinutes, isSameDay } from 'date-fns';

const CLUSTER_GAP_MINUTES = 5;
const STANDALONE_KINDS = ['system', 'ice_breaker'];

/** Gives an outbox entry the shape of a Message, so that one row component shows both. */
function createPendingMessage(entry, userId) {
  const { clientId, channelId, kind, createdAt, replyTo, content, file } =
    entry;
  const message = {
    id: clientId,
    clientId,
    channelId,
    kind,
    createdAt,
    replyTo,
    sender: { id: userId },
    text: content.text ?? '',
    reactions: [],
    isRemoved: false,
    outboxEntry: entry,
  };
  switch (kind) {
    case 'photo':
      return { ...message, photo: { ...file, url: file.uri } };
    case 'voice':
      return { ...message, voice: { ...file, ...content, url: file.uri } };
    case 'spot':
      return { ...message, spot: content.spot };
    case 'poll': {
      const options = content.poll.options.map(option => ({
        ...option,
        voteCount: 0,
        voterIds: [],
      }));
      return {
        ...message,
        poll: { closesAt: null, ...content.poll, options, appliedIndex: null },
      };
    }
    default:
      return message;
  }
}

// Memoized rows compare messages by identity, so each entry is converted once.
const pendingMessagesByEntry = new WeakMap();

function getPendingMessage(entry, userId) {
  if (!pendingMessagesByEntry.has(entry)) {
    pendingMessagesByEntry.set(entry, createPendingMessage(entry, userId));
  }
  return pendingMessagesByEntry.get(entry);
}

/** Whether the message was interrupted or refused, and so shows the retry icon. */
export function isUnsent({ outboxEntry }) {
  return Boolean(outboxEntry) && outboxEntry.status !== 'sending';
}

function isSameCluster(earlier, later) {
  return (
    earlier !== undefined &&
    later !== undefined &&
    earlier.sender?.id === later.sender?.id &&
    !STANDALONE_KINDS.includes(earlier.kind) &&
    !STANDALONE_KINDS.includes(later.kind) &&
    isSameDay(earlier.createdAt, later.createdAt) &&
    Math.abs(differenceInMinutes(later.createdAt, earlier.createdAt)) <
      CLUSTER_GAP_MINUTES
  );
}

function getReceipt(message, peerReadSequence) {
  return message.sequence <= peerReadSequence ? 'read' : 'sent';
}

/**
 * The rows of a chat, oldest first: confirmed messages in server order, then the outbox.
 * An own message is keyed by `clientId`, so its row survives the confirmation.
 * `peerReadSequence` is null in a group, and `unreadAfterSequence` when nothing is unread.
 */
export function buildMessageRows({
  messages,
  outboxEntries,
  userId,
  peerReadSequence = null,
  unreadAfterSequence = null,
  hasOlder = false,
}) {
  const ownMessages = messages.filter(item => item.sender?.id === userId);
  const confirmedClientIds = new Set(ownMessages.map(item => item.clientId));
  const pendingMessages = outboxEntries
    .filter(entry => !confirmedClientIds.has(entry.clientId))
    .map(entry => getPendingMessage(entry, userId));
  const receiptMessage = peerReadSequence === null ? null : ownMessages.at(-1);
  const firstUnreadMessage =
    unreadAfterSequence !== null &&
    messages.find(
      item =>
        item.sequence > unreadAfterSequence &&
        item.kind !== 'system' &&
        item.sender?.id !== userId,
    );

  const rows = [...messages, ...pendingMessages].map((message, index, all) => {
    const [previous, next] = [all[index - 1], all[index + 1]];
    const isOwn = message.sender?.id === userId;
    return {
      key: (isOwn && message.clientId) || message.id,
      message,
      isOwn,
      isFirstOfDay:
        !previous || !isSameDay(previous.createdAt, message.createdAt),
      isFirstUnread: message === firstUnreadMessage,
      isFirstInCluster: !isSameCluster(previous, message),
      isLastInCluster: !isSameCluster(message, next),
      receipt:
        message === receiptMessage
          ? getReceipt(message, peerReadSequence)
          : null,
    };
  });
  // A row's height depends on the message before it. The oldest one waits for
  // that message, or its row would resize and shift the list when a page arrives.
  return hasOlder && messages.length > 1 ? rows.slice(1) : rows;
}
