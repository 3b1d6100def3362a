import { DeviceError } from '../DeviceError';

/** The Billing of a build without a store. It offers no products, and the Paywall says so. */
export const unavailableBilling = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new DeviceError(
      'unavailable',
      `No store is configured to sell productId=${productId}`,
    );
  },
  restore: async () => [],
  entitlement: async () => null,
};
