import { onReconnect } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import { onForeground } from '../../utils/appState';
import { logError } from '../../utils/logger';
import { receiptSync } from './store/receiptSync';
import { usePromotionsStore } from './store/usePromotionsStore';

export function startSync({ stage }) {
  function refreshPromotions() {
    if (stage === 'member' && !useSessionStore.getState().user.isPremium) {
      usePromotionsStore.getState().loadPromotions().catch(logError);
    }
  }

  function refreshSubscription() {
    receiptSync.run();
    refreshPromotions();
  }

  function handleSessionChange({ user }, { user: previousUser }) {
    if (user && user.language !== previousUser?.language) refreshPromotions();
  }

  refreshSubscription();
  const stopFunctions = [
    onReconnect(refreshSubscription),
    onForeground(refreshSubscription),
    useSessionStore.subscribe(handleSessionChange),
    receiptSync.cancel,
  ];
  return () => stopFunctions.forEach(stop => stop());
}
