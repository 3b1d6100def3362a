import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['LikePage']>} */
export async function fetchLikes(cursor) {
  const { data } = await apiClient.get('/likes', { params: { cursor } });
  return data;
}
