import { createEmitter } from '../src/services/createEmitter';

/**
 * Wraps `pushService` to record its traffic in `sentPushes` and `receivedPushes`.
 * `firePush` delivers a push to the app as if it came from the server.
 */
export function createFakePush(pushService) {
  const firedPushes = createEmitter();
  const sentPushes = [];
  const receivedPushes = [];

  return {
    sentPushes,
    receivedPushes,
    firePush: firedPushes.emit,
    register: token => pushService.register(token),
    send(userId, type, payload) {
      sentPushes.push({ userId, type, payload });
      return pushService.send(userId, type, payload);
    },
    onReceive(listener) {
      function handlePush(push) {
        receivedPushes.push(push);
        listener(push);
      }
      const unsubscribeFromFired = firedPushes.subscribe(handlePush);
      const unsubscribeFromServer = pushService.onReceive(handlePush);
      return () => {
        unsubscribeFromFired();
        unsubscribeFromServer();
      };
    },
  };
}
