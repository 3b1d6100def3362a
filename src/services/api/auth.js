import { apiClient, createDetachedClient } from './client';

/** @typedef {import('./schema').components['schemas']['Session']} Session */

export async function requestEmailCode({ email, language }) {
  await apiClient.post('/auth/email/code', { email, language });
}

/** @returns {Promise<Session>} */
export async function verifyEmailCode({ email, code, language }) {
  const body = { email, code, language };
  const { data } = await apiClient.post('/auth/email/verify', body);
  return data;
}

/** @returns {Promise<Session>} */
export async function verifyAppleToken({
  identityToken,
  nonce,
  authorizationCode,
  language,
}) {
  const body = { identityToken, nonce, authorizationCode, language };
  const { data } = await apiClient.post('/auth/apple', body);
  return data;
}

/** @returns {Promise<Session>} */
export async function verifyGoogleToken({ identityToken, language }) {
  const body = { identityToken, language };
  const { data } = await apiClient.post('/auth/google', body);
  return data;
}

export async function revokeToken(token) {
  await createDetachedClient(token).post('/auth/logout');
}
