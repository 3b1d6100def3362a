import { onReconnect } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import { onForeground } from '../../utils/appState';
import { logError } from '../../utils/logger';
import { receiptSync } from './store/receiptSync';
import { usePromotionsStore } from './store/usePromotionsStore';

export function startSync({ stage }) {
  function refreshSubscription() {
    receiptSync.run();
    if (stage === 'member' && !useSessionStore.getState().user.isPremium) {
      usePromotionsStore.getState().loadPromotions().catch(logError);
    }
  }

  refreshSubscription();
  const stopFunctions = [
    onReconnect(refreshSubscription),
    onForeground(refreshSubscription),
    receiptSync.cancel,
  ];
  return () => stopFunctions.forEach(stop => stop());
}
