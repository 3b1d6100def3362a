import { addDays, addWeeks, format, subHours } from 'date-fns';

import {
  createMatch,
  expect,
  fireScheduledNotification,
  getDeviceState,
  pickDateTime,
  test,
} from './support';
import {
  createPlan,
  createPlanMembers,
  getButton,
  getInstantInHours,
  getVisibleText,
  movePlan,
  SPOT_TEXT,
  toDetailRoute,
} from './support/plans';

async function getReminderTimes(page) {
  const { scheduledNotifications } = await getDeviceState(page);
  return scheduledNotifications
    .map(({ date }) => new Date(date).toISOString())
    .sort();
}

function getExpectedReminderTimes(startsAt) {
  return [24, 2].map(hours => subHours(startsAt, hours).toISOString());
}

async function respondToFirstReminder(page, actionLabel) {
  await expect.poll(() => getReminderTimes(page)).toHaveLength(2);
  const { scheduledNotifications } = await getDeviceState(page);
  await fireScheduledNotification(
    page,
    scheduledNotifications.find(({ actions }) => actions?.length).id,
  );
  await getButton(
    page.getByRole('alert', { name: 'Still coming?' }),
    actionLabel,
  ).click();
}

test('acceptance 2: an unverified member gets an explanation and no membership', async ({
  openApp,
}) => {
  const [host] = await createPlanMembers(['Clara']);
  const [member] = await createPlanMembers(['Samira'], {
    state: 'pending_review',
  });
  const plan = await createPlan(host);
  const page = await openApp(member, toDetailRoute(plan));

  await getButton(page, 'Request to join').click();

  await expect(
    page.getByRole('dialog', { name: "We're still checking your ID" }),
  ).toBeVisible();
  expect((await member.api.send('POST', `/plans/${plan.id}/join`)).status).toBe(
    403,
  );
  expect((await member.api.get(`/plans/${plan.id}`)).myStatus).toBeNull();
});

test('acceptance 7: the last approval fills the Plan and a fourth request is refused', async ({
  openApp,
}) => {
  const [host, member, applicant, fourthMember] = await createPlanMembers([
    'Clara',
    'Noor',
    'Maya',
    'Zoe',
  ]);
  const plan = await createPlan(host, { capacity: 3, members: [member] });
  const hostPage = await openApp(host, toDetailRoute(plan));
  const applicantPage = await openApp(applicant, toDetailRoute(plan));

  await getButton(applicantPage, 'Request to join').click();
  await expect(getVisibleText(applicantPage, 'Pending')).toBeVisible();
  await getButton(hostPage, 'Approve Maya').click();

  await expect(getVisibleText(hostPage, 'Full')).toBeVisible();
  await expect(getButton(applicantPage, 'Chat')).toBeVisible();
  await expect(
    applicantPage.getByRole('alert', { name: "You're in!" }),
  ).toBeVisible();
  expect(
    await fourthMember.api.send('POST', `/plans/${plan.id}/join`),
  ).toMatchObject({
    status: 409,
    body: { code: 'plan_full' },
  });
});

test('acceptance 8: a non-member sees the area and never receives the spot', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host);

  const page = await openApp(member, toDetailRoute(plan));

  await expect(getVisibleText(page, 'Cedofeita · 1 km')).toBeVisible();
  await expect(page.getByText(SPOT_TEXT)).toHaveCount(0);
  expect(
    JSON.stringify(await member.api.get(`/plans/${plan.id}`)),
  ).not.toContain(SPOT_TEXT);
});

test('a double tap creates one Plan, which then shows in the list and on the map', async ({
  openApp,
}) => {
  const [host] = await createPlanMembers(['Clara'], { lat: 37.02, lng: -7.93 });
  const page = await openApp(host, {
    route: 'Tabs',
    params: { screen: 'Plans' },
  });

  await getButton(page, 'New Plan').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbour walk');
  await page.getByRole('radio', { name: 'Outdoors' }).click();
  await getButton(page, 'Starts').click();
  await pickDateTime(
    page,
    `${format(addDays(new Date(), 3), 'yyyy-MM-dd')}T11:00`,
  );
  await page.getByRole('textbox', { name: 'Area' }).fill('Marina');
  await getButton(page, 'Create Plan').dblclick();
  await expect(
    page.getByRole('heading', { name: 'Harbour walk' }),
  ).toBeVisible();

  expect((await host.api.get('/me/plans?tab=hosting')).results).toHaveLength(1);
  await page.getByRole('button', { name: 'Back' }).first().click();
  await getButton(page, 'Show map').click();
  await expect(getButton(page, 'Harbour walk')).toBeVisible();
});

test('the first member on the waitlist takes a seat that opens', async ({
  openApp,
}) => {
  const [host, member, latecomer] = await createPlanMembers([
    'Clara',
    'Noor',
    'Maya',
  ]);
  const plan = await createPlan(host, {
    capacity: 2,
    autoApprove: true,
    members: [member],
  });
  const page = await openApp(latecomer, toDetailRoute(plan));

  await getButton(page, 'Join the waitlist').click();
  await expect(getVisibleText(page, /number 1 on the waitlist/)).toBeVisible();
  await member.api.post(`/plans/${plan.id}/leave`);

  await expect(
    page.getByRole('alert', { name: "A spot opened, and it's yours" }),
  ).toBeVisible();
  await expect(getVisibleText(page, SPOT_TEXT)).toBeVisible();
});

test('a cancellation from the menu reaches a member live', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  const hostPage = await openApp(host, toDetailRoute(plan));
  const memberPage = await openApp(member, toDetailRoute(plan));

  await getButton(hostPage, 'More options').click();
  await hostPage.getByRole('button', { name: 'Cancel Plan' }).click();
  await getButton(
    hostPage.getByRole('dialog', { name: 'Cancel this Plan?' }),
    'Cancel Plan',
  ).click();

  await expect(getVisibleText(memberPage, 'Cancelled')).toBeVisible();
});

test('blocking the host from the menu takes her Plan away', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  const page = await openApp(member, toDetailRoute(plan));

  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: 'Block Clara' }).click();
  await getButton(page, 'Block').click();

  await expect(getVisibleText(page, "This Plan isn't available")).toBeVisible();
  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('reminders follow an edit and a cancellation', async ({ openApp }) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  const page = await openApp(member);
  await expect
    .poll(() => getReminderTimes(page))
    .toEqual(getExpectedReminderTimes(plan.startsAt));

  const startsAt = getInstantInHours(96);
  await host.api.patch(`/plans/${plan.id}`, { startsAt });
  await expect
    .poll(() => getReminderTimes(page))
    .toEqual(getExpectedReminderTimes(startsAt));

  await host.api.post(`/plans/${plan.id}/cancel`);
  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('"Still coming?" confirms on yes and frees the seat on no', async ({
  openApp,
}) => {
  const [host, comingMember, absentMember] = await createPlanMembers([
    'Clara',
    'Noor',
    'Maya',
  ]);
  const plan = await createPlan(host, {
    members: [comingMember, absentMember],
  });

  await respondToFirstReminder(await openApp(comingMember), "Yes, I'm coming");
  const absentPage = await openApp(absentMember);
  await respondToFirstReminder(absentPage, "I can't make it");

  await expect
    .poll(() => host.api.get(`/plans/${plan.id}`))
    .toMatchObject({ approvedCount: 2, confirmedUserIds: [comingMember.id] });
  await expect.poll(() => getReminderTimes(absentPage)).toEqual([]);
});

test('a member adds the Plan to her calendar and tells someone where she is going', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  const page = await openApp(member, toDetailRoute(plan));

  await getButton(page, 'Add to calendar').click();
  await getButton(page, "Tell someone where I'm going").click();

  const { calendarEvents, shares } = await getDeviceState(page);
  expect(calendarEvents).toMatchObject([
    { title: plan.title, location: `${SPOT_TEXT}, Cedofeita` },
  ]);
  expect(JSON.stringify(shares)).toContain(`Where: ${SPOT_TEXT}, Cedofeita`);
});

test('"Make a Plan together" posts a Plan card that the friend accepts', async ({
  openApp,
}) => {
  const [host, friend] = await createPlanMembers(['Clara', 'Ines']);
  const { channelId } = (await createMatch(host, friend)).match;
  const hostPage = await openApp(host, {
    route: 'Chat',
    params: { channelId },
  });

  await getButton(hostPage, 'Make a Plan together').click();
  await getButton(hostPage, 'Create Plan').click();
  await expect(
    hostPage.getByRole('button', { name: /^Coffee and a catch-up/ }),
  ).toBeVisible();

  const friendPage = await openApp(friend, {
    route: 'Chat',
    params: { channelId },
  });
  await friendPage
    .getByRole('button', { name: /^Coffee and a catch-up/ })
    .click();
  await getButton(friendPage, 'Accept invitation').click();
  await expect(getVisibleText(friendPage, '2 of 2 going')).toBeVisible();
});

test('a mutual like in "People you met" makes a match and costs a swipe', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  await movePlan(plan, -24);
  await host.api.post('/swipes', { toId: member.id, action: 'like' });
  const page = await openApp(member, toDetailRoute(plan));

  await getButton(page, 'People you met').click();
  await getButton(page, 'Like Clara').click();

  await expect(getButton(page, 'Say hi')).toBeVisible();
  expect((await member.api.get('/discover')).quota.remaining).toBe(49);
});

test('"Plan again" copies the Plan to the next week and invites its members', async ({
  openApp,
}) => {
  const [host, member] = await createPlanMembers(['Clara', 'Noor']);
  const plan = await createPlan(host, { members: [member] });
  await movePlan(plan, -24);
  const { startsAt } = await host.api.get(`/plans/${plan.id}`);
  const page = await openApp(host, { route: 'MyPlans' });

  await page.getByRole('tab', { name: 'Past' }).click();
  await getButton(page, 'Plan again').click();
  await getButton(page, 'Create Plan').click();

  await expect(getButton(page, 'Chat')).toBeVisible();
  const [invitation] = (await member.api.get('/me/plans?tab=joined')).results;
  expect(invitation).toMatchObject({ title: plan.title, myStatus: 'invited' });
  expect(new Date(invitation.startsAt)).toEqual(addWeeks(startsAt, 1));
});
