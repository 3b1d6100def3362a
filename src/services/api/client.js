import { create, isAxiosError } from 'axios';

import { getServices } from '../registry';
import { ApiError, createApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

let authToken = null;
const errorListeners = new Set();

export function setAuthToken(token) {
  authToken = token;
}

export function getAuthToken() {
  return authToken;
}

/** Calls `listener(apiError)` for each failed request of the current session. */
export function onApiError(listener) {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

/** Resolves a `/media/...` path against the API address; keeps any other URI. */
export function resolveMediaUrl(path) {
  return path?.startsWith('/media/')
    ? `${getServices().config.apiUrl}${path}`
    : path;
}

function addSession(config) {
  config.baseURL = getServices().config.apiUrl;
  config.sessionToken = authToken;
  if (authToken) {
    config.headers.Authorization = `Bearer ${authToken}`;
  }
  return config;
}

function assertCurrentSession(config) {
  if (config.sessionToken !== authToken) {
    throw new ApiError({
      code: 'cancelled',
      detail: `The session changed during the request to url=${config.url}`,
    });
  }
}

function handleResponse(response) {
  assertCurrentSession(response.config);
  return response;
}

function handleError(error) {
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.config) {
    assertCurrentSession(error.config);
  }
  const apiError = createApiError(error);
  errorListeners.forEach(listener => listener(apiError));
  throw apiError;
}

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Django reads a list as a repeated key, without brackets.
  paramsSerializer: { indexes: null },
});

// Synchronous, so that a request carries the token that was current at the call.
apiClient.interceptors.request.use(addSession, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleError);

/** A client for `token` whose requests neither follow nor affect the current session. */
export function createDetachedClient(token) {
  const client = apiClient.create({
    baseURL: getServices().config.apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(null, error => {
    throw createApiError(error);
  });
  return client;
}
