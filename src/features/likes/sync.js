import { subscribe } from '../../services/realtime';
import { useLikesStore } from './store/useLikesStore';

const removeLike = ({ userId }) => useLikesStore.getState().removeLike(userId);

export function startSync() {
  const stopFunctions = [
    subscribe('match', removeLike),
    subscribe('user_unavailable', removeLike),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
