import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dispatchEvent } from '../../../services/realtime';
import { mockApi, renderScreen, setOnline } from '../../../testing';
import { buildProfile, buildQuota } from '../../../testing/buildProfile';
import { usePromotionsStore } from '../../subscription/store/usePromotionsStore';
import { useDeckStore } from '../store/useDeckStore';
import { startSync } from '../sync';
import { DiscoverScreen } from './DiscoverScreen';

const PROMOTION = {
  id: 'ad',
  title: 'Two coffees for one',
  body: 'Before noon.',
  actionLabel: 'See the offer',
  url: 'https://example.com',
  art: 'coffee',
};

const getButton = name => screen.getByRole('button', { name });
const findCard = firstName =>
  screen.findByRole('button', { name: new RegExp(`^${firstName}, 29`) });

function mockDeck(firstNames, { remaining = 42, next = null } = {}) {
  return mockApi({
    'GET /discover': {
      results: firstNames.map(name => buildProfile(name)),
      next,
      quota: buildQuota(remaining),
    },
    'POST /swipes': { match: null, quota: buildQuota(remaining - 1) },
    'DELETE /swipes/:userId': null,
    'GET /plans': { results: [], next: null },
  });
}

async function renderDeck(options) {
  const result = await renderScreen(DiscoverScreen, options);
  fireEvent(await screen.findByTestId('card-stack'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 520 } },
  });
  return result;
}

test('shows the top card with her distance and shared interests', async () => {
  mockDeck(['Bea', 'Cleo']);

  await renderDeck();

  expect(await findCard('Bea')).toHaveTextContent(
    /Chill vibe · 2 interests in common/,
  );
  expect(screen.getByText('3 km')).toBeOnTheScreen();
});

test('Like sends the swipe and shows the next card', async () => {
  const api = mockDeck(['Bea', 'Cleo']);
  const { user } = await renderDeck();

  await user.press(getButton('Like'));

  expect(await findCard('Cleo')).toBeOnTheScreen();
  expect(api.getRequests('POST /swipes')[0].body).toEqual({
    toId: 'bea',
    action: 'like',
  });
});

test('a swipe lowers the counter', async () => {
  mockDeck(['Bea', 'Cleo'], { remaining: 2 });
  const { user } = await renderDeck();

  await user.press(getButton('Pass'));

  expect(
    await screen.findByText('Lisbon · 1 swipe left today'),
  ).toBeOnTheScreen();
});

test('undo brings back the last pass', async () => {
  mockDeck(['Bea', 'Cleo']);
  const { user } = await renderDeck();
  await user.press(getButton('Pass'));
  await findCard('Cleo');

  await user.press(getButton('Undo last pass'));

  expect(await findCard('Bea')).toBeOnTheScreen();
  expect(getButton('Undo last pass')).toBeDisabled();
});

test('with no swipes left, Like opens the Paywall and keeps the card', async () => {
  mockDeck(['Bea'], { remaining: 0 });
  const { user, getCurrentRoute } = await renderDeck();

  await user.press(getButton('Like'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { reason: 'swipes' },
  });
  expect(useDeckStore.getState().profiles).toHaveLength(1);
});

test('tapping an edge shows the next photo', async () => {
  mockDeck(['Bea']);
  const { user } = await renderDeck();

  await user.press(getButton('Next photo'));

  expect(screen.getByLabelText('Bea, photo 2 of 2')).toBeOnTheScreen();
});

test('prefetches the photos of the next cards', async () => {
  mockDeck(['Bea', 'Cleo']);

  const { services } = await renderDeck();

  expect(services.CachedImage.prefetch).toHaveBeenLastCalledWith(
    expect.arrayContaining([expect.stringContaining('/media/cleo-1')]),
  );
});

test('requests the next page before the stack runs out', async () => {
  const api = mockApi({
    'GET /discover': ({ query }) => ({
      results: [buildProfile(query.cursor ? 'Cleo' : 'Bea')],
      next: query.cursor ? null : 'cursor-1',
      quota: buildQuota(42),
    }),
  });

  await renderDeck();

  await waitFor(() =>
    expect(api.getRequests('GET /discover')[1].query.cursor).toBe('cursor-1'),
  );
});

test('shows the cached stack offline', async () => {
  useDeckStore.setState({ profiles: [buildProfile('Bea')] });
  setOnline(false);

  await renderDeck();

  expect(await findCard('Bea')).toBeOnTheScreen();
});

test('a member who becomes unavailable leaves the stack', async () => {
  mockDeck(['Bea', 'Cleo']);
  await renderDeck();
  const stopSync = startSync({ stage: 'member' });

  await act(async () =>
    dispatchEvent({ type: 'user_unavailable', userId: 'bea' }),
  );

  expect(await findCard('Cleo')).toBeOnTheScreen();
  stopSync();
});

test('asks for a city when she has no location', async () => {
  const { user, getCurrentRoute } = await renderScreen(DiscoverScreen, {
    member: { lat: null, lng: null },
  });

  await user.press(getButton('Choose a city'));

  expect(getCurrentRoute().name).toBe('EditLocation');
});

test('the empty stack offers a wider search', async () => {
  const api = mockDeck([]);
  const { user } = await renderScreen(DiscoverScreen);
  await screen.findByRole('heading', {
    name: 'No one new nearby — widen distance',
  });

  await user.press(getButton('Search within 50 km'));

  await waitFor(() =>
    expect(api.getRequests('GET /discover').at(-1).query.radiusKm).toBe(50),
  );
});

describe('ads', () => {
  beforeEach(() => usePromotionsStore.setState({ promotions: [PROMOTION] }));

  test('an ad follows the tenth card', async () => {
    mockDeck(['Bea', 'Cleo']);
    useDeckStore.setState({ swipeCountSinceAd: 9 });
    const { user } = await renderDeck();

    await user.press(getButton('Pass'));

    expect(await screen.findByText('Ad')).toBeOnTheScreen();
  });

  test('dismissing an ad costs no swipe, also with none left', async () => {
    const api = mockDeck(['Bea'], { remaining: 0 });
    useDeckStore.setState({ swipeCountSinceAd: 10 });
    const { user } = await renderDeck();

    await user.press(getButton('Pass'));

    expect(await findCard('Bea')).toBeOnTheScreen();
    expect(api.getRequests('POST /swipes')).toEqual([]);
  });

  test('a premium member sees no ad', async () => {
    mockDeck(['Bea']);
    useDeckStore.setState({ swipeCountSinceAd: 10 });

    await renderDeck({ member: { isPremium: true } });

    expect(await findCard('Bea')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function openFilters(options) {
    const api = mockDeck(['Bea']);
    const result = await renderDeck(options);
    await result.user.press(getButton('Filters'));
    return {
      ...result,
      getLastQuery: () => api.getRequests('GET /discover').at(-1).query,
    };
  }

  test('a screen reader can raise the minimum age', async () => {
    const { user, getLastQuery } = await openFilters();

    fireEvent(
      screen.getByRole('slider', { name: 'Minimum age' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );
    await user.press(getButton('Show people'));

    await waitFor(() =>
      expect(getLastQuery()).toEqual({ radiusKm: 25, minAge: 19 }),
    );
  });

  test('a premium filter opens the Paywall for a free member', async () => {
    const { user, getCurrentRoute } = await openFilters();

    await user.press(getButton(/^Vibe/));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Paywall',
        params: { reason: 'filters' },
      }),
    );
  });

  test('a premium member can filter by vibe', async () => {
    const { user, getLastQuery } = await openFilters({
      member: { isPremium: true },
    });

    await user.press(getButton(/^Vibe/));
    await user.press(screen.getByRole('checkbox', { name: 'Cosy' }));
    await user.press(getButton('Show people'));

    await waitFor(() =>
      expect(getLastQuery()).toEqual({ radiusKm: 25, vibes: ['cosy'] }),
    );
  });
});
