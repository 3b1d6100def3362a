import { act, screen } from '@testing-library/react-native';

import { dispatchEvent } from '../../../services/realtime';
import {
  mockApi,
  networkFailure,
  renderScreen,
  setOnline,
} from '../../../testing';
import { DEFAULT_FILTERS } from '../model/filters';
import { usePlansStore } from '../store/usePlansStore';
import { buildPage, buildPlan } from '../testing';
import { PlansScreen } from './PlansScreen';

const findButton = name => screen.findByRole('button', { name });
const hike = buildPlan({
  id: 'plan-2',
  title: 'Hike',
  pin: { lat: 38.8, lng: -9.38 },
});

async function renderPlans(plansResponse, options) {
  const api = mockApi({
    'GET /plans': plansResponse,
    'GET /me/plans': buildPage([]),
  });
  const view = await renderScreen(PlansScreen, {
    ...options,
    member: { isPremium: true, ...options?.member },
  });
  return {
    getLastQuery: () => api.getRequests('GET /plans').at(-1).query,
    ...view,
  };
}

test('a card opens its Plan', async () => {
  const { getCurrentRoute, user } = await renderPlans(buildPage([buildPlan()]));

  await user.press(await findButton(/^Pancakes · .* · 5 spots left$/));

  expect(getCurrentRoute()).toMatchObject({
    name: 'PlanDetail',
    params: { planId: 'plan-1' },
  });
});

test('the list reloads when the app connects again', async () => {
  await renderPlans(buildPage([buildPlan()]));
  await findButton(/^Pancakes/);
  mockApi({ 'GET /plans': buildPage([hike]) });

  act(() => dispatchEvent({ type: 'connected' }));

  expect(await findButton(/^Hike/)).toBeOnTheScreen();
});

test('a category chip filters on the server', async () => {
  const { getLastQuery, user } = await renderPlans(buildPage([buildPlan()]));

  await user.press(screen.getByRole('checkbox', { name: 'Coffee' }));

  expect(getLastQuery().category).toEqual(['coffee']);
});

test('the empty list offers a wider radius', async () => {
  const { getLastQuery, user } = await renderPlans(buildPage([]));

  await user.press(await findButton('Look within 100 km'));

  expect(getLastQuery().radiusKm).toBe(100);
});

test('a pin shows its preview card', async () => {
  const { user } = await renderPlans(buildPage([buildPlan(), hike]));
  await user.press(await findButton('Show map'));

  await user.press(await findButton(/^Hike$/));

  expect(await findButton(/^Hike · /)).toBeOnTheScreen();
});

test('no map is offered where the phone has none', async () => {
  await renderPlans(buildPage([buildPlan()]), {
    services: { config: { isMapAvailable: false } },
  });
  await findButton(/^Pancakes/);

  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('a member in review is told why she cannot host', async () => {
  const { user } = await renderPlans(buildPage([]), {
    member: { state: 'pending_review' },
  });

  await user.press(await findButton('New Plan'));

  expect(
    await screen.findByText("We're still checking your ID"),
  ).toBeOnTheScreen();
});

test('cached Plans show offline', async () => {
  mockApi({ 'GET /plans': buildPage([buildPlan()]) });
  await usePlansStore.getState().loadList(DEFAULT_FILTERS);
  setOnline(false);

  await renderPlans(networkFailure());

  expect(await findButton(/^Pancakes/)).toBeOnTheScreen();
});
