// Pure transitions of the Plans store. `lists` maps a list key to `{plans, next}`.

import { DEFAULT_FILTERS } from '../model/filters';
import { hasSeat, hasStarted, isClosed } from '../model/planState';

const PERSISTED_QUERIES = [
  DEFAULT_FILTERS,
  { ...DEFAULT_FILTERS, vibeMode: true },
  { tab: 'hosting' },
  { tab: 'joined' },
  { tab: 'past' },
];

/** `query` is the filters of the Plans tab, or `{tab}` for My Plans. */
export function getListKey({ tab, vibeMode, date, categories, radiusKm }) {
  return tab ?? [vibeMode, date, radiusKm, ...categories].join();
}

function filterValues(record, predicate) {
  return Object.fromEntries(
    Object.entries(record).filter(([key, value]) => predicate(value, key)),
  );
}

function mapLists(lists, transformPlans) {
  return Object.fromEntries(
    Object.entries(lists).map(([key, list]) => [
      key,
      { ...list, plans: transformPlans(list.plans) },
    ]),
  );
}

/** A list entry never holds the spot, so that only `details` must forget it. */
function toListEntry({ spotText, channelId, description, ...plan }) {
  return plan;
}

function withUpcomingEntry(upcomingPlans, plan) {
  const otherPlans = upcomingPlans.filter(({ id }) => id !== plan.id);
  const isUpcoming =
    hasSeat(plan) && !plan.vibeMode && !isClosed(plan) && !hasStarted(plan);
  if (isUpcoming) {
    return [...otherPlans, plan].sort(
      (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt),
    );
  }
  // A new array would reschedule the reminders each time that she opens another member's Plan.
  return otherPlans.length === upcomingPlans.length
    ? upcomingPlans
    : otherPlans;
}

export function withDetail(state, detail) {
  const entry = toListEntry(detail);
  return {
    details: { ...state.details, [detail.id]: detail },
    lists: mapLists(state.lists, plans =>
      plans.map(plan => (plan.id === detail.id ? entry : plan)),
    ),
    upcomingPlans:
      state.upcomingPlans && withUpcomingEntry(state.upcomingPlans, entry),
  };
}

export function withoutPlan(state, planId) {
  const omitPlan = plans => plans.filter(({ id }) => id !== planId);
  return {
    details: filterValues(state.details, ({ id }) => id !== planId),
    lists: mapLists(state.lists, omitPlan),
    upcomingPlans: state.upcomingPlans && omitPlan(state.upcomingPlans),
  };
}

/** Also drops the cached spot of a Plan in which she lost her seat while offline. */
export function withUpcomingPlans(state, upcomingPlans) {
  const wasDropped = detail =>
    !hasStarted(detail) &&
    state.upcomingPlans?.some(({ id }) => id === detail.id) &&
    !upcomingPlans.some(({ id }) => id === detail.id);
  return {
    upcomingPlans,
    details: filterValues(state.details, detail => !wasDropped(detail)),
  };
}

export function withNextPage(list, page) {
  const knownIds = new Set(list.plans.map(({ id }) => id));
  const newPlans = page.results.filter(({ id }) => !knownIds.has(id));
  return { plans: [...list.plans, ...newPlans], next: page.next };
}

/** Keeps the unfiltered lists, and the details of her own Plans for use without a connection. */
export function selectPersistedState({
  lists,
  details,
  upcomingPlans,
  dismissedRecapId,
}) {
  const persistedKeys = PERSISTED_QUERIES.map(getListKey);
  return {
    lists: filterValues(lists, (list, key) => persistedKeys.includes(key)),
    details: filterValues(
      details,
      detail => hasSeat(detail) && !isClosed(detail),
    ),
    upcomingPlans,
    dismissedRecapId,
  };
}

export function selectPlansWithMember({ lists, details }, userId) {
  const plans = [
    ...Object.values(details),
    ...Object.values(lists).flatMap(list => list.plans),
  ];
  return plans.filter(plan => plan.members.some(({ id }) => id === userId));
}
