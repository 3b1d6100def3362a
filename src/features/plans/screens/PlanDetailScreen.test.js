import { screen } from '@testing-library/react-native';

import { DeviceError } from '../../../services/DeviceError';
import { apiFailure, mockApi, renderScreen } from '../../../testing';
import {
  buildHostedPlan,
  buildJoinedPlan,
  buildPage,
  buildPlan,
  buildProfile,
  getInstantInHours,
  HOST,
} from '../testing';
import { PlanDetailScreen } from './PlanDetailScreen';

const findButton = name => screen.findByRole('button', { name });

async function renderDetail(plan, routes, options) {
  const api = mockApi({ 'GET /plans/:id': plan, ...routes });
  const view = await renderScreen(PlanDetailScreen, {
    params: { planId: 'plan-1' },
    ...options,
  });
  return { api, ...view };
}

test.each([
  ['open', {}, 'Request to join'],
  ['auto-approve', { autoApprove: true }, 'Join now'],
  ['pending', { myStatus: 'requested' }, 'Withdraw request'],
  ['full', { state: 'full' }, 'Join the waitlist'],
  [
    'waitlisted',
    { state: 'full', myStatus: 'waitlisted' },
    'Leave the waitlist',
  ],
  ['invited', { myStatus: 'invited' }, 'Accept invitation'],
  [
    'invited but full',
    { state: 'full', myStatus: 'invited' },
    "I can't make it",
  ],
  ['left', { myStatus: 'left' }, 'Request to join'],
  ['declined', { myStatus: 'declined' }, 'Find a Plan'],
  ['cancelled', { state: 'cancelled' }, 'Find a Plan'],
  ['started', { startsAt: getInstantInHours(-1) }, 'Find a Plan'],
  ['joined', buildJoinedPlan(), 'Chat'],
  ['past', buildJoinedPlan({ state: 'past' }), 'People you met'],
])('the %s state offers its action', async (_, fields, expected) => {
  await renderDetail(buildPlan(fields));

  expect(await findButton(expected)).toBeOnTheScreen();
});

test('a member in review gets an explanation and sends no request', async () => {
  const { api, user } = await renderDetail(
    buildPlan(),
    {},
    { member: { state: 'pending_review' } },
  );

  await user.press(await findButton('Request to join'));

  expect(
    await screen.findByText("We're still checking your ID"),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /plans/:id/join')).toEqual([]);
});

test('losing the last seat to someone else offers the waitlist', async () => {
  const { user } = await renderDetail(buildPlan());
  const joinButton = await findButton('Request to join');
  mockApi({
    'POST /plans/:id/join': apiFailure(409, 'plan_full'),
    'GET /plans/:id': buildPlan({ state: 'full' }),
  });

  await user.press(joinButton);

  expect(await findButton('Join the waitlist')).toBeOnTheScreen();
});

test('a blocker is warned before her request is sent', async () => {
  const { api, user } = await renderDetail(
    buildPlan({ hasBlockedMember: true }),
  );

  await user.press(await findButton('Request to join'));

  expect(await findButton('Join anyway')).toBeOnTheScreen();
  expect(api.getRequests('POST /plans/:id/join')).toEqual([]);
});

test('withdrawing lets her ask again', async () => {
  const { user } = await renderDetail(buildPlan({ myStatus: 'requested' }));
  const withdrawButton = await findButton('Withdraw request');
  mockApi({
    'POST /plans/:id/leave': null,
    'GET /plans/:id': buildPlan({ myStatus: 'left' }),
  });

  await user.press(withdrawButton);

  expect(await findButton('Request to join')).toBeOnTheScreen();
});

test('a member confirms within a day of the start', async () => {
  const plan = buildJoinedPlan({ startsAt: getInstantInHours(20) });
  const { user } = await renderDetail(plan, {
    'POST /plans/:id/confirm': { ...plan, isConfirmed: true },
  });

  await user.press(await findButton("Yes, I'm coming"));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('a denied calendar permission offers the settings', async () => {
  const { services, user } = await renderDetail(buildJoinedPlan());
  services.calendar.addEvent.mockRejectedValue(
    new DeviceError('permission_denied'),
  );

  await user.press(await findButton('Add to calendar'));

  expect(await findButton('Open settings')).toBeOnTheScreen();
});

test('the shared message names the spot and the other members', async () => {
  const { services, user } = await renderDetail(buildJoinedPlan());

  await user.press(await findButton("Tell someone where I'm going"));

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Where: Rua Secreta 12, Alfama\nWith: Clara'),
  );
});

test('a missing Plan says that it is not available', async () => {
  await renderDetail(apiFailure(404, 'not_found'));

  expect(
    await screen.findByText("This Plan isn't available"),
  ).toBeOnTheScreen();
});

describe('the host', () => {
  const requests = buildPage([
    { profile: buildProfile(), isFromWaitlist: false },
  ]);

  test('declines a request after confirming', async () => {
    const { api, user } = await renderDetail(
      buildHostedPlan({ requestCount: 1 }),
      {
        'GET /plans/:id/requests': requests,
        'POST /plans/:id/requests/:userId/decline': buildHostedPlan(),
      },
    );

    await user.press(await findButton('Decline Maya'));
    await user.press(await findButton('Decline request'));

    expect(
      api.getRequests('POST /plans/:id/requests/:userId/decline'),
    ).toMatchObject([{ params: { userId: 'user-maya' } }]);
  });

  test('cannot approve while the Plan is full', async () => {
    await renderDetail(buildHostedPlan({ requestCount: 1, state: 'full' }), {
      'GET /plans/:id/requests': requests,
    });

    expect(await findButton('Approve Maya')).toBeDisabled();
  });

  test('removes a member after confirming', async () => {
    const { user } = await renderDetail(
      buildHostedPlan({ members: [HOST, buildProfile()] }),
      {
        'DELETE /plans/:id/members/:userId': buildHostedPlan(),
      },
    );

    await user.press(await findButton('Remove Maya'));
    await user.press(await findButton(/^Remove$/));

    expect(screen.queryByText('Maya')).toBeNull();
  });
});
