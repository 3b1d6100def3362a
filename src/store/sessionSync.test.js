import { waitFor } from '@testing-library/react-native';

import { i18n } from '../i18n';
import { apiClient } from '../services/api/client';
import { dispatchEvent } from '../services/realtime';
import { apiFailure, buildUser, mockApi, signInAs } from '../testing';
import { useSessionStore } from './sessionStore';
import { startSessionSync } from './sessionSync';

const getUser = () => useSessionStore.getState().user;
let stopSync;

async function startWithServerUser(fields) {
  signInAs();
  const api = mockApi({
    'GET /me': buildUser({ bio: 'From the server', ...fields }),
    'PATCH /me': ({ body }) => ({ ...getUser(), ...body }),
  });
  stopSync = startSessionSync({ stage: 'member' });
  await waitFor(() => expect(getUser().bio).toBe('From the server'));
  return api;
}

afterEach(() => stopSync());

test('refreshes the user on the account event', async () => {
  await startWithServerUser({ state: 'pending_review' });
  mockApi({ 'GET /me': buildUser({ state: 'verified' }) });

  dispatchEvent({ type: 'account' });

  await waitFor(() => expect(getUser().state).toBe('verified'));
});

test('refreshes the user after status 403', async () => {
  await startWithServerUser();
  mockApi({
    'GET /me': buildUser({ state: 'banned' }),
    'GET /plans': apiFailure(403, 'restricted'),
  });

  await expect(apiClient.get('/plans')).rejects.toMatchObject({ status: 403 });

  await waitFor(() => expect(getUser().state).toBe('banned'));
});

test("sends the phone's time zone when the server has another", async () => {
  await startWithServerUser({ timeZone: 'UTC' });

  await waitFor(() => expect(getUser().timeZone).toBe('Europe/Lisbon'));
});

test('sends a new language', async () => {
  await startWithServerUser();

  await i18n.changeLanguage('es');

  await waitFor(() => expect(getUser().language).toBe('es'));
});

test('sends nothing when the server is up to date', async () => {
  const api = await startWithServerUser();

  expect(api.getRequests('PATCH /me')).toEqual([]);
});
