/** A WebSocket whose server side the test plays. */
export class FakeWebSocket {
  /** @type {FakeWebSocket[]} */
  static instances = [];

  sentEvents = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  /** Replaces the global WebSocket and forgets earlier sockets. */
  static install() {
    FakeWebSocket.instances = [];
    global.WebSocket = FakeWebSocket;
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  send(data) {
    this.sentEvents.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  getSentEvents(type) {
    return this.sentEvents.filter(event => event.type === type);
  }

  emitFrame(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}
