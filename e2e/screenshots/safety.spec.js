import {
  captureScreen,
  createMatch,
  createMember,
  expect,
  failRequests,
  getDemoMember,
  MAIN_VARIANTS,
  navigateTo,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { getButton } from '../support/accounts';
import { openConsole, sanctionMember } from '../support/console';
import { createSharedPlan } from '../support/safety';

// Far from the demo members, whose screenshots these members must not enter.
const LOCATION = { lat: 64.15, lng: -21.94 };

test('report and block', async ({ openApp }) => {
  const member = await createMember(LOCATION);
  const target = await createMember({
    ...LOCATION,
    firstName: 'Carla',
    portraitNumber: 12,
  });
  await createSharedPlan({
    host: await createMember(LOCATION),
    guests: [member, target],
  });
  const page = await openApp(member, {
    route: 'MemberProfile',
    params: { userId: target.id },
  });

  await getButton(page, 'More options').click();
  await captureScreen(page, 'safety/menu');
  await getButton(page, 'Block Carla').click();
  await captureScreen(page, 'safety/block', { variants: MAIN_VARIANTS });
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'More options').click();
  await getButton(page, 'Report Carla').click();
  await captureScreen(page, 'safety/report-reason', {
    variants: MAIN_VARIANTS,
  });
  await getButton(page, 'Safety concern').click();
  await page.getByRole('textbox').fill('She keeps asking for my home address.');
  await captureScreen(page, 'safety/report-note', { variants: ['keyboard'] });

  const restoreRequests = await failRequests(page, '/reports');
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'safety/report-error');
  await restoreRequests();

  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  await captureScreen(page, 'safety/report-sent');
  await getButton(page, 'Block Carla too').click();
  await expect(page.getByText('still share a Plan')).toBeVisible();
  await captureScreen(page, 'safety/shared-plan');
});

test('blocked members', async ({ openApp }) => {
  const member = await createMember(LOCATION);
  const page = await openApp(member);
  const resumeRequests = await stallRequests(page, '/blocks');
  await navigateTo(page, 'BlockedMembers');
  await captureScreen(page, 'safety/blocked-loading');
  await getButton(page, 'Back').click();
  await resumeRequests();

  await setOffline(page, true);
  await navigateTo(page, 'BlockedMembers');
  await expect(
    page.getByRole('heading', { name: "You're offline" }),
  ).toBeVisible();
  await captureScreen(page, 'safety/blocked-offline');

  await setOffline(page, false);
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'safety/blocked-empty');
  await getButton(page, 'Back').click();

  const names = ['Carla', 'Maria Aparecida da Conceição Albuquerque'];
  for (const [index, firstName] of names.entries()) {
    const target = await createMember({
      ...LOCATION,
      firstName,
      portraitNumber: 12 + index,
    });
    await member.api.post('/blocks', { userId: target.id });
  }
  await navigateTo(page, 'BlockedMembers');
  await expect(page.getByText(/^Blocked on/).first()).toBeVisible();
  await captureScreen(page, 'safety/blocked', {
    variants: MAIN_VARIANTS,
  });
  await getButton(page, 'Unblock Carla').click();
  await captureScreen(page, 'safety/unblock');
});

test('past matches', async ({ openApp }) => {
  const member = await createMember(LOCATION);
  const page = await openApp(member, { route: 'FormerMatches' });
  await expect(page.getByText('No past matches')).toBeVisible();
  await captureScreen(page, 'safety/past-matches-empty');
  await getButton(page, 'Back').click();

  const friend = await createMember({ ...LOCATION, firstName: 'Carla' });
  await createMatch(member, friend);
  await friend.api.delete(`/matches/${member.id}`);
  await navigateTo(page, 'FormerMatches');
  await expect(page.getByText(/^Ended on/)).toBeVisible();
  await captureScreen(page, 'safety/past-matches');
});

test('safety centre', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'), {
    route: 'SafetyCentre',
  });
  await captureScreen(page, 'safety/centre', { variants: MAIN_VARIANTS });
});

test('warning', async ({ browser, openApp }) => {
  const member = await createMember({ ...LOCATION, firstName: 'Wilma' });
  const page = await openApp(member);
  const consolePage = await openConsole(browser);
  await sanctionMember(consolePage, member, 'Warn');
  await consolePage.close();

  await expect(
    page.getByRole('button', { name: 'I understand' }),
  ).toBeVisible();
  await captureScreen(page, 'safety/warning', { variants: MAIN_VARIANTS });
});

test('suspension', async ({ browser, openApp }) => {
  const member = await createMember(LOCATION);
  const page = await openApp(member);
  const consolePage = await openConsole(browser);
  await sanctionMember(consolePage, member, 'Suspend');
  await consolePage.close();

  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'safety/suspended', { variants: MAIN_VARIANTS });

  await getButton(page, 'Send appeal').click();
  await captureScreen(page, 'safety/appeal-invalid', {
    variants: ['keyboard'],
  });

  await page
    .getByRole('textbox')
    .fill('It was a joke between friends, and I am sorry.');
  await getButton(page, 'Send appeal').click();
  await expect(page.getByText("We're reviewing your appeal")).toBeVisible();
  await captureScreen(page, 'safety/appeal-open');
});

test('ban', async ({ openApp }) => {
  const page = await openApp(
    await createMember({ ...LOCATION, state: 'banned' }),
  );
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'safety/banned');

  await getButton(page, 'Settings').click();
  await captureScreen(page, 'safety/banned-settings');
});
