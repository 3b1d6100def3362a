import {
  anonymousApi,
  API_URL,
  createMember,
  expect,
  getDeviceState,
  test,
} from './support';
import { expectHeading, getButton } from './support/accounts';
import { openConsole, openQueueItem } from './support/console';

// No other test has members here.
const LOCATION = { lat: 64.14, lng: -21.9 };
// The restricted screen asks for a decision every 10 seconds.
const REINSTATEMENT_TIMEOUT_MS = 30_000;

async function getDiscoverIds(member) {
  const { results } = await member.api.get('/discover');
  return results.map(profile => profile.id);
}

test('three reports hide a member, a ban locks her out, and her appeal reinstates her', async ({
  browser,
  openApp,
}) => {
  const target = await createMember({ ...LOCATION, firstName: 'Trine' });
  const [observer, reporter, ...otherReporters] = await Promise.all(
    Array.from({ length: 4 }, () => createMember(LOCATION)),
  );
  const targetPage = await openApp(target);
  const reporterPage = await openApp(reporter, {
    route: 'MemberProfile',
    params: { userId: target.id },
  });
  const consolePage = await openConsole(browser);

  await test.step('the third report hides her from Discover', async () => {
    for (const { api } of otherReporters) {
      await api.post('/reports', { targetUserId: target.id, reason: 'other' });
    }
    expect(await getDiscoverIds(observer)).toContain(target.id);
    await getButton(reporterPage, 'More options').click();
    await getButton(reporterPage, 'Report Trine').click();
    await getButton(reporterPage, 'Harassment').click();
    await reporterPage.getByLabel('Note').fill('<b>Rude</b> to me');
    await getButton(reporterPage, 'Send report').click();
    await expectHeading(reporterPage, 'Thank you for telling us');
    expect(await getDiscoverIds(observer)).not.toContain(target.id);
  });

  await test.step('a moderator bans her from the keyboard', async () => {
    await openQueueItem(consolePage, 'Reports', 'Trine');
    await expect(consolePage.getByText('Auto-hidden')).toBeVisible();
    await expect(consolePage.getByText('<b>Rude</b> to me')).toBeVisible();
    for (const key of ['b', '1', 'Enter']) {
      await consolePage.keyboard.press(key);
    }
    await expect(consolePage.getByRole('status')).toHaveText(
      'Trine was banned.',
    );
  });

  await test.step('her open app is locked, and the reporter is told', async () => {
    await expectHeading(targetPage, 'Your account is banned');
    await expect(targetPage.getByText('Harassment')).toBeVisible();
    await expect
      .poll(async () => {
        const state = await getDeviceState(reporterPage);
        return state.displayedNotifications;
      })
      .toMatchObject([{ title: 'We reviewed your report' }]);
  });

  await test.step('her appeal is accepted', async () => {
    await targetPage.getByRole('textbox').fill('I have apologised.');
    await getButton(targetPage, 'Send appeal').click();
    await expect(
      targetPage.getByText("We're reviewing your appeal"),
    ).toBeVisible();
    await openQueueItem(consolePage, 'Appeals', 'Trine');
    await expect(consolePage.getByText('I have apologised.')).toBeVisible();
    await consolePage.getByRole('button', { name: 'Reinstate' }).click();
    await expect(
      targetPage.getByRole('heading', { name: 'Discover' }),
    ).toBeVisible({ timeout: REINSTATEMENT_TIMEOUT_MS });
    expect(await getDiscoverIds(observer)).toContain(target.id);
  });

  await consolePage.close();
});

test('the web page deletes an account and signs the open app out', async ({
  browser,
  openApp,
}) => {
  const member = await createMember();
  const { email } = member.user;
  const appPage = await openApp(member);
  await expectHeading(appPage, 'Discover');
  const webPage = await browser.newPage();

  await webPage.goto(`${API_URL}/delete-account`);
  await webPage.getByLabel('Email').fill(email);
  await getButton(webPage, 'Send me a code').click();
  await expectHeading(webPage, 'Check your email');
  const [message] = await anonymousApi.get(`/dev/inbox?email=${email}`);
  await webPage.getByLabel('6-digit code').fill(message.body.match(/\d{6}/)[0]);
  await getButton(webPage, 'Delete my account').click();

  await expectHeading(webPage, 'Your account is deleted');
  await expect(getButton(appPage, 'Continue with email')).toBeVisible();
  await webPage.close();
});
