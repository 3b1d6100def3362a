import { Platform } from 'react-native';

import { registerDevice, requestTestNotification } from '../api/push';
import { subscribe } from '../realtime';

/**
 * @typedef {{ category: string, kind: string, payload: Record<string, string> }} Push
 *
 * @typedef {object} PushService
 * @property {(token: string) => Promise<void>} register stores a push token for this session
 * @property {(userId: string, type: string, payload: object) => Promise<void>} send
 * @property {(callback: (push: Push) => void) => () => void} onReceive
 */

/**
 * The PushService without a vendor: pushes arrive over the member's WebSocket.
 * @returns {PushService}
 */
export function createPushService() {
  return {
    register: token =>
      registerDevice({
        token,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      }),
    // The server chooses the recipient and the content, so that no client can notify another member.
    send: () => requestTestNotification(),
    onReceive: callback =>
      subscribe('notification', ({ category, kind, payload }) =>
        callback({ category, kind, payload }),
      ),
  };
}
