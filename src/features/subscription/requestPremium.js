import { navigate } from '../../navigation/navigationRef';
import { useSessionStore } from '../../store/sessionStore';

let resolveRequest = null;

/**
 * Opens the Paywall, so that the caller can resume her action after a purchase.
 * @param {'swipes' | 'likes' | 'filters'} reason
 * @returns {Promise<boolean>} whether she is premium when the Paywall closes
 */
export function requestPremium(reason) {
  resolveRequest?.(false);
  navigate('Paywall', { reason });
  return new Promise(resolve => {
    resolveRequest = resolve;
  });
}

export function settlePremiumRequest() {
  resolveRequest?.(Boolean(useSessionStore.getState().user?.isPremium));
  resolveRequest = null;
}
