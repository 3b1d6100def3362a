import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { getServices } from '../../../services/registry';
import { hydrateStores, resetMemberStores } from '../../../store/createStore';
import { apiFailure } from '../../../testing';
import {
  acknowledgeMessage,
  connectSocket,
  disconnectSocket,
  dropSocket,
  emitFrame,
  getSentEvents,
  refuseEvent,
  startChatSession,
} from '../testing/chatSession';
import { buildMessages, CHANNEL_ID } from '../testing/factories';
import { syncHistory } from './historyActions';
import { discardEntry, sendMessage } from './outboxActions';
import { selectDraft, useDraftsStore } from './useDraftsStore';
import { getHistory } from './useHistoryStore';
import { useOutboxStore } from './useOutboxStore';

const FILE = {
  uri: 'file:///cache/upload',
  name: 'upload',
  type: 'image/jpeg',
};

function sendText(text, channelId = CHANNEL_ID) {
  sendMessage({ channelId, kind: 'text', content: { text } });
}

function getSentTexts() {
  return getSentEvents('message').map(event => event.text);
}

function getStatuses() {
  return useOutboxStore.getState().entries.map(entry => entry.status);
}

/** Clears memory and restores it from storage, with no connection. */
async function restartApp() {
  disconnectSocket();
  const storedEntries = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );
  resetMemberStores();
  await AsyncStorage.multiSet(storedEntries);
  await hydrateStores();
}

test('sends the next message only after the previous one is confirmed', async () => {
  await startChatSession();
  sendText('First');
  sendText('Second');
  expect(getSentTexts()).toEqual(['First']);

  await acknowledgeMessage(1);

  expect(getSentTexts()).toEqual(['First', 'Second']);
});

test('one chat does not wait for another', async () => {
  await startChatSession();

  sendText('First');
  sendText('Elsewhere', 'channel-2');

  expect(getSentTexts()).toEqual(['First', 'Elsewhere']);
});

test('a dropped socket marks every waiting message as interrupted', async () => {
  await startChatSession();
  sendText('First');
  sendText('Second');

  await dropSocket();

  expect(getStatuses()).toEqual(['interrupted', 'interrupted']);
});

test('a refused message does not hold up the next', async () => {
  await startChatSession();
  sendText('First');
  sendText('Second');

  await refuseEvent('message', 'invalid_input');

  expect(getStatuses()).toEqual(['refused', 'sending']);
});

test('a rate-limited message is repeated with the same client id', async () => {
  await startChatSession();
  sendText('First');

  await refuseEvent('message', 'rate_limited', { isRetryable: true });

  await waitFor(() => expect(getSentEvents('message')).toHaveLength(2));
  const [firstEvent, secondEvent] = getSentEvents('message');
  expect(secondEvent).toEqual(firstEvent);
});

test('a photo is uploaded once, although its event is sent twice', async () => {
  const { api } = await startChatSession({
    routes: { 'POST /media': { id: 'media-1' } },
  });
  sendMessage({ channelId: CHANNEL_ID, kind: 'photo', file: FILE });
  await waitFor(() => expect(getSentEvents('message')).toHaveLength(1));

  disconnectSocket();
  await connectSocket();

  expect(getSentEvents('message')).toMatchObject([
    { kind: 'photo', mediaId: 'media-1' },
  ]);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('a refused upload keeps its error code', async () => {
  await startChatSession({
    routes: { 'POST /media': apiFailure(413, 'file_too_large') },
  });

  await sendMessage({ channelId: CHANNEL_ID, kind: 'photo', file: FILE });

  expect(useOutboxStore.getState().entries).toMatchObject([
    { status: 'refused', errorCode: 'file_too_large' },
  ]);
});

test('discarding a voice note deletes its file', async () => {
  await sendMessage({ channelId: CHANNEL_ID, kind: 'voice', file: FILE });

  discardEntry(useOutboxStore.getState().entries[0].clientId);

  expect(getServices().files.remove).toHaveBeenCalledWith(FILE);
});

test('a confirmed photo deletes its local copy', async () => {
  await startChatSession({ routes: { 'POST /media': { id: 'media-1' } } });
  sendMessage({ channelId: CHANNEL_ID, kind: 'photo', file: FILE });
  await waitFor(() => expect(getSentEvents('message')).toHaveLength(1));

  await acknowledgeMessage(1);

  expect(getServices().files.remove).toHaveBeenCalledWith(FILE);
});

test('an ended chat takes its unsent messages with it', async () => {
  await startChatSession({
    routes: { 'GET /channels/:id': apiFailure(404, 'not_found') },
  });
  sendText('First');

  await emitFrame({ type: 'channel_removed', channelId: CHANNEL_ID });

  expect(getStatuses()).toEqual([]);
});

describe('after a restart', () => {
  test('an unconfirmed message is sent with its first client id', async () => {
    await startChatSession();
    sendText('First');
    const expected = getSentEvents('message');

    await restartApp();
    await connectSocket();

    expect(getSentEvents('message')).toEqual(expected);
  });

  test('the draft is back', async () => {
    await startChatSession();
    useDraftsStore
      .getState()
      .updateDraft(CHANNEL_ID, { text: 'Half a thought' });

    await restartApp();

    expect(selectDraft(useDraftsStore.getState(), CHANNEL_ID).text).toBe(
      'Half a thought',
    );
  });

  test('the newest 30 messages are back, and the rest can be paged in', async () => {
    await startChatSession({ messages: buildMessages(1, 45) });
    await syncHistory(CHANNEL_ID);

    await restartApp();

    expect(getHistory(CHANNEL_ID)).toMatchObject({
      messages: buildMessages(16, 45),
      olderCursor: 16,
      revision: 45,
    });
  });
});
