import { isFuture, startOfTomorrow } from 'date-fns';

import { limits } from '../../../constants/rules.json';
import { createPersistedStore } from '../../../store/createStore';

/** @typedef {{ userId: string, action: 'like' | 'pass' | 'undo' }} QueueEntry */

const isCurrent = quota => quota !== null && isFuture(quota.resetsAt);

export const useSwipeQueueStore = createPersistedStore(
  (set, get) => ({
    /** @type {QueueEntry[]} What the server has not confirmed, oldest first. */
    entries: [],
    quota: null,
    /** Whether the server refused the first entry for lack of quota. */
    isOverQuota: false,
    /** This session's swipes, which hide a member from a response that was already on its way. */
    actionsByUserId: {},

    addEntry(entry) {
      const { entries, actionsByUserId } = get();
      set({
        entries: [...entries, entry],
        actionsByUserId: { ...actionsByUserId, [entry.userId]: entry.action },
      });
    },

    removeEntry(entry) {
      set({
        entries: get().entries.filter(other => other !== entry),
        isOverQuota: false,
      });
    },

    /** Removes an entry that the server refused, and rolls back its action. */
    rejectEntry(entry) {
      get().removeEntry(entry);
      set({
        actionsByUserId: { ...get().actionsByUserId, [entry.userId]: null },
      });
    },

    /** Responses arrive in any order, and within one day the lowest count is the newest. */
    receiveQuota(quota) {
      const knownQuota = get().quota;
      const isStale =
        quota &&
        quota.resetsAt === knownQuota?.resetsAt &&
        quota.remaining > knownQuota.remaining;
      if (!isStale) set({ quota });
    },

    markOverQuota() {
      const { quota } = get();
      const resetsAt = isCurrent(quota)
        ? quota.resetsAt
        : startOfTomorrow().toISOString();
      set({ quota: { remaining: 0, resetsAt }, isOverQuota: true });
    },
  }),
  {
    name: 'swipeQueue',
    kind: 'userData',
    version: 1,
    partialize: ({ entries, quota, isOverQuota }) => ({
      entries,
      quota,
      isOverQuota,
    }),
  },
);

/** A free member's swipes left today, counting those that are still queued. */
export function selectRemainingSwipeCount({ quota, entries }) {
  const confirmedCount = isCurrent(quota)
    ? quota.remaining
    : limits.dailySwipeCount;
  const queuedCount = entries.filter(({ action }) => action !== 'undo').length;
  return Math.max(0, confirmedCount - queuedCount);
}

/** Her swipe on `userId` as far as this device knows it, or null. */
export function selectSwipeAction({ entries, actionsByUserId }, userId) {
  const action =
    actionsByUserId[userId] ??
    entries.findLast(entry => entry.userId === userId)?.action;
  return action === 'like' || action === 'pass' ? action : null;
}
