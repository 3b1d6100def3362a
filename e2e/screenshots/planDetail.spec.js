import {
  captureRequestStates,
  captureScreen,
  expect,
  getDemoMember,
  MAIN_VARIANTS,
  navigateTo,
  setOffline,
  test,
} from '../support';
import {
  createPlan,
  createPlanMembers,
  getButton,
  getVisibleText,
  movePlan,
  toDetailRoute,
} from '../support/plans';

async function findDemoPlan(member, title, path = '/plans') {
  return (await member.api.get(path)).results.find(
    plan => plan.title === title,
  );
}

async function capturePlan(page, plan, name, variants) {
  await navigateTo(page, 'Tabs');
  await navigateTo(page, 'PlanDetail', { planId: plan.id });
  await expect(page.getByRole('heading', { name: plan.title })).toBeVisible();
  await captureScreen(page, `plans/detail-${name}`, { variants });
}

async function captureSheet(page, name, variants) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, `plans/sheet-${name}`, { variants });
}

test('Plan Detail for a guest', async ({ openApp }) => {
  const member = await getDemoMember('Amara');
  const page = await openApp(member);
  const states = [
    ['open', 'Flea market and a long lunch', '/plans', MAIN_VARIANTS],
    ['full', 'Tiny table: sourdough and gossip'],
    ['pending', 'First surf lesson together'],
    ['cancelled', 'Picnic in the Estrela garden', '/me/plans?tab=past'],
    ['past', 'Sunday brunch club', '/me/plans?tab=past', ['small', 'de']],
    ['vibe-group', 'Morning movers', '/plans?vibeMode=true'],
    [
      'going',
      'Pancakes and new faces',
      '/plans',
      ['dark', 'small', 'de', 'ar'],
    ],
  ];
  for (const [name, title, path, variants] of states) {
    await capturePlan(
      page,
      await findDemoPlan(member, title, path),
      name,
      variants,
    );
  }
  await setOffline(page, true);
  await captureScreen(page, 'plans/detail-offline');
  await getButton(page, 'More options').click();
  await captureSheet(page, 'guest-menu');
  await page.getByRole('button', { name: 'Leave Plan' }).click();
  await expect(
    page.getByRole('dialog', { name: 'Leave this Plan?' }),
  ).toBeVisible();
  await captureSheet(page, 'leave');
});

test('Plan Detail for the host', async ({ openApp }) => {
  const host = await getDemoMember('Clara');
  const page = await openApp(host);
  await capturePlan(
    page,
    await findDemoPlan(host, 'Pancakes and new faces'),
    'host',
    ['dark'],
  );
  await getButton(page, 'Decline Adaeze').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans/detail-host-requests', {
    variants: ['small', 'de', 'ar', 'largeText'],
  });
  await getButton(page, 'Decline Adaeze').click();
  await captureSheet(page, 'decline');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Remove Amara').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans/detail-host-members');
  await getButton(page, 'Remove Amara').click();
  await captureSheet(page, 'remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More options').click();
  await captureSheet(page, 'host-menu');
  await page.getByRole('button', { name: 'Cancel Plan' }).click();
  await expect(
    page.getByRole('dialog', { name: 'Cancel this Plan?' }),
  ).toBeVisible();
  await captureSheet(page, 'cancel');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: 'Edit Plan' }).click();
  await getButton(page, 'Remove end time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans/form-edit');
});

test('Plan Detail in the rarer states', async ({ openApp }) => {
  const [host, member, other] = await createPlanMembers([
    'Clara',
    'Noor',
    'Maya',
  ]);
  const page = await openApp(member);
  const silenceNotifications = { plans: false };
  await member.api.patch('/me/notification-preferences', silenceNotifications);

  const imminentPlan = await createPlan(host, {
    category: 'coffee',
    title: 'Coffee by the river',
    members: [member, other],
  });
  await movePlan(imminentPlan, 20);
  await other.api.post(`/plans/${imminentPlan.id}/confirm`);
  await capturePlan(page, imminentPlan, 'still-coming', [
    'dark',
    'de',
    'largeText',
  ]);

  const fullPlan = await createPlan(host, {
    category: 'outdoors',
    title: 'Coastal walk',
    capacity: 2,
    members: [other],
  });
  await member.api.post(`/plans/${fullPlan.id}/waitlist`);
  await capturePlan(page, fullPlan, 'waitlisted');

  const declinedPlan = await createPlan(host, {
    category: 'workout',
    title: 'Pilates in the park',
  });
  await member.api.post(`/plans/${declinedPlan.id}/join`);
  await host.api.post(
    `/plans/${declinedPlan.id}/requests/${member.id}/decline`,
  );
  await capturePlan(page, declinedPlan, 'declined');

  const removedPlan = await createPlan(host, { members: [member] });
  await host.api.delete(`/plans/${removedPlan.id}/members/${member.id}`);
  await capturePlan(page, removedPlan, 'removed');

  const startedPlan = await createPlan(host, { members: [other] });
  await movePlan(startedPlan, -1);
  await capturePlan(page, startedPlan, 'started');

  const pastPlan = await createPlan(host, { members: [member] });
  await movePlan(pastPlan, -48);
  await capturePlan(
    page,
    await createPlan(host, { copiedPlanId: pastPlan.id }),
    'invited',
  );

  const longestPlan = await createPlan(host, {
    category: 'travel',
    title:
      'A very long weekend of slow trains, tiled stations and small towns in the north',
    areaName:
      'União das Freguesias de Cedofeita, Santo Ildefonso, Sé, Miragaia e São Nicolau',
    members: [other],
  });
  await member.api.post('/blocks', { userId: other.id });
  await capturePlan(page, longestPlan, 'longest', ['small']);
  await getButton(page, 'Request to join').click();
  await captureSheet(page, 'block-warning', ['small', 'largeText']);
});

test('Plan Detail without a Plan', async ({ openApp }) => {
  const missingPlan = { id: crypto.randomUUID() };
  const [member] = await createPlanMembers(['Noor']);
  const page = await openApp(member, toDetailRoute(missingPlan));
  await expect(getVisibleText(page, "This Plan isn't available")).toBeVisible();
  await captureScreen(page, 'plans/detail-unavailable');

  const loadingPlan = { id: crypto.randomUUID() };
  await captureRequestStates(
    page,
    'plans/detail',
    `/plans/${loadingPlan.id}`,
    () => navigateTo(page, 'PlanDetail', { planId: loadingPlan.id }),
  );
});

test('the explanation for a member in review', async ({ openApp }) => {
  const member = await getDemoMember('Samira');
  const page = await openApp(
    member,
    toDetailRoute(await findDemoPlan(member, 'Pancakes and new faces')),
  );
  await getButton(page, 'Request to join').click();
  await captureSheet(page, 'unverified');
});
