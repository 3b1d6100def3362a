import { onForeground } from '../../utils/appState';
import { Connection, createNetworkError } from './Connection';
import { dispatchEvent } from './events';

let connection = null;

/**
 * Keeps a WebSocket open for the session, and checks it on every return to the foreground.
 * @returns {() => void} disconnect
 */
export function connectRealtime({ apiUrl, token }) {
  const socketOrigin = apiUrl.replace(/^http/, 'ws');
  const openedConnection = new Connection({
    url: `${socketOrigin}/ws?token=${encodeURIComponent(token)}`,
    onEvent: dispatchEvent,
  });
  connection = openedConnection;
  connection.open();
  const stopWatchingAppState = onForeground(verifyConnection);
  return () => {
    stopWatchingAppState();
    openedConnection.close();
    if (connection === openedConnection) {
      connection = null;
    }
  };
}

export function isRealtimeConnected() {
  return connection?.isReady ?? false;
}

/** Reconnects without the backoff delay, or pings a socket that looks open. */
export function verifyConnection() {
  connection?.verify();
}

/** Sends `event` if the socket is ready, and expects no answer. */
export function sendEvent(event) {
  connection?.sendEvent(event);
}

/** Sends `event` and resolves with the `ack` that has its `clientId`. */
export function sendRequest(event) {
  return connection
    ? connection.sendRequest(event)
    : Promise.reject(createNetworkError());
}
