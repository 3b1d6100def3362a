import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SwipeRequest']} swipe
 * @returns {Promise<Schemas['SwipeResult']>}
 */
export async function createSwipe(swipe) {
  const { data } = await apiClient.post('/swipes', swipe);
  return data;
}

export async function deletePass(userId) {
  await apiClient.delete(`/swipes/${userId}`);
}

/** @returns {Promise<Schemas['Relationship']>} */
export async function fetchRelationship(userId) {
  const { data } = await apiClient.get(`/swipes/${userId}`);
  return data;
}
