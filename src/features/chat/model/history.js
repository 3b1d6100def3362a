/**
 * The cached end of one chat, as pure functions. See "Synchronization" in docs/websocket.md.
 *
 * @typedef {object} History
 * @property {object[]} messages ascending by `sequence`
 * @property {number | null} revision every change up to it is held; null until a page is loaded
 * @property {number | null} historyVersion
 * @property {number | null} olderCursor `before` of the next older page; null at the start of the chat
 */

/** @type {History} */
export const EMPTY_HISTORY = {
  messages: [],
  revision: null,
  historyVersion: null,
  olderCursor: null,
};

function dropQuotesOfRemoved(messages, removedIds) {
  return messages.map(message =>
    removedIds.has(message.replyTo?.id)
      ? { ...message, replyTo: null }
      : message,
  );
}

/** Keeps the newer copy of each message. Unchanged messages keep their identity. */
function mergeMessages(history, incomingMessages) {
  const messagesById = new Map(history.messages.map(item => [item.id, item]));
  for (const message of incomingMessages) {
    const cached = messagesById.get(message.id);
    if (!cached || message.revision > cached.revision) {
      messagesById.set(message.id, message);
    }
  }
  const merged = [...messagesById.values()];
  const removedIds = new Set(
    merged.filter(item => item.isRemoved).map(item => item.id),
  );
  // An edit to a message below `olderCursor` would leave a hole in the history.
  const messages = dropQuotesOfRemoved(merged, removedIds)
    .filter(item => item.sequence >= (history.olderCursor ?? 0))
    .sort((first, second) => first.sequence - second.sequence);
  return { ...history, messages };
}

/** Applies the message of an event or `ack`. The cursor advances only without a gap. */
export function applyMessage(history, message) {
  const merged = mergeMessages(history, [message]);
  const isNextChange =
    history.revision !== null && message.revision === history.revision + 1;
  return isNextChange ? { ...merged, revision: message.revision } : merged;
}

/** Whether changes before `revision` may be missing from `history`. */
export function isBehind(history, revision) {
  return history.revision === null || history.revision < revision;
}

/** Restarts the history from the newest page, keeping what arrived during the request. */
export function applyNewestPage(history, page) {
  const laterMessages = history.messages.filter(
    message => message.revision > page.revision,
  );
  return mergeMessages(
    {
      messages: [],
      revision: page.revision,
      historyVersion: page.historyVersion,
      olderCursor: page.next,
    },
    [...page.results, ...laterMessages],
  );
}

/**
 * Edits to this page's messages were ignored while it was in flight, so the
 * cursor moves back to the page's revision and they are requested again.
 */
export function applyOlderPage(history, page) {
  return mergeMessages(
    {
      ...history,
      olderCursor: page.next,
      revision: Math.min(history.revision, page.revision),
    },
    page.results,
  );
}

export function applyChanges(history, changes) {
  return {
    ...mergeMessages(history, changes.results),
    revision: Math.max(history.revision, changes.revision),
  };
}

/** Takes the newly signed media URLs of a message that is otherwise unchanged. */
export function replaceMessage(history, message) {
  return {
    ...history,
    messages: history.messages.map(cached =>
      cached.id === message.id && cached.revision <= message.revision
        ? message
        : cached,
    ),
  };
}

/** Keeps the newest `messageCount` messages; the rest can be paged in again. */
export function truncateHistory(history, messageCount) {
  if (history.messages.length <= messageCount) {
    return history;
  }
  const messages = history.messages.slice(-messageCount);
  return { ...history, messages, olderCursor: messages[0].sequence };
}
