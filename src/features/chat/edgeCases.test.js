import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../store/sessionStore';
import { apiFailure, mockApi } from '../../testing';
import { selectUnreadTotal } from './hooks/useUnreadTotal';
import { buildMessageRows } from './model/messageRows';
import { loadChannels } from './store/channelActions';
import { loadOlderMessages, syncHistory } from './store/historyActions';
import { sendMessage } from './store/outboxActions';
import { getChannel, useChannelsStore } from './store/useChannelsStore';
import { getHistory } from './store/useHistoryStore';
import { useOutboxStore } from './store/useOutboxStore';
import {
  acknowledgeMessage,
  emitFrame,
  getSentEvents,
  renderChat,
  startChatSession,
} from './testing/chatSession';
import {
  buildChanges,
  buildChannel,
  buildGroupFields,
  buildMessage,
  buildMessages,
  buildPage,
  CHANNEL_ID,
  ME,
} from './testing/factories';

function getSequences() {
  return getHistory(CHANNEL_ID).messages.map(message => message.sequence);
}

function getBadgeCount() {
  return selectUnreadTotal(useChannelsStore.getState());
}

test('one client id, confirmed by two acks and an event, is one message', async () => {
  await startChatSession();
  await syncHistory(CHANNEL_ID);
  sendMessage({ channelId: CHANNEL_ID, kind: 'text', content: { text: 'Hi' } });
  const [{ clientId }] = getSentEvents('message');

  await acknowledgeMessage(1);
  await acknowledgeMessage(1);
  await emitFrame({
    type: 'message',
    message: buildMessage(1, { clientId, sender: ME }),
  });

  const rows = buildMessageRows({
    messages: getHistory(CHANNEL_ID).messages,
    outboxEntries: useOutboxStore.getState().entries,
    userId: ME.id,
  });
  expect(rows.map(row => row.key)).toEqual([clientId]);
});

test('holding message 10 and receiving 14 fetches 11 to 13', async () => {
  const { api } = await startChatSession({ messages: buildMessages(9, 10) });
  await syncHistory(CHANNEL_ID);
  mockApi({
    'GET /channels/:id/changes': buildChanges(buildMessages(11, 14), 14),
  });

  await emitFrame({ type: 'message', message: buildMessage(14) });

  await waitFor(() => expect(getSequences()).toEqual([9, 10, 11, 12, 13, 14]));
  expect(api.getRequests('GET /channels/:id/changes')[0].query).toEqual({
    afterRevision: 10,
  });
});

test.each([
  ['includes', buildMessages(1, 3)],
  ['precedes', buildMessages(1, 2)],
])(
  'a message that arrives during a history request that %s it is shown once',
  async (_, pageMessages) => {
    await startChatSession({
      routes: {
        'GET /channels/:id/messages': async () => {
          await emitFrame({ type: 'message', message: buildMessage(3) });
          return buildPage(pageMessages);
        },
      },
    });

    await syncHistory(CHANNEL_ID);

    expect(getSequences()).toEqual([1, 2, 3]);
  },
);

test('a message from a clock that is five minutes slow keeps the server order', async () => {
  const messages = [
    buildMessage(1, { createdAt: '2027-01-11T12:05:00Z' }),
    buildMessage(2, { createdAt: '2027-01-11T12:00:00Z' }),
  ];
  await startChatSession({ messages });

  await syncHistory(CHANNEL_ID);

  expect(getSequences()).toEqual([1, 2]);
});

test('removal from a group with 3 unread lowers the badge by 3', async () => {
  const group = buildChannel({
    ...buildGroupFields(),
    lastMessage: buildMessage(3),
    unreadCount: 3,
  });
  const direct = buildChannel({
    id: 'channel-2',
    lastMessage: buildMessage(2),
    unreadCount: 2,
  });
  await startChatSession({
    routes: {
      'GET /channels': { results: [group, direct], next: null },
      'GET /channels/:id': apiFailure(404, 'not_found'),
    },
  });
  expect(getBadgeCount()).toBe(5);

  await emitFrame({ type: 'channel_removed', channelId: CHANNEL_ID });

  expect(getBadgeCount()).toBe(2);
});

test('an unread message of a deleted member shows "Deleted member", and opening clears the badge', async () => {
  await renderChat({
    messages: [buildMessage(1, { sender: null })],
    channel: { ...buildGroupFields(), unreadCount: 1 },
  });

  expect(
    await screen.findByRole('button', { name: /^Deleted member: Text 1/ }),
  ).toBeOnTheScreen();
  expect(getBadgeCount()).toBe(0);
});

test('the gap that a blocked member leaves is requested once and shows nothing', async () => {
  const { api } = await startChatSession({
    messages: [buildMessage(1)],
    channel: buildGroupFields(),
  });
  await syncHistory(CHANNEL_ID);
  mockApi({ 'GET /channels/:id/changes': buildChanges([buildMessage(3)], 3) });
  await emitFrame({ type: 'message', message: buildMessage(3) });
  await waitFor(() => expect(getHistory(CHANNEL_ID).revision).toBe(3));

  await emitFrame({ type: 'message', message: buildMessage(4) });

  expect(getSequences()).toEqual([1, 3, 4]);
  expect(api.getRequests('GET /channels/:id/changes')).toHaveLength(1);
});

test('a block removes her cached messages from a shared group', async () => {
  const { channel } = await startChatSession({
    messages: buildMessages(1, 2),
    channel: buildGroupFields(),
  });
  await syncHistory(CHANNEL_ID);
  mockApi({
    'GET /channels/:id': { ...channel, historyVersion: 1 },
    'GET /channels/:id/changes': buildChanges([], 2, { historyVersion: 1 }),
    'GET /channels/:id/messages': buildPage([buildMessage(2)], {
      historyVersion: 1,
    }),
  });

  await emitFrame({ type: 'channel_update', channelId: CHANNEL_ID });

  await waitFor(() => expect(getSequences()).toEqual([2]));
});

test('a reaction made while an older page is in flight is recovered', async () => {
  await startChatSession({
    routes: {
      'GET /channels/:id/messages': buildPage([buildMessage(2)], { next: 2 }),
    },
  });
  await syncHistory(CHANNEL_ID);
  const edited = buildMessage(1, {
    revision: 3,
    reactions: [{ userId: 'ines', emoji: '👍' }],
  });
  mockApi({
    'GET /channels/:id/changes': buildChanges([edited], 3),
    'GET /channels/:id/messages': async () => {
      await emitFrame({ type: 'message_update', message: edited });
      return buildPage([buildMessage(1)], { revision: 2 });
    },
  });

  await loadOlderMessages(CHANNEL_ID);

  await waitFor(() =>
    expect(getHistory(CHANNEL_ID).messages[0]).toEqual(edited),
  );
});

test('a chat that the paged list skips is kept until the server answers 404', async () => {
  await startChatSession();
  mockApi({ 'GET /channels': { results: [], next: null } });

  await loadChannels();

  expect(getChannel(CHANNEL_ID)).toBeDefined();
});

test('a chat that ended while she was offline is dropped', async () => {
  await startChatSession();
  mockApi({
    'GET /channels': { results: [], next: null },
    'GET /channels/:id': apiFailure(404, 'not_found'),
  });

  await loadChannels();

  expect(getChannel(CHANNEL_ID)).toBeUndefined();
});

test('a chat read offline is reported on the next list response', async () => {
  await startChatSession({
    messages: buildMessages(1, 2),
    channel: { unreadCount: 2 },
  });
  useChannelsStore.getState().changeChannel(CHANNEL_ID, channel => ({
    ...channel,
    lastReadSequence: 2,
  }));

  await loadChannels();

  expect(getSentEvents('read')).toEqual([
    { type: 'read', channelId: CHANNEL_ID, sequence: 2 },
  ]);
});

test('a message that arrives just after log-out is not stored', async () => {
  await startChatSession();
  await useSessionStore.getState().clearSession();

  await emitFrame({ type: 'message', message: buildMessage(1) });

  expect(getSequences()).toEqual([]);
});
