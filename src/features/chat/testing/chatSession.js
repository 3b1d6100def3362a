import { act, screen } from '@testing-library/react-native';

import { FakeWebSocket } from '../../../services/realtime/testing/FakeWebSocket';
import { getServices } from '../../../services/registry';
import { mockApi, renderScreen, signInAs } from '../../../testing';
import { ChatScreen } from '../screens/ChatScreen';
import { loadChannels } from '../store/channelActions';
import { startSync } from '../sync';
import {
  buildChanges,
  buildChannel,
  buildMessage,
  buildPage,
  CHANNEL_ID,
  INES,
  ME,
} from './factories';

let stopSync = null;

afterEach(() => act(() => stopSync?.()));

export function emitFrame(frame) {
  return act(async () => FakeWebSocket.getLatest().emitFrame(frame));
}

export function dropSocket() {
  return act(async () => FakeWebSocket.getLatest().emitClose());
}

export function getSentEvents(type) {
  return FakeWebSocket.instances.flatMap(socket => socket.getSentEvents(type));
}

/** Confirms the last `message` event as the message with `sequence`. */
export function acknowledgeMessage(sequence) {
  const { clientId, text } = getSentEvents('message').at(-1);
  const message = buildMessage(sequence, { clientId, text, sender: ME });
  return emitFrame({ type: 'ack', clientId, message });
}

/** Plays the event of a deletion, as the change after `message`. */
export function removeMessage({ sequence, revision, kind }) {
  const message = buildMessage(sequence, {
    kind,
    text: '',
    revision: revision + 1,
    isRemoved: true,
  });
  return emitFrame({ type: 'message_update', message });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export function refuseEvent(type, code, { isRetryable = false } = {}) {
  const { clientId } = getSentEvents(type).at(-1);
  return emitFrame({ type: 'error', clientId, code, isRetryable });
}

export async function connectSocket() {
  FakeWebSocket.install();
  stopSync = startSync({ services: getServices(), stage: 'member' });
  await emitFrame({ type: 'ready' });
}

export function disconnectSocket() {
  stopSync();
}

/** Signs in and connects to a server with one chat that holds `messages`. */
export async function startChatSession({
  messages = [],
  channel: overrides,
  routes,
} = {}) {
  const channel = buildChannel({
    lastMessage: messages.at(-1) ?? null,
    ...overrides,
  });
  const api = mockApi({
    'GET /channels': { results: [channel], next: null },
    'GET /channels/:id': channel,
    'GET /channels/:id/messages': buildPage(messages),
    'GET /channels/:id/changes': ({ query }) =>
      buildChanges([], query.afterRevision),
    'GET /channels/:id/members': { results: [] },
    'GET /channels/:id/playlist': { results: [] },
    'GET /users/:id': { ...INES, sharedInterests: [] },
    ...routes,
  });
  signInAs();
  await connectSocket();
  await loadChannels();
  return { api, channel };
}

export async function renderChat(options) {
  const session = await startChatSession(options);
  const view = await renderScreen(ChatScreen, {
    params: { channelId: CHANNEL_ID },
    routeNames: ['PollForm'],
  });
  return { ...session, ...view };
}
