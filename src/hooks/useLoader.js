import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { onReconnect } from '../store/connectivityStore';
import { isCancellation } from '../utils/errors';
import { logError } from '../utils/logger';

const INITIAL_STATE = {
  data: undefined,
  error: null,
  isLoading: true,
  isRefreshing: false,
  isRevalidating: false,
};

/**
 * Runs `load` when the screen gains focus, when `load` changes and on
 * reconnection, and keeps the state of the latest run. `isRevalidating` marks
 * an automatic run that repeats a successful one.
 */
export function useLoader(load) {
  const [state, setState] = useState(INITIAL_STATE);
  const latestRunId = useRef(0);
  const lastSuccessfulLoad = useRef(null);

  const run = useCallback(
    async ({ isRefreshing = false, isRevalidating = false } = {}) => {
      const runId = ++latestRunId.current;
      const finish = result => {
        if (runId === latestRunId.current) {
          lastSuccessfulLoad.current = 'data' in result ? load : null;
          setState(current => ({
            ...current,
            ...result,
            isLoading: false,
            isRefreshing: false,
            isRevalidating: false,
          }));
        }
      };
      setState(current => ({
        ...current,
        error: null,
        isLoading: true,
        isRefreshing,
        isRevalidating,
      }));
      try {
        finish({ data: await load() });
      } catch (error) {
        if (!error.code) {
          logError(error);
        }
        finish({ error: isCancellation(error) ? null : error });
      }
    },
    [load],
  );
  const reload = useCallback(() => run(), [run]);
  const refresh = useCallback(() => run({ isRefreshing: true }), [run]);

  useFocusEffect(
    useCallback(() => {
      const revalidate = () =>
        run({ isRevalidating: lastSuccessfulLoad.current === load });
      revalidate();
      return onReconnect(revalidate);
    }, [load, run]),
  );

  return { ...state, reload, refresh };
}
