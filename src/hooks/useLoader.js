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
};

/**
 * Runs `load` when the screen gains focus, when `load` changes and on
 * reconnection, and keeps the state of the latest run.
 */
export function useLoader(load) {
  const [state, setState] = useState(INITIAL_STATE);
  const latestRunId = useRef(0);

  const run = useCallback(
    async ({ isRefreshing }) => {
      const runId = ++latestRunId.current;
      const finish = result => {
        if (runId === latestRunId.current) {
          setState(current => ({
            ...current,
            ...result,
            isLoading: false,
            isRefreshing: false,
          }));
        }
      };
      setState(current => ({
        ...current,
        error: null,
        isLoading: true,
        isRefreshing,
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
  const reload = useCallback(() => run({ isRefreshing: false }), [run]);
  const refresh = useCallback(() => run({ isRefreshing: true }), [run]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return onReconnect(reload);
    }, [reload]),
  );

  return { ...state, reload, refresh };
}
