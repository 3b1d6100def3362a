import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Profile']>} */
export async function fetchProfile(userId) {
  const { data } = await apiClient.get(`/users/${userId}`);
  return data;
}
