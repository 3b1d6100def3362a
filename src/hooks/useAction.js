import { useEffect, useRef, useState } from 'react';

import { createSnackbarHider, showError } from '../store/snackbarStore';
import { isCancellation } from '../utils/errors';
import { logError } from '../utils/logger';

/**
 * Keeps the state of an action that the member starts. `run` never rejects: it
 * resolves whether `action` succeeded. With `onError: null` a failure is only
 * kept in `error`.
 */
export function useAction(action, { onError = showError } = {}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State would lag one render behind a double tap.
  const isRunning = useRef(false);
  // After a new attempt or an unmount, a retry would repeat a finished or abandoned action.
  const hideRetryOffer = useRef(null);
  useEffect(() => () => hideRetryOffer.current?.(), []);

  async function run(...args) {
    if (isRunning.current) {
      return false;
    }
    hideRetryOffer.current?.();
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
      return true;
    } catch (actionError) {
      if (!actionError.code) {
        logError(actionError);
      }
      if (!isCancellation(actionError)) {
        setError(actionError);
        onError?.(actionError, { onRetry: () => run(...args) });
        if (onError && actionError.isRetryable) {
          hideRetryOffer.current = createSnackbarHider();
        }
      }
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
