export { getBackoffDelayMs } from './backoff';
export {
  connectRealtime,
  isRealtimeConnected,
  sendEvent,
  sendRequest,
  verifyConnection,
} from './client';
export { dispatchEvent, subscribe } from './events';
export { RealtimeError } from './RealtimeError';
