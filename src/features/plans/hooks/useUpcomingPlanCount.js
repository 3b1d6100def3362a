import { hasStarted } from '../model/planState';
import { usePlansStore } from '../store/usePlansStore';

export function useUpcomingPlanCount() {
  return usePlansStore(
    state => state.upcomingPlans?.filter(plan => !hasStarted(plan)).length ?? 0,
  );
}
