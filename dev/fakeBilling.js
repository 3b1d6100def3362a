import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { getAuthToken } from '../src/services/api/client';
import { DeviceError } from '../src/services/DeviceError';
import { useSessionStore } from '../src/store/sessionStore';

const getStorageKey = () => `dev-store:${useSessionStore.getState().user.id}`;

async function readPurchases() {
  return JSON.parse((await AsyncStorage.getItem(getStorageKey())) ?? '[]');
}

/**
 * `Billing` on the development server's stand-in store, which signs the receipts.
 * Each member's purchase history stays on the device.
 */
export function createFakeBilling({ apiUrl }) {
  const storeClient = axios.create({ baseURL: `${apiUrl}/dev/store` });
  let purchaseOutcome = 'granted';
  let isAvailable = true;

  async function requestStore(config) {
    try {
      const headers = { Authorization: `Bearer ${getAuthToken()}` };
      const { data } = await storeClient.request({ ...config, headers });
      return data;
    } catch (error) {
      throw new DeviceError(
        'unavailable',
        `Store request failed: ${error.message}`,
      );
    }
  }

  return {
    async getProducts() {
      return isAvailable ? requestStore({ url: '/products' }) : [];
    },

    async purchase(productId) {
      if (purchaseOutcome === 'cancelled') return null;
      if (purchaseOutcome === 'refused') {
        throw new DeviceError(
          'failed',
          `The store refused productId=${productId}.`,
        );
      }
      // Stands for a payment sheet that stays open.
      if (purchaseOutcome === 'pending') return new Promise(() => {});

      const purchase = await requestStore({
        method: 'POST',
        url: '/purchases',
        data: { productId },
      });
      const purchases = [...(await readPurchases()), purchase];
      await AsyncStorage.setItem(getStorageKey(), JSON.stringify(purchases));
      return purchase;
    },

    restore: readPurchases,

    async entitlement() {
      const purchases = await readPurchases();
      return (
        purchases.findLast(
          ({ expiresAt }) => new Date(expiresAt) > new Date(),
        ) ?? null
      );
    },

    /** @param {'granted' | 'cancelled' | 'refused' | 'pending'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },

    setAvailable(value) {
      isAvailable = value;
    },
  };
}
