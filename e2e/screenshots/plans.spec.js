import {
  captureRequestStates,
  captureScreen,
  createMatch,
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
  movePlan,
} from '../support/plans';

const PLANS_TAB = { route: 'Tabs', params: { screen: 'Plans' } };
const REMOTE_LOCATION = { lat: 32.65, lng: -16.91 };

function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title} · .* · `) });
}

test('the Plans tab', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'), PLANS_TAB);
  await expect(getCard(page, 'Coffee before work')).toBeVisible();
  await captureScreen(page, 'plans/list', { variants: MAIN_VARIANTS });

  await getButton(page, 'Any day').click();
  await captureScreen(page, 'plans/date-filter');
  await page.getByRole('radio', { name: 'This weekend' }).click();
  await expect(getCard(page, 'Pancakes and new faces')).toBeVisible();
  await captureScreen(page, 'plans/list-weekend');
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'plans/list-no-match');
  await getButton(page, 'Clear filters').click();

  await getButton(page, 'Show map').click();
  await captureScreen(page, 'plans/map', {
    variants: ['small', 'dark', 'ar', 'largeText'],
  });
  await page.getByRole('tab', { name: 'Vibe groups' }).click();
  await expect(getCard(page, 'Slow readers club')).toBeVisible();
  await captureScreen(page, 'plans/vibe-groups');
  await setOffline(page, true);
  await captureScreen(page, 'plans/list-offline');
});

test('the Plans tab without content', async ({ openApp }) => {
  const [member] = await createPlanMembers(['Ana'], REMOTE_LOCATION);
  const page = await openApp(member, PLANS_TAB);
  await expect(page.getByText('No Plans nearby yet')).toBeVisible();
  await captureScreen(page, 'plans/list-empty', { variants: ['small'] });
  await captureRequestStates(page, 'plans/list', '/plans', () =>
    page.getByRole('tab', { name: 'Vibe groups' }).click(),
  );
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No Vibe groups nearby yet')).toBeVisible();
  await captureScreen(page, 'plans/vibe-groups-empty');

  await captureRequestStates(page, 'plans/mine', '/me/plans', () =>
    getButton(page, 'My Plans').click(),
  );
  await getButton(page, 'Try again').click();
  for (const tab of ['Hosting', 'Joined', 'Past']) {
    await page.getByRole('tab', { name: tab }).click();
    await captureScreen(page, `plans/mine-${tab.toLowerCase()}-empty`);
  }
});

test('"People you met" without content', async ({ openApp }) => {
  const [host] = await createPlanMembers(['Ana']);
  const plan = await createPlan(host);
  await movePlan(plan, -48);
  const page = await openApp(host);
  await captureRequestStates(
    page,
    'plans/people-met',
    `/plans/${plan.id}/people`,
    () => navigateTo(page, 'PeopleYouMet', { planId: plan.id }),
  );
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No one else this time')).toBeVisible();
  await captureScreen(page, 'plans/people-met-empty');
});

test('My Plans and what follows a Plan', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Clara'), {
    route: 'MyPlans',
  });
  await expect(getCard(page, 'Day trip to Évora')).toBeVisible();
  await captureScreen(page, 'plans/mine-hosting');

  const guestPage = await openApp(await getDemoMember('Amara'), {
    route: 'MyPlans',
  });
  await guestPage.getByRole('tab', { name: 'Joined' }).click();
  await expect(getCard(guestPage, 'Coffee before work')).toBeVisible();
  await captureScreen(guestPage, 'plans/mine-joined', {
    variants: MAIN_VARIANTS,
  });
  await guestPage.getByRole('tab', { name: 'Past' }).click();
  await expect(getCard(guestPage, 'Sunday brunch club')).toBeVisible();
  await captureScreen(guestPage, 'plans/mine-past', {
    variants: ['small', 'de'],
  });
  await getButton(guestPage, 'People you met').last().click();
  await expect(getButton(guestPage, 'Like Divya')).toBeVisible();
  await captureScreen(guestPage, 'plans/people-met', {
    variants: MAIN_VARIANTS,
  });
  await getButton(guestPage, 'Plan again').click();
  await expect(getButton(guestPage, 'Create Plan')).toBeVisible();
  await captureScreen(guestPage, 'plans/form-again');
});

test('the Plan form', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Clara'), {
    route: 'PlanForm',
  });
  await captureScreen(page, 'plans/form', {
    variants: [...MAIN_VARIANTS, 'keyboard'],
  });
  await getButton(page, 'Create Plan').click();
  await captureScreen(page, 'plans/form-errors');
  await page
    .getByRole('switch', { name: 'Auto-approve' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans/form-end', { variants: MAIN_VARIANTS });
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbour walk');
  await page.getByRole('textbox', { name: 'Area' }).fill('Alcântara');
  await page.getByRole('switch', { name: 'Auto-approve' }).click();
  await getButton(page, 'Create Plan').click();
  await expect(page.getByText('Choose when it starts.')).toBeInViewport();
  await captureScreen(page, 'plans/form-start-missing');
  await getButton(page, 'Starts').click();
  await captureScreen(page, 'plans/form-picker');
  await getButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Vibe Mode' }).click();
  await captureScreen(page, 'plans/form-vibe');
});

test('"Make a Plan together"', async ({ openApp }) => {
  const [host, friend] = await createPlanMembers(['Clara', 'Ines']);
  const { channelId } = (await createMatch(host, friend)).match;
  const page = await openApp(host, { route: 'Chat', params: { channelId } });
  await getButton(page, 'Make a Plan together').click();
  await captureScreen(page, 'plans/form-together');
  await getButton(page, 'Create Plan').click();
  await expect(getCard(page, 'Coffee and a catch-up')).toBeVisible();
  await captureScreen(page, 'plans/card-in-chat', { variants: ['small'] });
});
