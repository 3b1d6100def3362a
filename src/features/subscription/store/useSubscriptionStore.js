import {
  fetchSubscription,
  redeemReceipt,
} from '../../../services/api/subscription';
import { getServices } from '../../../services/registry';
import { createPersistedStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';
import { isCancellation } from '../../../utils/errors';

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
        if (!error.isRetryable && !isCancellation(error))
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
        const errors = [];
        // In sequence, because each response replaces the subscription.
        for (const { receipt } of purchases) {
          try {
            await uploadReceipt(receipt);
          } catch (error) {
            // The remaining receipts belong to a member who has logged out.
            if (isCancellation(error)) throw error;
            errors.push(error);
          }
        }
        if (purchases.length > 0 && useSessionStore.getState().user?.isPremium)
          return true;
        if (errors.length > 0) throw errors[0];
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
