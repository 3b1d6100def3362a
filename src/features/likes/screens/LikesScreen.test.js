import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import { buildUser, mockApi, renderScreen } from '../../../testing';
import { buildProfile } from '../../../testing/buildProfile';
import { LikesScreen } from './LikesScreen';

const PREMIUM_PAGE = {
  count: 2,
  results: [buildProfile('Bea'), buildProfile('Cleo')],
  next: null,
};

test('a free member sees one blurred tile for each like', async () => {
  mockApi({ 'GET /likes': { count: 2 } });

  await renderScreen(LikesScreen);

  expect(
    await screen.findAllByRole('button', { name: 'Blurred profile' }),
  ).toHaveLength(2);
});

test('the upgrade button opens the Paywall', async () => {
  mockApi({ 'GET /likes': { count: 2 } });
  const { user, getCurrentRoute } = await renderScreen(LikesScreen);

  await user.press(
    await screen.findByRole('button', { name: 'See who liked you' }),
  );

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('the profiles load when she becomes premium', async () => {
  mockApi({ 'GET /likes': { count: 2 } });
  await renderScreen(LikesScreen);
  await screen.findByText('2 women would like to meet you.');
  mockApi({ 'GET /likes': PREMIUM_PAGE });

  await act(async () =>
    useSessionStore.getState().setUser(buildUser({ isPremium: true })),
  );

  expect(await screen.findByText('Bea, 29')).toBeOnTheScreen();
});

test.each([
  ['Like Bea back', 'like'],
  ['Pass on Bea', 'pass'],
])('"%s" sends the swipe and removes her tile', async (name, action) => {
  const api = mockApi({
    'GET /likes': PREMIUM_PAGE,
    'POST /swipes': { match: null, quota: null },
  });
  const { user } = await renderScreen(LikesScreen, {
    member: { isPremium: true },
  });

  await user.press(await screen.findByRole('button', { name }));

  expect(
    await screen.findByText('1 woman would like to meet you.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /swipes')[0].body).toEqual({
    toId: 'bea',
    action,
  });
});

test('without likes it leads to Discover', async () => {
  mockApi({ 'GET /likes': { count: 0 } });
  const { user, getCurrentRoute } = await renderScreen(LikesScreen);

  await user.press(
    await screen.findByRole('button', { name: 'Discover people' }),
  );

  expect(getCurrentRoute().name).toBe('Discover');
});
