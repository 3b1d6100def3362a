import { mockApi, signInAs } from '../../../testing';
import { buildProfile, buildQuota } from '../../../testing/buildProfile';
import { useDeckStore } from './useDeckStore';
import { useSwipeQueueStore } from './useSwipeQueueStore';

const QUERY = { radiusKm: 25 };
const getDeck = useDeckStore.getState;
const getIds = () => getDeck().profiles.map(({ id }) => id);

function buildPage(firstNames, next = null) {
  return {
    results: firstNames.map(name => buildProfile(name)),
    next,
    quota: buildQuota(50),
  };
}

async function loadPage(page, query = QUERY) {
  mockApi({ 'GET /discover': page });
  await getDeck().loadDeck(query);
}

beforeEach(() => signInAs());

test('a refill appends the next page without repeats', async () => {
  await loadPage(buildPage(['Bea', 'Cleo'], 'cursor-1'));
  mockApi({ 'GET /discover': buildPage(['Cleo', 'Dina']) });

  await getDeck().refillDeck();

  expect(getIds()).toEqual(['bea', 'cleo', 'dina']);
});

test('a member with a queued swipe is left out', async () => {
  useSwipeQueueStore.setState({ entries: [{ userId: 'bea', action: 'pass' }] });

  await loadPage(buildPage(['Bea', 'Cleo']));

  expect(getIds()).toEqual(['cleo']);
});

test('a page of swiped members is skipped', async () => {
  useSwipeQueueStore.getState().addEntry({ userId: 'bea', action: 'pass' });

  await loadPage(({ query }) =>
    query.cursor ? buildPage(['Cleo']) : buildPage(['Bea'], 'cursor-1'),
  );

  expect(getIds()).toEqual(['cleo']);
});

test('a reload keeps the top card on top', async () => {
  await loadPage(buildPage(['Bea']));

  await loadPage(buildPage(['Cleo', 'Bea']));

  expect(getIds()).toEqual(['bea', 'cleo']);
});

test('a reload drops a top card that the server no longer returns', async () => {
  await loadPage(buildPage(['Bea']));

  await loadPage(buildPage(['Cleo']));

  expect(getIds()).toEqual(['cleo']);
});

test('new filters use the order of the server', async () => {
  await loadPage(buildPage(['Bea']));

  await loadPage(buildPage(['Cleo', 'Bea']), { radiusKm: 50 });

  expect(getIds()).toEqual(['cleo', 'bea']);
});

test('a late response for older filters is discarded', async () => {
  let resolveOldPage;
  const oldPage = new Promise(resolve => {
    resolveOldPage = resolve;
  });
  mockApi({
    'GET /discover': ({ query }) =>
      query.radiusKm === 25 ? oldPage : buildPage(['Cleo']),
  });
  const oldLoad = getDeck().loadDeck(QUERY);
  await getDeck().loadDeck({ radiusKm: 50 });

  resolveOldPage(buildPage(['Bea']));
  await oldLoad;

  expect(getIds()).toEqual(['cleo']);
});
