import {
  connectRealtime,
  subscribe,
  verifyConnection,
} from '../../services/realtime';
import { onReconnect } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import {
  applyReadEvent,
  dropChannel,
  refreshChannel,
  refreshChannels,
} from './store/channelActions';
import { flushOutbox } from './store/outboxActions';
import { receiveMessage } from './store/receiveMessage';
import { cancelRetries } from './store/retries';
import { useTypingStore } from './store/useTypingStore';

const EVENT_HANDLERS = {
  connected() {
    refreshChannels();
    flushOutbox();
  },
  disconnected() {
    cancelRetries();
    useTypingStore.getState().clearTypists();
  },
  message({ message }) {
    useTypingStore.getState().removeTypist({
      channelId: message.channelId,
      userId: message.sender?.id,
    });
    receiveMessage(message);
  },
  message_update: ({ message }) => receiveMessage(message),
  typing: event => useTypingStore.getState().addTypist(event),
  read: applyReadEvent,
  channel_update: ({ channelId }) => refreshChannel(channelId),
  channel_removed({ channelId }) {
    dropChannel(channelId);
    // A response in flight may still hold the chat; this request runs after it.
    refreshChannel(channelId);
  },
  user_unavailable: () => refreshChannels(),
};

function startConnection(apiUrl) {
  const { token } = useSessionStore.getState();
  const disconnect = connectRealtime({ apiUrl, token });
  return [
    disconnect,
    onReconnect(verifyConnection),
    // React stops this sync a render after a log-out; no event may reach the cleared stores until then.
    useSessionStore.subscribe(
      session => session.token !== token && disconnect(),
    ),
  ];
}

function startChatSubscriptions() {
  // Without a socket yet, this gives the restored entries their retry icon.
  flushOutbox();
  return Object.entries(EVENT_HANDLERS).map(([eventType, handler]) =>
    subscribe(eventType, handler),
  );
}

/** Opens the WebSocket that every feature shares, and keeps a member's chats in step with it. */
export function startSync({ services, stage }) {
  const stopFunctions = [
    ...(stage === 'restricted' ? [] : startConnection(services.config.apiUrl)),
    ...(stage === 'member' ? startChatSubscriptions() : []),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
