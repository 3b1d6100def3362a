import { getBackoffDelayMs } from './backoff';
import { RealtimeError } from './RealtimeError';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const SESSION_CLOSE_CODES = [4401, 4403];

/** One logical connection to `/ws`, over as many sockets as it takes. See docs/websocket.md. */
export class Connection {
  isReady = false;
  socket = null;
  attemptIndex = 0;
  requestsByClientId = new Map();

  /** @param {{ url: string, onEvent: (event: { type: string }) => void }} options */
  constructor({ url, onEvent }) {
    this.url = url;
    this.onEvent = onEvent;
  }

  open() {
    clearTimeout(this.reconnectTimer);
    this.socket = new WebSocket(this.url);
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.startResponseTimer();
  }

  close() {
    clearTimeout(this.reconnectTimer);
    this.discardSocket();
  }

  /** Skips the backoff delay, or probes a socket that may have died in the background. */
  verify() {
    if (this.isReady) {
      this.sendPing();
      return;
    }
    this.attemptIndex = 0;
    this.discardSocket();
    this.open();
  }

  /** Sends an event that may be lost, such as `typing`. */
  sendEvent(event) {
    if (this.isReady) {
      this.socket.send(JSON.stringify(event));
    }
  }

  /** Resolves with the `ack` for `event.clientId`, or rejects with a RealtimeError. */
  sendRequest(event) {
    if (!this.isReady) {
      return Promise.reject(createNetworkError());
    }
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
      this.requestsByClientId.set(event.clientId, { resolve, reject, timer });
      this.sendEvent(event);
    });
  }

  handleFrame(frame) {
    clearTimeout(this.responseTimer);
    switch (frame.type) {
      case 'ready':
        return this.handleReady();
      case 'pong':
        return undefined;
      case 'ack':
        return this.takeRequest(frame.clientId)?.resolve(frame);
      case 'error':
        return this.takeRequest(frame.clientId)?.reject(
          new RealtimeError(frame),
        );
      default:
        return this.onEvent(frame);
    }
  }

  handleReady() {
    this.isReady = true;
    this.attemptIndex = 0;
    this.heartbeatTimer = setInterval(
      () => this.sendPing(),
      HEARTBEAT_INTERVAL_MS,
    );
    this.onEvent({ type: 'connected' });
  }

  handleClose(code) {
    this.reconnect();
    if (SESSION_CLOSE_CODES.includes(code)) {
      // The session store refetches /me, and an unusable account closes this connection.
      this.onEvent({ type: 'account' });
    }
  }

  takeRequest(clientId) {
    const request = this.requestsByClientId.get(clientId);
    this.requestsByClientId.delete(clientId);
    clearTimeout(request?.timer);
    return request;
  }

  sendPing() {
    this.startResponseTimer();
    this.sendEvent({ type: 'ping' });
  }

  startResponseTimer() {
    clearTimeout(this.responseTimer);
    this.responseTimer = setTimeout(
      () => this.reconnect(),
      RESPONSE_TIMEOUT_MS,
    );
  }

  reconnect() {
    const delayMs = getBackoffDelayMs(this.attemptIndex);
    this.attemptIndex += 1;
    this.reconnectTimer = setTimeout(() => this.open(), delayMs);
    this.discardSocket();
  }

  // A dead socket may never report `close`, so the handlers are detached instead of awaited.
  discardSocket() {
    clearTimeout(this.responseTimer);
    clearInterval(this.heartbeatTimer);
    if (this.socket) {
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    [...this.requestsByClientId.keys()].forEach(clientId =>
      this.takeRequest(clientId).reject(createNetworkError()),
    );
    if (this.isReady) {
      this.isReady = false;
      this.onEvent({ type: 'disconnected' });
    }
  }
}

export function createNetworkError() {
  return new RealtimeError({
    code: 'network',
    detail: 'The WebSocket is not connected',
    isRetryable: true,
  });
}
