import { AxiosError } from 'axios';

import { useSessionStore } from '../../store/sessionStore';
import { apiFailure, mockApi, networkFailure, signInAs } from '../../testing';
import { getServices } from '../registry';
import { apiClient, resolveMediaUrl } from './client';

test('sends the session token as a bearer header', async () => {
  signInAs({ id: 'ana' });
  mockApi({ 'GET /me': (request, config) => config.headers.Authorization });

  const response = await apiClient.get('/me');

  expect(response.data).toBe('Bearer token-ana');
});

test('times out after 15 seconds with a retryable error', async () => {
  mockApi({
    'GET /me': (request, config) => {
      throw new AxiosError(`${config.timeout}`, 'ECONNABORTED', config);
    },
  });

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'timeout',
    message: '15000',
    isRetryable: true,
  });
});

test("rejects with the server's code and fields", async () => {
  mockApi({
    'PATCH /me': apiFailure(400, 'invalid_input', { bio: 'too_long' }),
  });

  await expect(apiClient.patch('/me')).rejects.toMatchObject({
    code: 'invalid_input',
    status: 400,
    fields: { bio: 'too_long' },
    isRetryable: false,
  });
});

test('rejects with the code network when no response arrives', async () => {
  mockApi({ 'GET /me': networkFailure() });

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'network',
    status: null,
  });
});

test('rejects with the code server_error when the body has no code', async () => {
  mockApi({ 'GET /me': apiFailure(502) });

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'server_error',
    isRetryable: true,
  });
});

test('signs out on status 401', async () => {
  signInAs();
  mockApi({ 'GET /me': apiFailure(401, 'not_authenticated') });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBeNull();
});

test('discards a response for a previous account', async () => {
  signInAs({ id: 'ana' });
  mockApi({ 'GET /me': { id: 'ana' } });

  const request = apiClient.get('/me');
  signInAs({ id: 'bea' });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test("keeps the session when a previous account's request gets status 401", async () => {
  signInAs({ id: 'ana' });
  mockApi({ 'GET /me': apiFailure(401, 'not_authenticated') });

  const request = apiClient.get('/me');
  signInAs({ id: 'bea' });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  expect(useSessionStore.getState().token).toBe('token-bea');
});

test('resolves a media path against the API address', () => {
  expect(resolveMediaUrl('/media/1')).toBe(
    `${getServices().config.apiUrl}/media/1`,
  );
});

test('keeps a local file URI', () => {
  expect(resolveMediaUrl('file:///photo.jpg')).toBe('file:///photo.jpg');
});
