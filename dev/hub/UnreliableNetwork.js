import { AxiosError } from 'axios';

const MAX_LATENCY_MS = 400;

/**
 * Joins clients to an InMemoryHub with random latency. While `faultRate` is above
 * zero it also loses acks and responses, repeats events and kills sockets silently.
 * Each member's session token is her user id.
 */
export class UnreliableNetwork {
  faultRate = 0;
  faultCounts = {
    lostAck: 0,
    repeatedEvent: 0,
    silentDeath: 0,
    failedRequest: 0,
  };
  sockets = new Set();

  /** @param {() => number} getRandom returns 0..1 */
  constructor(hub, getRandom) {
    this.hub = hub;
    this.getRandom = getRandom;
  }

  injectFault(name, weight = 1) {
    const isFault = this.getRandom() < this.faultRate * weight;
    this.faultCounts[name] += Number(isFault);
    return isFault;
  }

  getLatencyMs() {
    return Math.ceil(this.getRandom() * MAX_LATENCY_MS);
  }

  waitForLatency() {
    return new Promise(resolve => setTimeout(resolve, this.getLatencyMs()));
  }

  /** Closes a member's sockets, as a change of network does. */
  disconnectMember(userId) {
    [...this.sockets]
      .filter(socket => socket.userId === userId)
      .forEach(socket => {
        socket.close();
        socket.onclose?.({ code: 1006 });
      });
  }

  /** Returns an object that stands in for `new WebSocket(url)`. */
  createSocket(url) {
    let isAlive = true;
    const socket = { userId: new URL(url).searchParams.get('token') };

    // Latency is per frame, since the server's events can overtake each other.
    const deliverFrame = (frame, latencyMs = this.getLatencyMs()) =>
      setTimeout(
        () => isAlive && socket.onmessage?.({ data: JSON.stringify(frame) }),
        latencyMs,
      );

    const hubConnection = this.hub.connect(socket.userId, frame => {
      if (frame.type === 'ready') {
        deliverFrame(frame, 0);
        return;
      }
      if (this.injectFault('silentDeath', 0.1)) {
        isAlive = false;
      }
      if (frame.type === 'ack' && this.injectFault('lostAck')) {
        return;
      }
      if (frame.type === 'message' && this.injectFault('repeatedEvent')) {
        deliverFrame(frame);
      }
      deliverFrame(frame);
    });

    socket.send = data =>
      setTimeout(
        () => isAlive && hubConnection.send(JSON.parse(data)),
        this.getLatencyMs(),
      );
    socket.close = () => {
      isAlive = false;
      hubConnection.close();
      this.sockets.delete(socket);
    };
    this.sockets.add(socket);
    return socket;
  }

  /** Returns an axios adapter. A response is computed between two delays, so it can be stale. */
  createHttpAdapter(userId) {
    return async config => {
      await this.waitForLatency();
      const body = JSON.stringify(
        this.hub.handleRequest(userId, config.url, config.params),
      );
      await this.waitForLatency();
      if (this.injectFault('failedRequest')) {
        throw new AxiosError(
          'Injected network fault',
          AxiosError.ERR_NETWORK,
          config,
        );
      }
      return { status: 200, data: JSON.parse(body), headers: {}, config };
    };
  }
}
