import { AppState } from 'react-native';

import { FakeWebSocket } from './testing/FakeWebSocket';
import {
  connectRealtime,
  getBackoffDelayMs,
  isRealtimeConnected,
  sendRequest,
  subscribe,
} from '.';

let disconnect;
let socket;

function enterForeground() {
  AppState.addEventListener.mock.lastCall[1]('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  disconnect = connectRealtime({
    apiUrl: 'https://api.posy.test',
    token: 'a+b',
  });
  socket = FakeWebSocket.getLatest();
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

test('connects over TLS with the encoded token', () => {
  expect(socket.url).toBe('wss://api.posy.test/ws?token=a%2Bb');
});

test('is not connected before the ready frame', () => {
  expect(isRealtimeConnected()).toBe(false);
});

test('rejects a request while it is not connected', async () => {
  await expect(sendRequest({ clientId: 'c1' })).rejects.toMatchObject({
    code: 'network',
    isRetryable: true,
  });
});

test('replaces a socket that never becomes ready', () => {
  jest.advanceTimersByTime(10_500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('skips the backoff delay on a return to the foreground', () => {
  socket.emitClose();

  enterForeground();

  expect(FakeWebSocket.instances).toHaveLength(2);
});

describe('once ready', () => {
  beforeEach(() => socket.emitFrame({ type: 'ready' }));

  test('passes a server event to its subscriber', () => {
    const handler = jest.fn();
    const unsubscribe = subscribe('match', handler);

    socket.emitFrame({ type: 'match', userId: 'ines' });
    unsubscribe();
    socket.emitFrame({ type: 'match', userId: 'zoe' });

    expect(handler.mock.calls).toEqual([[{ type: 'match', userId: 'ines' }]]);
  });

  test('resolves a request with the ack that has its clientId', async () => {
    const response = sendRequest({ clientId: 'c1' });

    socket.emitFrame({ type: 'ack', clientId: 'c0', message: 'other' });
    socket.emitFrame({ type: 'ack', clientId: 'c1', message: 'own' });

    await expect(response).resolves.toMatchObject({ message: 'own' });
  });

  test('rejects a refused request and keeps the socket', async () => {
    const response = sendRequest({ clientId: 'c1' });

    socket.emitFrame({
      type: 'error',
      clientId: 'c1',
      code: 'poll_closed',
      isRetryable: false,
    });

    await expect(response).rejects.toMatchObject({
      code: 'poll_closed',
      isRetryable: false,
    });
    expect(socket.isClosed).toBe(false);
  });

  test('rejects a request without an ack after 10 s', async () => {
    const response = sendRequest({ clientId: 'c1' });

    jest.advanceTimersByTime(10_000);

    await expect(response).rejects.toMatchObject({ isRetryable: true });
  });

  test('keeps a socket that answers the heartbeat', () => {
    jest.advanceTimersByTime(25_000);
    socket.emitFrame({ type: 'pong' });
    jest.advanceTimersByTime(15_000);

    expect(socket.sentEvents).toEqual([{ type: 'ping' }]);
    expect(socket.isClosed).toBe(false);
  });

  test('replaces a socket that misses the heartbeat', () => {
    jest.advanceTimersByTime(35_500);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('pings on a return to the foreground', () => {
    enterForeground();

    expect(socket.sentEvents).toEqual([{ type: 'ping' }]);
  });

  test('asks for an account refresh when the session is rejected', () => {
    const handler = jest.fn();
    const unsubscribe = subscribe('account', handler);

    socket.emitClose(4401);
    unsubscribe();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('does not reconnect after disconnect', () => {
    socket.emitClose();

    disconnect();
    jest.advanceTimersByTime(60_000);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});

test.each([
  [0, 0, 250],
  [0, 1, 500],
  [3, 0.5, 3000],
  [20, 1, 30_000],
])(
  'backoff attempt %i with jitter %d waits %i ms',
  (attemptIndex, jitter, expectedMs) => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const delayMs = getBackoffDelayMs(attemptIndex);
    random.mockRestore();

    expect(delayMs).toBe(expectedMs);
  },
);
