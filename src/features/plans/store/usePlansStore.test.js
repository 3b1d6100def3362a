import {
  apiFailure,
  mockApi,
  networkFailure,
  signInAs,
} from '../../../testing';
import { DEFAULT_FILTERS } from '../model/filters';
import { buildJoinedPlan, buildPage, buildPlan } from '../testing';
import { getListKey, selectPersistedState } from './planCache';
import { usePlansStore } from './usePlansStore';

const getStore = () => usePlansStore.getState();
const getNearbyPlans = () =>
  getStore().lists[getListKey(DEFAULT_FILTERS)].plans;

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

beforeEach(() => {
  signInAs();
});

test('a join shows in the cached list', async () => {
  mockApi({
    'GET /plans': buildPage([buildPlan()]),
    'POST /plans/:id/join': buildPlan({ myStatus: 'requested' }),
  });
  await getStore().loadList(DEFAULT_FILTERS);

  await getStore().joinPlan('plan-1');

  expect(getNearbyPlans()[0].myStatus).toBe('requested');
});

test('a refused join refreshes the stale Plan', async () => {
  mockApi({
    'POST /plans/:id/join': apiFailure(409, 'plan_full'),
    'GET /plans/:id': buildPlan({ state: 'full' }),
  });

  await expect(getStore().joinPlan('plan-1')).rejects.toMatchObject({
    code: 'plan_full',
  });

  expect(getStore().details['plan-1'].state).toBe('full');
});

test('a slow read does not overwrite a later write', async () => {
  const readResponse = createDeferred();
  mockApi({
    'GET /plans/:id': () => readResponse.promise,
    'POST /plans/:id/join': buildJoinedPlan(),
  });
  const read = getStore().loadPlan('plan-1');
  await getStore().joinPlan('plan-1');

  readResponse.resolve(buildPlan());
  await read;

  expect(getStore().details['plan-1'].myStatus).toBe('approved');
});

test('the next page adds each Plan once', async () => {
  mockApi({
    'GET /plans': ({ query }) =>
      query.cursor
        ? buildPage([buildPlan(), buildPlan({ id: 'plan-2' })])
        : buildPage([buildPlan()], 'cursor-2'),
  });
  await getStore().loadList(DEFAULT_FILTERS);

  await getStore().loadNextPage(DEFAULT_FILTERS);

  expect(getNearbyPlans().map(({ id }) => id)).toEqual(['plan-1', 'plan-2']);
});

test('a reload keeps the pages that she has scrolled through', async () => {
  mockApi({
    'GET /plans': ({ query }) =>
      query.cursor
        ? buildPage([buildPlan({ id: 'plan-2' })], 'cursor-3')
        : buildPage([buildPlan()], 'cursor-2'),
  });
  await getStore().loadList(DEFAULT_FILTERS);
  await getStore().loadNextPage(DEFAULT_FILTERS);

  await getStore().loadList(DEFAULT_FILTERS);

  expect(getNearbyPlans().map(({ id }) => id)).toEqual(['plan-1', 'plan-2']);
});

test('a slow read of her upcoming Plans does not restore one that she has left', async () => {
  const staleResponse = createDeferred();
  const responses = [staleResponse.promise, buildPage([])];
  mockApi({
    'GET /me/plans': () => responses.shift(),
    'POST /plans/:id/leave': null,
    'GET /plans/:id': buildPlan({ myStatus: 'left' }),
  });
  const read = getStore().loadUpcomingPlans();
  await getStore().leavePlan('plan-1');

  staleResponse.resolve(buildPage([buildJoinedPlan()]));
  await read;

  expect(getStore().upcomingPlans).toEqual([]);
});

test('an empty page is skipped', async () => {
  mockApi({
    'GET /plans': ({ query }) =>
      query.cursor ? buildPage([buildPlan()]) : buildPage([], 'cursor-2'),
  });

  await getStore().loadList(DEFAULT_FILTERS);

  expect(getNearbyPlans()).toHaveLength(1);
});

test('a Plan that is no longer available leaves the list', async () => {
  mockApi({
    'GET /plans': buildPage([buildPlan()]),
    'GET /plans/:id': apiFailure(404, 'not_found'),
  });
  await getStore().loadList(DEFAULT_FILTERS);

  await getStore().loadPlan('plan-1');

  expect(getNearbyPlans()).toEqual([]);
});

describe('the exact spot', () => {
  const getPersistedJson = () =>
    JSON.stringify(selectPersistedState(getStore()));

  beforeEach(async () => {
    mockApi({
      'GET /plans/:id': buildJoinedPlan(),
      'GET /plans': buildPage([buildPlan()]),
      'GET /me/plans': buildPage([buildPlan({ myStatus: 'approved' })]),
    });
    await getStore().loadList(DEFAULT_FILTERS);
    await getStore().loadUpcomingPlans();
    await getStore().loadPlan('plan-1');
  });

  test('is kept for use offline', () => {
    expect(getPersistedJson()).toContain('Rua Secreta');
  });

  test('is forgotten after a removal that happened offline', async () => {
    mockApi({ 'GET /me/plans': buildPage([]) });

    await getStore().loadUpcomingPlans();

    expect(getPersistedJson()).not.toContain('Rua Secreta');
  });

  test('is forgotten after leaving, even if the refresh fails', async () => {
    mockApi({
      'POST /plans/:id/leave': null,
      'GET /plans/:id': networkFailure(),
    });

    await getStore().leavePlan('plan-1');

    expect(getPersistedJson()).not.toContain('Rua Secreta');
  });
});
