import { useCallback } from 'react';

import { useAction } from '../../../hooks/useAction';
import { useLoader } from '../../../hooks/useLoader';
import { getListKey } from '../store/planCache';
import { usePlansStore } from '../store/usePlansStore';
import { useReloadOnEvents } from './useReloadOnEvents';

const NO_PLANS = [];
const RELOAD_EVENTS = ['connected'];

/** `query` is the filters of the Plans tab or `{tab}`, and must be stable between renders. */
export function usePlanList(query) {
  const list = usePlansStore(state => state.lists[getListKey(query)]);
  const loadList = usePlansStore(state => state.loadList);
  const loadNextPage = usePlansStore(state => state.loadNextPage);
  const request = useLoader(
    useCallback(() => loadList(query), [loadList, query]),
  );
  useReloadOnEvents(RELOAD_EVENTS, request.reload);
  const nextPage = useAction(() => loadNextPage(query));

  return {
    plans: list?.plans ?? NO_PLANS,
    // A list that is known to be empty keeps its empty state while it reloads.
    request: { ...request, isLoading: !list && !request.error },
    hasNextPage: Boolean(list?.next),
    isLoadingNextPage: nextPage.isPending,
    loadNextPage: () => list?.next && nextPage.run(),
  };
}
