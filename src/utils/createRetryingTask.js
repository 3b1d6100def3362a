import { getBackoffDelayMs } from '../services/realtime/backoff';
import { useConnectivityStore } from '../store/connectivityStore';
import { logError } from './logger';

/**
 * Wraps background work so that a retryable failure repeats it with backoff.
 * Offline it is not repeated: the caller runs it again on reconnect.
 */
export function createRetryingTask(task) {
  let timer;

  async function runAttempt(attemptIndex) {
    clearTimeout(timer);
    try {
      await task();
    } catch (error) {
      logError(error);
      if (error.isRetryable && useConnectivityStore.getState().isOnline) {
        clearTimeout(timer);
        timer = setTimeout(
          () => runAttempt(attemptIndex + 1),
          getBackoffDelayMs(attemptIndex),
        );
      }
    }
  }

  return { run: () => runAttempt(0), cancel: () => clearTimeout(timer) };
}
