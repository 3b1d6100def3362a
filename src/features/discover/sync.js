import { subscribe } from '../../services/realtime';
import { onReconnect } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import { onForeground } from '../../utils/appState';
import { swipeQueueFlush } from './store/swipeActions';
import { useDeckStore } from './store/useDeckStore';
import { useMatchStore } from './store/useMatchStore';
import { useMembersStore } from './store/useMembersStore';

function removeMember({ userId }) {
  useDeckStore.getState().removeProfile(userId);
  useMatchStore.getState().removeMatch(userId);
  useMembersStore.getState().markUnavailable(userId);
}

function flushAfterUpgrade({ user }, { user: previousUser }) {
  if (user?.isPremium && !previousUser?.isPremium) swipeQueueFlush.run();
}

export function startSync({ stage }) {
  if (stage !== 'member') return () => {};

  swipeQueueFlush.run();
  const stopFunctions = [
    onReconnect(swipeQueueFlush.run),
    onForeground(swipeQueueFlush.run),
    useSessionStore.subscribe(flushAfterUpgrade),
    subscribe('user_unavailable', removeMember),
    swipeQueueFlush.cancel,
  ];
  return () => stopFunctions.forEach(stop => stop());
}
