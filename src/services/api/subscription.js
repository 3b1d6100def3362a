import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Subscription']>} */
export async function fetchSubscription() {
  const { data } = await apiClient.get('/subscription');
  return data;
}

/** @returns {Promise<Schemas['Subscription']>} */
export async function redeemReceipt(receipt) {
  const { data } = await apiClient.post('/subscription/receipts', { receipt });
  return data;
}
