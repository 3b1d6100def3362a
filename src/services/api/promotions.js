import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Promotion'][]>} */
export async function fetchPromotions() {
  const { data } = await apiClient.get('/promotions');
  return data.results;
}
