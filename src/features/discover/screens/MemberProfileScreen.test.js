import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiFailure, mockApi, renderScreen } from '../../../testing';
import { buildProfile, buildQuota } from '../../../testing/buildProfile';
import { useDeckStore } from '../store/useDeckStore';
import { useSwipeQueueStore } from '../store/useSwipeQueueStore';
import { MemberProfileScreen } from './MemberProfileScreen';

const renderProfile = () =>
  renderScreen(MemberProfileScreen, { params: { userId: 'bea' } });

function mockMember(relationship) {
  return mockApi({
    'GET /users/:id': buildProfile('Bea'),
    'GET /swipes/:id': { action: null, channelId: null, ...relationship },
    'POST /swipes': { match: null, quota: buildQuota(49) },
  });
}

test('Like sends the swipe and goes back', async () => {
  const api = mockMember();
  const { user, getCurrentRoute } = await renderProfile();

  await user.press(await screen.findByRole('button', { name: 'Like' }));

  await waitFor(() =>
    expect(api.getRequests('POST /swipes')[0].body).toEqual({
      toId: 'bea',
      action: 'like',
    }),
  );
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a second tap during the exit transition makes no swipe', async () => {
  const api = mockMember();
  await renderProfile();
  const passButton = await screen.findByRole('button', { name: 'Pass' });
  const likeButton = screen.getByRole('button', { name: 'Like' });

  await act(async () => {
    await Promise.all([
      fireEvent.press(passButton),
      fireEvent.press(likeButton),
    ]);
  });

  await waitFor(() =>
    expect(useSwipeQueueStore.getState().entries).toEqual([]),
  );
  expect(
    api.getRequests('POST /swipes').map(({ body }) => body.action),
  ).toEqual(['pass']);
});

test('a passed member can be liked but not passed again', async () => {
  mockMember({ action: 'pass' });

  await renderProfile();

  expect(await screen.findByRole('button', { name: 'Like' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pass' })).toBeNull();
});

test('a one-sided like offers no chat', async () => {
  mockMember({ action: 'like' });

  await renderProfile();

  expect(await screen.findByText(/^You liked Bea/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message Bea' })).toBeNull();
});

test('a match opens the direct chat', async () => {
  mockMember({ action: 'like', channelId: 'channel-1' });
  const { user, getCurrentRoute } = await renderProfile();

  await user.press(await screen.findByRole('button', { name: 'Message Bea' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { channelId: 'channel-1' },
  });
});

test('the menu offers report and block', async () => {
  mockMember();
  const { user } = await renderProfile();

  await user.press(await screen.findByRole('button', { name: 'More options' }));

  expect(
    await screen.findByRole('button', { name: 'Report Bea' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block Bea' })).toBeOnTheScreen();
});

test('a card of the stack opens without a connection', async () => {
  useDeckStore.setState({ profiles: [buildProfile('Bea')] });

  await renderProfile();

  expect(await screen.findByText('Always up for a walk.')).toBeOnTheScreen();
});

test('a cached card is hidden once the server refuses it', async () => {
  useDeckStore.setState({ profiles: [buildProfile('Bea')] });
  mockApi({
    'GET /users/:id': apiFailure(404, 'not_found'),
    'GET /swipes/:id': apiFailure(404, 'not_found'),
  });

  await renderProfile();

  expect(
    await screen.findByText("This profile isn't available"),
  ).toBeOnTheScreen();
});
