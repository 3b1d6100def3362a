import { createSwipe, deletePass } from '../../../services/api/swipes';
import { getServices } from '../../../services/registry';
import { useSessionStore } from '../../../store/sessionStore';
import { showError } from '../../../store/snackbarStore';
import { createRetryingTask } from '../../../utils/createRetryingTask';
import { isCancellation } from '../../../utils/errors';
import { requestPremium } from '../../subscription/requestPremium';
import { useDeckStore } from './useDeckStore';
import { useMatchStore } from './useMatchStore';
import {
  selectRemainingSwipeCount,
  useSwipeQueueStore,
} from './useSwipeQueueStore';

const getQueue = useSwipeQueueStore.getState;

async function sendEntry(entry) {
  if (entry.action === 'undo') {
    await deletePass(entry.userId);
    getQueue().removeEntry(entry);
    return;
  }
  const { match, quota } = await createSwipe({
    toId: entry.userId,
    action: entry.action,
  });
  getQueue().removeEntry(entry);
  getQueue().receiveQuota(quota);
  if (match) useMatchStore.getState().addMatch(match);
}

async function handleQuotaRefusal() {
  const isFirstRefusal = !getQueue().isOverQuota;
  getQueue().markOverQuota();
  const { user, refreshUser } = useSessionStore.getState();
  // Premium has ended since the app last read her account.
  if (user.isPremium) await refreshUser();
  if (isFirstRefusal) requestPremium('swipes');
}

async function sendQueuedEntries() {
  while (getQueue().entries.length > 0) {
    const [entry] = getQueue().entries;
    try {
      await sendEntry(entry);
    } catch (error) {
      if (error.code === 'swipe_limit_reached') return handleQuotaRefusal();
      if (error.isRetryable || isCancellation(error) || error.status === 401)
        throw error;
      if (error.code === 'not_found') {
        // No message, which could reveal a block.
        getQueue().removeEntry(entry);
      } else {
        getQueue().rejectEntry(entry);
        showError(error);
      }
    }
  }
}

let activeFlush = null;

/** Sends the queue in order. Concurrent runs share one flush. */
export const swipeQueueFlush = createRetryingTask(() => {
  activeFlush ??= sendQueuedEntries().finally(() => {
    activeFlush = null;
  });
  return activeFlush;
});

export function canSwipe() {
  return (
    useSessionStore.getState().user.isPremium ||
    selectRemainingSwipeCount(getQueue()) > 0
  );
}

/**
 * Likes or passes a member. With swipes left, the stores change before the first `await`.
 * Without, the Paywall opens and the swipe goes ahead after a purchase.
 * @param {'like' | 'pass'} action
 * @returns {Promise<boolean>} whether the swipe was made, once it is sent or left in the queue
 */
export async function swipeMember(userId, action) {
  if (!canSwipe() && !(await requestPremium('swipes'))) return false;
  getQueue().addEntry({ userId, action });
  useDeckStore.getState().recordSwipe(userId, action);
  getServices().haptics.playImpact();
  await swipeQueueFlush.run();
  return true;
}

export async function undoLastPass() {
  const { lastPassedProfile, restoreLastPass } = useDeckStore.getState();
  if (!lastPassedProfile) return;
  getQueue().addEntry({ userId: lastPassedProfile.id, action: 'undo' });
  restoreLastPass();
  await swipeQueueFlush.run();
}
