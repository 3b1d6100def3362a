import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Me']} Me */

/** @returns {Promise<Me>} */
export async function fetchMe() {
  const { data } = await apiClient.get('/me');
  return data;
}

/**
 * @param {import('./schema').components['schemas']['PatchedProfileUpdateRequest']} changes
 * @returns {Promise<Me>}
 */
export async function updateMe(changes) {
  const { data } = await apiClient.patch('/me', changes);
  return data;
}

/** @returns {Promise<Me>} */
export async function updateLocation({ lat, lng, cityName }) {
  const { data } = await apiClient.put('/me/location', { lat, lng, cityName });
  return data;
}

/** @returns {Promise<Me>} */
export async function addPhoto(mediaId) {
  const { data } = await apiClient.post('/me/photos', { mediaId });
  return data;
}

/** @returns {Promise<Me>} */
export async function reorderPhotos(photoIds) {
  const { data } = await apiClient.put('/me/photos', { photoIds });
  return data;
}

/** @returns {Promise<Me>} */
export async function removePhoto(photoId) {
  const { data } = await apiClient.delete(`/me/photos/${photoId}`);
  return data;
}

/** @returns {Promise<Me>} */
export async function submitVerification({ selfieId, idDocumentId }) {
  const body = { selfieId, idDocumentId };
  const { data } = await apiClient.post('/me/verification', body);
  return data;
}
