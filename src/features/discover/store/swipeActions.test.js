import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { useSessionStore } from '../../../store/sessionStore';
import {
  apiFailure,
  buildUser,
  mockApi,
  networkFailure,
  renderComponent,
  setOnline,
} from '../../../testing';
import { buildProfile, buildQuota } from '../../../testing/buildProfile';
import { settlePremiumRequest } from '../../subscription/requestPremium';
import { startSync } from '../sync';
import { swipeMember, swipeQueueFlush, undoLastPass } from './swipeActions';
import { useDeckStore } from './useDeckStore';
import { useMatchStore } from './useMatchStore';
import {
  selectRemainingSwipeCount,
  selectSwipeAction,
  useSwipeQueueStore,
} from './useSwipeQueueStore';

const ACCEPTED = { match: null, quota: buildQuota(49) };
const OVER_QUOTA = apiFailure(402, 'swipe_limit_reached');
const getQueue = useSwipeQueueStore.getState;
const getRouteName = () => navigationRef.getCurrentRoute().name;
const upgradeMember = () =>
  useSessionStore.getState().setUser(buildUser({ isPremium: true }));

let stopSync;

beforeEach(async () => {
  await renderComponent(null);
  stopSync = startSync({ stage: 'member' });
  await swipeQueueFlush.run();
});

afterEach(() => stopSync());

function queueSwipes(...userIds) {
  userIds.forEach(userId => getQueue().addEntry({ userId, action: 'like' }));
}

test('the card leaves the stack before the server answers', async () => {
  mockApi({ 'POST /swipes': ACCEPTED });
  useDeckStore.setState({ profiles: [buildProfile('Bea')] });

  const swipe = swipeMember('bea', 'like');

  expect(useDeckStore.getState().profiles).toEqual([]);
  await swipe;
});

test('offline swipes and an undo replay in order on reconnect', async () => {
  useDeckStore.setState({
    profiles: [buildProfile('Bea'), buildProfile('Cleo')],
  });
  setOnline(false);
  await swipeMember('bea', 'like');
  await swipeMember('cleo', 'pass');
  await undoLastPass();
  const received = [];
  mockApi({
    'POST /swipes': ({ body }) =>
      received.push(`${body.action} ${body.toId}`) && ACCEPTED,
    'DELETE /swipes/:userId': ({ params }) =>
      received.push(`undo ${params.userId}`),
  });

  setOnline(true);

  await waitFor(() =>
    expect(received).toEqual(['like bea', 'pass cleo', 'undo cleo']),
  );
});

test('a swipe is sent again after a network failure', async () => {
  const responses = [networkFailure(), ACCEPTED];
  mockApi({ 'POST /swipes': () => responses.shift() });

  await swipeMember('bea', 'like');

  await waitFor(() => expect(getQueue().entries).toEqual([]));
});

test('queued swipes count against the swipes left', () => {
  getQueue().receiveQuota(buildQuota(10));

  queueSwipes('bea', 'cleo');

  expect(selectRemainingSwipeCount(getQueue())).toBe(8);
});

test('the swipes left return to 50 after the reset', () => {
  getQueue().receiveQuota({ remaining: 0, resetsAt: '2020-01-01T00:00:00Z' });

  expect(selectRemainingSwipeCount(getQueue())).toBe(50);
});

test('a late response does not raise the swipes left', () => {
  getQueue().receiveQuota(buildQuota(9));

  getQueue().receiveQuota(buildQuota(10));

  expect(selectRemainingSwipeCount(getQueue())).toBe(9);
});

test('a swipe whose target is gone is dropped and the queue continues', async () => {
  const api = mockApi({
    'POST /swipes': ({ body }) =>
      body.toId === 'bea' ? apiFailure(404, 'not_found') : ACCEPTED,
  });
  queueSwipes('bea', 'cleo');

  await swipeQueueFlush.run();

  expect(api.getRequests('POST /swipes').map(({ body }) => body.toId)).toEqual([
    'bea',
    'cleo',
  ]);
  expect(getQueue().entries).toEqual([]);
});

test('any other refusal shows its reason', async () => {
  mockApi({ 'POST /swipes': apiFailure(402, 'premium_required') });

  await act(() => swipeMember('bea', 'like'));

  expect(await screen.findByText('This needs Posy Premium.')).toBeOnTheScreen();
});

test('a swipe refused for the quota stays queued and opens the Paywall', async () => {
  mockApi({ 'POST /swipes': OVER_QUOTA });

  await act(() => swipeMember('bea', 'like'));

  expect(getQueue().entries).toEqual([{ userId: 'bea', action: 'like' }]);
  expect(getRouteName()).toBe('Paywall');
});

test('a second refusal for the quota does not open the Paywall again', async () => {
  mockApi({ 'POST /swipes': OVER_QUOTA });
  await act(() => swipeMember('bea', 'like'));
  await act(async () => navigationRef.goBack());

  await act(swipeQueueFlush.run);

  expect(getRouteName()).toBe('Subject');
});

test('a swipe refused for the quota is sent after an upgrade', async () => {
  mockApi({ 'POST /swipes': OVER_QUOTA });
  await act(() => swipeMember('bea', 'like'));
  mockApi({ 'POST /swipes': { match: null, quota: null } });

  await act(async () => upgradeMember());

  await waitFor(() => expect(getQueue().entries).toEqual([]));
});

test.each([
  ['goes ahead after a purchase', upgradeMember, 1],
  ['is abandoned when the Paywall closes without a purchase', () => {}, 0],
])(
  'a swipe with none left %s',
  async (_, actOnPaywall, expectedRequestCount) => {
    const api = mockApi({ 'POST /swipes': { match: null, quota: null } });
    getQueue().receiveQuota(buildQuota(0));

    await act(async () => {
      const swipe = swipeMember('bea', 'like');
      actOnPaywall();
      settlePremiumRequest();
      await swipe;
    });

    expect(api.getRequests('POST /swipes')).toHaveLength(expectedRequestCount);
  },
);

test('a match in the response is queued for its modal', async () => {
  const match = { channelId: 'channel-1', user: buildProfile('Bea') };
  mockApi({ 'POST /swipes': { ...ACCEPTED, match } });

  await swipeMember('bea', 'like');

  expect(useMatchStore.getState().matches).toEqual([match]);
});

test('a refused swipe no longer counts as made', async () => {
  mockApi({ 'POST /swipes': apiFailure(403, 'permission_denied') });

  await act(() => swipeMember('bea', 'like'));

  expect(selectSwipeAction(getQueue(), 'bea')).toBeNull();
});

test('an undo during a reload keeps the restored card', async () => {
  mockApi({
    'POST /swipes': ACCEPTED,
    'DELETE /swipes/:userId': {},
    'GET /discover': async () => {
      await undoLastPass();
      return { results: [buildProfile('Cleo')], next: null, quota: null };
    },
  });
  const query = { radiusKm: 25 };
  useDeckStore.setState({ query, profiles: [buildProfile('Bea')] });
  await swipeMember('bea', 'pass');

  await useDeckStore.getState().loadDeck(query);

  const ids = useDeckStore.getState().profiles.map(({ id }) => id);
  expect(ids).toEqual(['bea', 'cleo']);
});
