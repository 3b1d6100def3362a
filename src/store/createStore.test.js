import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPersistedStore,
  hydrateStores,
  resetMemberStores,
} from './createStore';

function createItemStore(name, options) {
  return createPersistedStore(() => ({ items: [] }), { name, ...options });
}

function writeItems(name, version, items) {
  return AsyncStorage.setItem(
    `posy.${name}`,
    JSON.stringify({ state: { items }, version }),
  );
}

test('restores persisted state of the same version', async () => {
  const store = createItemStore('restored', { kind: 'cache', version: 1 });
  await writeItems('restored', 1, ['a']);

  await hydrateStores();

  expect(store.getState().items).toEqual(['a']);
});

test('drops a cache of another version', async () => {
  const store = createItemStore('dropped', { kind: 'cache', version: 2 });
  await writeItems('dropped', 1, ['a']);

  await hydrateStores();

  expect(store.getState().items).toEqual([]);
});

test('migrates user data of another version', async () => {
  const migrate = ({ items }) => ({ items: items.map(id => ({ id })) });
  const store = createItemStore('migrated', {
    kind: 'userData',
    version: 2,
    migrate,
  });
  await writeItems('migrated', 1, ['a']);

  await hydrateStores();

  expect(store.getState().items).toEqual([{ id: 'a' }]);
});

test('refuses a new version of user data without a migration', () => {
  expect(() =>
    createItemStore('unmigrated', { kind: 'userData', version: 2 }),
  ).toThrow('needs migrate');
});

test('a reset also clears the persisted copy', async () => {
  const store = createItemStore('reset', { kind: 'userData', version: 1 });
  store.setState({ items: ['a'] });

  resetMemberStores();

  expect(JSON.parse(await AsyncStorage.getItem('posy.reset')).state).toEqual({
    items: [],
  });
});
