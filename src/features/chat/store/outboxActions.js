import { uploadMedia } from '../../../services/api/media';
import {
  isRealtimeConnected,
  RealtimeError,
  sendRequest,
  verifyConnection,
} from '../../../services/realtime';
import { getServices } from '../../../services/registry';
import { createMemberStore } from '../../../store/createStore';
import { omitKey } from './omitKey';
import { receiveMessage } from './receiveMessage';
import { runWithRetry } from './retries';
import { useOutboxStore } from './useOutboxStore';

/** Upload progress from 0 to 1 by `clientId`, apart from the outbox so that it is not persisted. */
export const useUploadProgressStore = createMemberStore(() => ({}));

const flushingChannelIds = new Set();

function findEntry(predicate) {
  return useOutboxStore.getState().entries.find(predicate);
}

function updateEntry(clientId, changes) {
  useOutboxStore
    .getState()
    .updateEntries(entry => entry.clientId === clientId, changes);
}

function changeStatus(channelId, oldStatus, newStatus) {
  useOutboxStore
    .getState()
    .updateEntries(
      entry => entry.channelId === channelId && entry.status === oldStatus,
      { status: newStatus },
    );
}

/** Stores the `mediaId` in the entry, so that a retry does not upload again. */
async function uploadFile({ clientId, kind, file, content }) {
  const setProgress = progress =>
    useUploadProgressStore.setState({ [clientId]: progress });
  setProgress(0);
  try {
    const media = await uploadMedia({
      file,
      kind,
      onProgress: setProgress,
    });
    updateEntry(clientId, { content: { ...content, mediaId: media.id } });
  } finally {
    useUploadProgressStore.setState(state => omitKey(state, clientId), true);
  }
}

async function sendEntry({ clientId, channelId, kind, content, replyTo }) {
  const { message } = await sendRequest({
    type: 'message',
    clientId,
    channelId,
    kind,
    replyToId: replyTo?.id,
    ...content,
  });
  receiveMessage(message);
  discardEntry(clientId);
}

/** Does the entry's next step. A refusal sets it aside, so that later messages still go. */
async function processEntry(entry) {
  try {
    const needsUpload = entry.file && !entry.content.mediaId;
    await (needsUpload ? uploadFile(entry) : sendEntry(entry));
  } catch (error) {
    if (error instanceof RealtimeError && error.code === 'network') {
      // The caller's loop goes on if a new socket is already up, and ends otherwise.
      return;
    }
    if (error.isRetryable) {
      throw error;
    }
    updateEntry(entry.clientId, { status: 'refused', errorCode: error.code });
  }
}

async function sendEntriesInOrder(channelId) {
  if (flushingChannelIds.has(channelId)) {
    return;
  }
  const findNextEntry = () =>
    findEntry(
      entry => entry.channelId === channelId && entry.status === 'sending',
    );
  flushingChannelIds.add(channelId);
  try {
    if (isRealtimeConnected()) {
      changeStatus(channelId, 'interrupted', 'sending');
    }
    while (isRealtimeConnected() && findNextEntry()) {
      await processEntry(findNextEntry());
    }
  } finally {
    flushingChannelIds.delete(channelId);
    changeStatus(channelId, 'sending', 'interrupted');
  }
}

function flushChannel(channelId) {
  return runWithRetry(`outbox:${channelId}`, () =>
    sendEntriesInOrder(channelId),
  );
}

/** Sends every chat's unconfirmed messages. Chats do not wait for each other. */
export function flushOutbox() {
  const { entries } = useOutboxStore.getState();
  const channelIds = new Set(entries.map(entry => entry.channelId));
  return Promise.all([...channelIds].map(flushChannel));
}

/** Persists a message and starts sending it. Failures show on its row. */
export function sendMessage({
  channelId,
  kind,
  content = {},
  file = null,
  replyTo = null,
}) {
  useOutboxStore.getState().addEntry({
    clientId: getServices().system.createUuid(),
    channelId,
    kind,
    content,
    file,
    replyTo,
    createdAt: new Date().toISOString(),
    status: 'sending',
    errorCode: null,
  });
  return flushChannel(channelId);
}

export function retryEntry({ clientId, channelId, status, content }) {
  if (status === 'refused') {
    // The refusal may be about an upload that the server has since discarded.
    updateEntry(clientId, {
      status: 'sending',
      errorCode: null,
      content: omitKey(content, 'mediaId'),
    });
  }
  verifyConnection();
  return flushChannel(channelId);
}

export function discardEntry(clientId) {
  useOutboxStore.getState().removeEntries(entry => entry.clientId === clientId);
}
