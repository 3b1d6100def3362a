import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./schema').operations['listDiscoverProfiles']['parameters']['query']} params
 * @returns {Promise<Schemas['DiscoverPage']>}
 */
export async function fetchDiscoverPage(params) {
  // The server reads a list as a repeated key, without brackets.
  const { data } = await apiClient.get('/discover', {
    params,
    paramsSerializer: { indexes: null },
  });
  return data;
}
