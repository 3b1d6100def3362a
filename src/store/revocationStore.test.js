import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { apiFailure, mockApi, setOnline, signInAs } from '../testing';
import { startRevocationSync, useRevocationStore } from './revocationStore';
import { useSessionStore } from './sessionStore';

let stopSync;

/** Returns the Authorization headers that the server receives. */
function mockLogout(response) {
  const receivedHeaders = [];
  mockApi({
    'POST /auth/logout': (request, config) => {
      receivedHeaders.push(config.headers.Authorization);
      return response;
    },
  });
  return receivedHeaders;
}

async function logOutOffline() {
  stopSync = startRevocationSync();
  signInAs({ id: 'ana' });
  setOnline(false);
  await useSessionStore.getState().signOut();
  await waitFor(() =>
    expect(mockApi().getRequests('POST /auth/logout')).toHaveLength(1),
  );
}

function waitUntilQueueIsEmpty() {
  return waitFor(() =>
    expect(useRevocationStore.getState().tokens).toEqual([]),
  );
}

afterEach(() => stopSync());

test('revokes the token of an offline logout after reconnecting', async () => {
  await logOutOffline();
  const receivedHeaders = mockLogout();

  setOnline(true);

  await waitUntilQueueIsEmpty();
  expect(receivedHeaders).toEqual(['Bearer token-ana']);
});

test('revokes a queued token at the next launch', async () => {
  await AsyncStorage.setItem(
    'posy.revocations',
    JSON.stringify({ state: { tokens: ['token-ana'] }, version: 1 }),
  );
  const receivedHeaders = mockLogout();

  stopSync = startRevocationSync();

  await waitFor(() => expect(receivedHeaders).toEqual(['Bearer token-ana']));
  await waitUntilQueueIsEmpty();
});

test('keeps the next member signed in when the queued token gets status 401', async () => {
  await logOutOffline();
  signInAs({ id: 'bea' });
  mockLogout(apiFailure(401, 'not_authenticated'));

  setOnline(true);

  await waitUntilQueueIsEmpty();
  expect(useSessionStore.getState().token).toBe('token-bea');
});
