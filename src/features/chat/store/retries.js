import {
  getBackoffDelayMs,
  isRealtimeConnected,
} from '../../../services/realtime';
import { logError } from '../../../utils/logger';

const timersByKey = new Map();

/**
 * Runs background work, and repeats it with backoff after a retryable failure.
 * Without a socket it is not repeated, because `connected` restarts all of it.
 */
export async function runWithRetry(key, task, attemptIndex = 0) {
  clearTimeout(timersByKey.get(key));
  timersByKey.delete(key);
  try {
    await task();
  } catch (error) {
    if (!error.isRetryable) {
      logError(error);
    } else if (isRealtimeConnected() && !timersByKey.has(key)) {
      const retryTask = () => runWithRetry(key, task, attemptIndex + 1);
      timersByKey.set(
        key,
        setTimeout(retryTask, getBackoffDelayMs(attemptIndex)),
      );
    }
  }
}

export function cancelRetries() {
  timersByKey.forEach(timer => clearTimeout(timer));
  timersByKey.clear();
}
