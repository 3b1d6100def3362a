import { createMatch, createMember, expect, restartApp, test } from './support';
import { getButton } from './support/accounts';
import { openConsole, sanctionMember } from './support/console';
import { getCard } from './support/discover';
import { createSharedPlan } from './support/safety';

const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

test('acceptance 9: after a block, neither sees the other in Discover, Chats or Plans', async ({
  openApp,
}) => {
  const location = { lat: 70.5, lng: 20 };
  const ana = await createMember({ ...location, firstName: 'Ana' });
  const bea = await createMember({ ...location, firstName: 'Bea' });
  const cleo = await createMember({ ...location, firstName: 'Cleo' });
  const { match } = await createMatch(ana, bea);
  await createSharedPlan({
    host: ana,
    guests: [bea],
    title: 'Picnic with Ana',
  });
  await createSharedPlan({ host: bea, guests: [], title: 'Walk with Bea' });
  await createSharedPlan({ host: cleo, guests: [], title: 'Coffee with Cleo' });
  const beaPage = await openApp(bea);
  await openTab(beaPage, 'Chats');
  await expect(getVisibleText(beaPage, 'Picnic with Ana')).toBeVisible();
  const anaPage = await openApp(ana, {
    route: 'Chat',
    params: { channelId: match.channelId },
  });

  await getButton(anaPage, 'Chat options').click();
  await getButton(anaPage, 'Block Bea').click();
  await getButton(anaPage, 'Block').click();

  await expect(anaPage.getByText('Bea is blocked.')).toBeVisible();
  await expect(getVisibleText(beaPage, /\bAna\b/)).toHaveCount(0);
  await restartApp(anaPage);
  for (const [page, ownPlanTitle, otherName] of [
    [anaPage, 'Picnic with Ana', /\bBea\b/],
    [beaPage, 'Walk with Bea', /\bAna\b/],
  ]) {
    await openTab(page, 'Discover');
    await expect(getCard(page, 'Cleo')).toBeVisible();
    await expect(page.getByRole('button', { name: otherName })).toHaveCount(0);
    await openTab(page, 'Chats');
    await expect(
      page.getByRole('button', { name: ownPlanTitle }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: otherName })).toHaveCount(0);
    await openTab(page, 'Plans');
    await expect(
      page.getByRole('button', { name: 'Coffee with Cleo' }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: otherName })).toHaveCount(0);
  }
});

test("a member who reports and blocks can leave a third member's Plan that they share", async ({
  openApp,
}) => {
  const location = { lat: 70.5, lng: 30 };
  const member = await createMember(location);
  const target = await createMember({ ...location, firstName: 'Carla' });
  const plan = await createSharedPlan({
    host: await createMember(location),
    guests: [member, target],
  });
  const page = await openApp(member, {
    route: 'MemberProfile',
    params: { userId: target.id },
  });

  await getButton(page, 'More options').click();
  await getButton(page, 'Report Carla').click();
  await getButton(page, 'Harassment').click();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Block Carla too').click();
  await getButton(page, 'Leave Sunday picnic').click();

  await expect(page.getByText('You left')).toBeVisible();
  expect(await member.api.get(`/plans/${plan.id}`)).toMatchObject({
    myStatus: 'left',
  });
});

test('a warning reaches the open app and is acknowledged once', async ({
  browser,
  openApp,
}) => {
  const member = await createMember({ lat: 70.5, lng: 40 });
  const page = await openApp(member);
  const consolePage = await openConsole(browser);

  await sanctionMember(consolePage, member, 'Warn');
  await consolePage.close();
  await getButton(page, 'I understand').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await member.api.get('/me')).toMatchObject({ warning: null });
});
