import { useCallback } from 'react';

import { useLoader } from '../../../hooks/useLoader';
import { usePlansStore } from '../store/usePlansStore';
import { useReloadOnEvents } from './useReloadOnEvents';

const RELOAD_EVENTS = ['connected'];

/** Returns the cached Plan, if any, and the request that refreshes it. */
export function usePlan(planId) {
  const plan = usePlansStore(state => state.details[planId]);
  const loadPlan = usePlansStore(state => state.loadPlan);
  const request = useLoader(
    useCallback(() => loadPlan(planId), [loadPlan, planId]),
  );
  useReloadOnEvents(RELOAD_EVENTS, request.reload);
  return { plan, request };
}
