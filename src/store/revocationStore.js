import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { revokeToken } from '../services/api/auth';
import { onForeground } from '../utils/appState';
import { createRetryingTask } from '../utils/createRetryingTask';
import { onReconnect } from './connectivityStore';

// Tokens of logged-out sessions that the server may still accept. It survives a logout.
export const useRevocationStore = create(
  persist(() => ({ tokens: [] }), {
    name: 'posy.revocations',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function queueRevocation(token) {
  useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

async function revokeQueuedTokens() {
  for (const token of useRevocationStore.getState().tokens) {
    try {
      await revokeToken(token);
    } catch (error) {
      // Status 401 means that the token is already invalid.
      if (error.status !== 401) {
        throw error;
      }
    }
    useRevocationStore.setState(({ tokens }) => ({
      tokens: tokens.filter(queuedToken => queuedToken !== token),
    }));
  }
}

/** Revokes each queued token as soon as the server is reachable; returns a stop function. */
export function startRevocationSync() {
  const revocation = createRetryingTask(revokeQueuedTokens);
  const stopFunctions = [
    useRevocationStore.subscribe((state, previousState) => {
      if (state.tokens.length > previousState.tokens.length) {
        revocation.run();
      }
    }),
    onReconnect(revocation.run),
    onForeground(revocation.run),
    revocation.cancel,
  ];
  useRevocationStore.persist.rehydrate();
  return () => stopFunctions.forEach(stop => stop());
}
