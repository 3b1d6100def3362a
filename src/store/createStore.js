import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logError } from '../utils/logger';

const memberStores = [];
const persistedStores = [];

/** An in-memory store that returns to its initial state at logout. */
export function createMemberStore(initializer) {
  const store = create(initializer);
  memberStores.push(store);
  return store;
}

/**
 * A member store that survives a restart. When `version` changes, a store of
 * kind `cache` is dropped and one of kind `userData` goes through `migrate`.
 */
export function createPersistedStore(
  initializer,
  { name, kind, version, migrate, partialize = state => state },
) {
  if (kind === 'userData' && version > 1 && !migrate) {
    throw new Error(`Store name=${name} with version=${version} needs migrate`);
  }
  const store = createMemberStore(
    persist(initializer, {
      name: `posy.${name}`,
      version,
      partialize,
      migrate: kind === 'cache' ? () => ({}) : migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      onRehydrateStorage: () => (state, error) => error && logError(error),
    }),
  );
  persistedStores.push(store);
  return store;
}

export function hydrateStores() {
  return Promise.all(persistedStores.map(store => store.persist.rehydrate()));
}

/** Also overwrites the persisted copies, since every state change is saved. */
export function resetMemberStores() {
  memberStores.forEach(store => store.setState(store.getInitialState(), true));
}
