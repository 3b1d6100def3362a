import * as plansApi from '../../../services/api/plans';
import { createPersistedStore } from '../../../store/createStore';
import { logError } from '../../../utils/logger';
import { toQueryParams } from '../model/filters';
import {
  getListKey,
  selectPersistedState,
  withDetail,
  withNextPage,
  withoutPlan,
  withUpcomingPlans,
} from './planCache';

const UPCOMING_QUERY = { tab: 'upcoming' };

// The latest operation per Plan id or list key. An older response must not overwrite its result.
const latestOperations = new Map();

/** Returns a function that tells whether no later operation on `key` has begun. */
function beginOperation(key) {
  const operation = Symbol(key);
  latestOperations.set(key, operation);
  return () => latestOperations.get(key) === operation;
}

async function fetchPage(query, cursor) {
  const page = await (query.tab
    ? plansApi.fetchMyPlans({ tab: query.tab, cursor })
    : plansApi.fetchNearbyPlans({ ...toQueryParams(query), cursor }));
  // The server drops the Plans of blocked hosts after paging, which can empty a page.
  return page.results.length === 0 && page.next
    ? fetchPage(query, page.next)
    : page;
}

/** Fetches pages from the first until the list holds `minimumCount` Plans or ends. */
async function fetchList(query, minimumCount) {
  let list = { plans: [] };
  do {
    list = withNextPage(list, await fetchPage(query, list.next));
  } while (list.next && list.plans.length < minimumCount);
  return list;
}

export const usePlansStore = createPersistedStore(
  (set, get) => {
    function setList(key, list) {
      set(state => ({ lists: { ...state.lists, [key]: list } }));
    }

    /** Stores the Plan that a write returns. A 409 shows that the cached one is stale. */
    async function applyWrite(planId, request) {
      try {
        const detail = await request;
        beginOperation(planId);
        set(state => withDetail(state, detail));
      } catch (error) {
        if (error.status === 409 || error.status === 404) {
          await get().loadPlan(planId).catch(logError);
        }
        throw error;
      }
    }

    return {
      details: {},
      lists: {},
      // The meetups in which she has a seat, by start. Null until first loaded.
      upcomingPlans: null,
      dismissedRecapId: null,

      async loadList(query) {
        const key = getListKey(query);
        const isLatest = beginOperation(key);
        // A shorter list would lose her scroll position.
        const loadedCount = get().lists[key]?.plans.length ?? 0;
        const list = await fetchList(query, loadedCount);
        if (isLatest() || !get().lists[key]) {
          setList(key, list);
        }
      },

      async loadNextPage(query) {
        const key = getListKey(query);
        const cursor = get().lists[key]?.next;
        if (!cursor) {
          return;
        }
        const page = await fetchPage(query, cursor);
        const list = get().lists[key];
        if (list?.next === cursor) {
          setList(key, withNextPage(list, page));
        }
      },

      async loadUpcomingPlans() {
        const isLatest = beginOperation(getListKey(UPCOMING_QUERY));
        const { details } = get();
        const { plans } = await fetchList(UPCOMING_QUERY, Infinity);
        if (!isLatest()) {
          return;
        }
        if (get().details === details) {
          set(state => withUpcomingPlans(state, plans));
        } else {
          // A Plan changed during the request, so the response may predate a join or a departure.
          await get().loadUpcomingPlans();
        }
      },

      /** Resolves false, and forgets the Plan, if it is no longer available to her. */
      async loadPlan(planId) {
        const isLatest = beginOperation(planId);
        try {
          const detail = await plansApi.fetchPlan(planId);
          if (isLatest() || !get().details[planId]) {
            set(state => withDetail(state, detail));
          }
          return true;
        } catch (error) {
          if (error.status !== 404) {
            throw error;
          }
          set(state => withoutPlan(state, planId));
          return false;
        }
      },

      /** `options` holds `clientId` and the other values that cannot be edited later. */
      async createPlan(fields, options) {
        const { plan, isCreated } = await plansApi.createPlan({
          ...fields,
          ...options,
        });
        set(state => withDetail(state, plan));
        if (!isCreated) {
          // An attempt whose response was lost created it, and she may have edited the form since.
          await get().updatePlan(plan.id, fields);
        }
        return plan.id;
      },

      async leavePlan(planId) {
        await plansApi.leavePlan(planId);
        try {
          await get().loadPlan(planId);
        } catch (error) {
          // She has left, so the spot and the reminders must go even without a fresh copy.
          set(state => withoutPlan(state, planId));
          logError(error);
        }
      },

      updatePlan: (planId, changes) =>
        applyWrite(planId, plansApi.updatePlan(planId, changes)),
      cancelPlan: planId => applyWrite(planId, plansApi.cancelPlan(planId)),
      joinPlan: planId => applyWrite(planId, plansApi.joinPlan(planId)),
      joinWaitlist: planId => applyWrite(planId, plansApi.joinWaitlist(planId)),
      confirmAttendance: planId =>
        applyWrite(planId, plansApi.confirmAttendance(planId)),
      approveJoinRequest: (planId, userId) =>
        applyWrite(planId, plansApi.approveJoinRequest(planId, userId)),
      declineJoinRequest: (planId, userId) =>
        applyWrite(planId, plansApi.declineJoinRequest(planId, userId)),
      removeMember: (planId, userId) =>
        applyWrite(planId, plansApi.removeMember(planId, userId)),
      applyPlanPoll: ({ planId, pollId }) =>
        applyWrite(planId, plansApi.applyPlanPoll(planId, pollId)),

      loadJoinRequests: async planId =>
        (await plansApi.fetchJoinRequests(planId)).results,
      loadPeopleMet: async planId =>
        (await plansApi.fetchPeopleMet(planId)).results,
      dismissRecap: planId => set({ dismissedRecapId: planId }),
    };
  },
  {
    name: 'plans',
    kind: 'cache',
    version: 1,
    partialize: selectPersistedState,
  },
);
