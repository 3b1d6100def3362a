import {
  fetchSubscription,
  redeemReceipt,
} from '../../../services/api/subscription';
import { getServices } from '../../../services/registry';
import { createPersistedStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';

const PERIOD_ORDER = ['annual', 'monthly', 'weekly'];

function applySubscription({ premiumUntil }) {
  const { user, setUser } = useSessionStore.getState();
  setUser({ ...user, premiumUntil, isPremium: premiumUntil !== null });
}

export const useSubscriptionStore = createPersistedStore(
  (set, get) => {
    function removePendingReceipt(receipt) {
      set({
        pendingReceipts: get().pendingReceipts.filter(
          other => other !== receipt,
        ),
      });
    }

    /** Keeps `receipt` on the device until the server has accepted or refused it. */
    async function uploadReceipt(receipt) {
      set({
        pendingReceipts: [...new Set([...get().pendingReceipts, receipt])],
      });
      try {
        const subscription = await redeemReceipt(receipt);
        set({ subscription });
        removePendingReceipt(receipt);
        applySubscription(subscription);
      } catch (error) {
        if (!error.isRetryable && error.code !== 'cancelled')
          removePendingReceipt(receipt);
        throw error;
      }
    }

    return {
      products: null,
      subscription: null,
      pendingReceipts: [],

      async loadOffer() {
        const [products, subscription] = await Promise.all([
          getServices().billing.getProducts(),
          fetchSubscription(),
        ]);
        const getIndex = product => PERIOD_ORDER.indexOf(product.period);
        set({
          products: [...products].sort((a, b) => getIndex(a) - getIndex(b)),
          subscription,
        });
      },

      /** @returns {Promise<boolean>} false if she cancelled */
      async purchaseProduct(productId) {
        const purchase = await getServices().billing.purchase(productId);
        if (!purchase) return false;
        await uploadReceipt(purchase.receipt);
        return true;
      },

      /** @returns {Promise<boolean>} whether a subscription is now active */
      async restorePurchases() {
        const purchases = await getServices().billing.restore();
        const uploads = await Promise.allSettled(
          purchases.map(({ receipt }) => uploadReceipt(receipt)),
        );
        if (purchases.length > 0 && useSessionStore.getState().user?.isPremium)
          return true;
        const failure = uploads.find(({ status }) => status === 'rejected');
        if (failure) throw failure.reason;
        return false;
      },

      /** Uploads what the server may lack: failed uploads, and a renewal that the store holds. */
      async syncReceipts() {
        for (const receipt of get().pendingReceipts)
          await uploadReceipt(receipt);
        const entitlement = await getServices().billing.entitlement();
        if (entitlement) await uploadReceipt(entitlement.receipt);
      },
    };
  },
  {
    name: 'subscription',
    kind: 'userData',
    version: 1,
    partialize: ({ pendingReceipts }) => ({ pendingReceipts }),
  },
);
