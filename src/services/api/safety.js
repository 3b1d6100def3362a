import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReportInputRequest']} report */
export async function createReport(report) {
  await apiClient.post('/reports', report);
}

/** @returns {Promise<{results: Schemas['Block'][], next: string | null}>} */
export async function fetchBlocks(cursor) {
  const { data } = await apiClient.get('/blocks', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['BlockResult']>} */
export async function createBlock(userId) {
  const { data } = await apiClient.post('/blocks', { userId });
  return data;
}

/** @returns {Promise<{results: Schemas['FormerMatch'][], next: string | null}>} */
export async function fetchFormerMatches(cursor) {
  const { data } = await apiClient.get('/reports/former-matches', {
    params: { cursor },
  });
  return data;
}

export async function deleteBlock(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}

export async function acknowledgeWarning() {
  await apiClient.post('/me/warning/acknowledge');
}

/** @returns {Promise<Schemas['Appeal'] | null>} */
export async function fetchAppeal() {
  const { data } = await apiClient.get('/me/appeal');
  return data.appeal;
}

/** @returns {Promise<Schemas['Appeal']>} */
export async function createAppeal(text) {
  const { data } = await apiClient.post('/me/appeal', { text });
  return data.appeal;
}
