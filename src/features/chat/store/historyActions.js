import { fetchChanges, fetchMessages } from '../../../services/api/channels';
import { useSessionStore } from '../../../store/sessionStore';
import {
  applyChanges,
  applyMessage,
  applyNewestPage,
  applyOlderPage,
  isBehind,
  replaceMessage,
} from '../model/history';
import { runWithRetry } from './retries';
import { createTaskQueue } from './taskQueue';
import { getHistory, useHistoryStore } from './useHistoryStore';
import { useOutboxStore } from './useOutboxStore';

const taskQueuesByChannelId = new Map();

function enqueueTask(channelId, key, task) {
  if (!taskQueuesByChannelId.has(channelId)) {
    taskQueuesByChannelId.set(channelId, createTaskQueue());
  }
  return taskQueuesByChannelId.get(channelId)(key, task);
}

/** Changes a history, and takes the messages that it now holds out of the outbox. */
function changeHistory(channelId, transform) {
  useHistoryStore.getState().changeHistory(channelId, transform);
  const userId = useSessionStore.getState().user.id;
  const { messages } = getHistory(channelId);
  useOutboxStore
    .getState()
    .removeEntries(entry =>
      messages.some(
        ({ clientId, sender }) =>
          clientId === entry.clientId && sender?.id === userId,
      ),
    );
}

async function loadNewestPage(channelId) {
  const page = await fetchMessages(channelId);
  changeHistory(channelId, history => applyNewestPage(history, page));
}

async function loadChanges(channelId) {
  const { revision, historyVersion } = getHistory(channelId);
  const changes = await fetchChanges(channelId, revision);
  if (getHistory(channelId).revision === null) {
    // The chat was dropped during the request.
    return;
  }
  if (changes.historyVersion !== historyVersion) {
    await loadNewestPage(channelId);
    return;
  }
  changeHistory(channelId, history => applyChanges(history, changes));
  if (changes.hasMore) {
    await loadChanges(channelId);
  }
}

/** Brings a chat up to date: its newest page, or the changes since its cursor. */
export function syncHistory(channelId) {
  return enqueueTask(channelId, 'sync', () =>
    getHistory(channelId).revision === null
      ? loadNewestPage(channelId)
      : loadChanges(channelId),
  );
}

function syncHistoryInBackground(channelId) {
  runWithRetry(`history:${channelId}`, async () => {
    try {
      await syncHistory(channelId);
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
      // A message can arrive just after its chat has ended.
      useHistoryStore.getState().removeHistory(channelId);
    }
  });
}

/** Syncs a cached chat that lags behind `channel`. Other chats load when opened. */
export function syncHistoryIfStale(channel) {
  const history = useHistoryStore.getState().historiesByChannelId[channel.id];
  if (
    history &&
    (isBehind(history, channel.revision) ||
      history.historyVersion !== channel.historyVersion)
  ) {
    syncHistoryInBackground(channel.id);
  }
}

/** Merges the message of an event or `ack`, and requests whatever a gap before it hides. */
export function applyMessageToHistory(message) {
  const { channelId, revision } = message;
  changeHistory(channelId, history => applyMessage(history, message));
  if (isBehind(getHistory(channelId), revision)) {
    syncHistoryInBackground(channelId);
  }
}

export function loadOlderMessages(channelId) {
  return enqueueTask(channelId, 'older', async () => {
    const before = getHistory(channelId).olderCursor;
    if (before === null) {
      return;
    }
    const page = await fetchMessages(channelId, { before });
    const { revision, historyVersion } = getHistory(channelId);
    if (page.historyVersion === historyVersion) {
      changeHistory(channelId, history => applyOlderPage(history, page));
    }
    if (page.historyVersion !== historyVersion || page.revision !== revision) {
      syncHistoryInBackground(channelId);
    }
  });
}

/** Requests a message again, because its signed media URLs expire. */
export async function refreshMessage({ channelId, id, sequence }) {
  const page = await fetchMessages(channelId, {
    before: sequence + 1,
    limit: 1,
  });
  const message = page.results.find(item => item.id === id);
  if (message) {
    changeHistory(channelId, history => replaceMessage(history, message));
  }
  return message;
}
