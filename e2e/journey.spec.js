import { randomUUID } from 'node:crypto';

import { addDays, format } from 'date-fns';

import {
  createMember,
  expect,
  pickDateTime,
  setPermission,
  test,
} from './support';
import {
  addPhotos,
  addVerificationDocuments,
  expectHeading,
  getButton,
  requestEmailCode,
} from './support/accounts';
import { getBubble, typeAndSend } from './support/chat';
import { approveVerification, openConsole } from './support/console';
import { pressSwipeButton } from './support/discover';
import { getVisibleText, SPOT_TEXT } from './support/plans';

// No other test has members here, so each Discover stack holds one card.
const OSLO = { lat: 59.91, lng: 10.75, cityName: 'Oslo' };
const NEW_MEMBER_NAME = 'Ingrid';
const HOST_NAME = 'Hedda';
const PLAN_TITLE = 'Waffles by the fjord';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function completeOnboarding(page) {
  await fillField(page, 'First name', NEW_MEMBER_NAME);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Birth date').click();
  await pickDateTime(page, '1994-05-04');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
  await getButton(page, 'Continue').click();
  await addPhotos(page, 2);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await getButton(page, 'Continue').click();
  for (const name of ['Coffee', 'Hiking', 'Books']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Continue · 3 picked').click();
  await page.getByRole('radio', { name: 'Cosy' }).click();
  await getButton(page, 'Continue').click();
  await expectHeading(page, 'Say a little about you');
  await page.getByRole('textbox').fill('New here, and fond of waffles.');
  await getButton(page, 'Continue').click();
  await getButton(page, 'I agree').click();
  await getButton(page, 'Use my location').click();
  await page.getByLabel('Search for a city').fill(OSLO.cityName);
  await page.getByRole('button', { name: OSLO.cityName }).click();
  await addVerificationDocuments(page);
  await getButton(page, 'Submit for review').click();
}

async function createPlanInForm(page) {
  const startDate = format(addDays(new Date(), 3), 'yyyy-MM-dd');
  await getButton(page, 'New Plan').click();
  await fillField(page, 'Title', PLAN_TITLE);
  await page.getByRole('radio', { name: 'Brunch' }).click();
  await getButton(page, 'Starts').click();
  await pickDateTime(page, `${startDate}T11:00`);
  await fillField(page, 'Area', 'Aker Brygge');
  await fillField(page, 'Exact spot', SPOT_TEXT);
  await getButton(page, 'Create Plan').click();
}

test('a new member signs in, is verified, matches, chats and joins a Plan', async ({
  browser,
  openApp,
}) => {
  test.slow();
  const page = await openApp(null, {
    beforeLoad: newPage => setPermission(newPage, 'location', 'denied'),
  });

  await test.step('she signs in and completes onboarding', async () => {
    const code = await requestEmailCode(page, `${randomUUID()}@example.com`);
    await fillField(page, '6-digit code', code);
    await completeOnboarding(page);
    await expectHeading(page, "You're in review");
  });

  const host = await createMember({ ...OSLO, firstName: HOST_NAME });

  await test.step('a moderator approves her', async () => {
    const consolePage = await openConsole(browser);
    await approveVerification(consolePage, NEW_MEMBER_NAME);
    await consolePage.close();
    await expectHeading(page, "You're verified!");
    await getButton(page, "Let's go").click();
  });

  const hostPage = await openApp(host);

  await test.step('the two like each other', async () => {
    await Promise.all([
      hostPage.waitForResponse(/\/swipes$/),
      pressSwipeButton(hostPage, NEW_MEMBER_NAME, 'Like'),
    ]);
    await pressSwipeButton(page, HOST_NAME, 'Like');
    await expectHeading(page, `You and ${HOST_NAME} clicked!`);
  });

  await test.step('they chat live', async () => {
    await getButton(page, 'Say hi').click();
    await typeAndSend(page, 'Hi there');
    await openTab(hostPage, 'Chats');
    await hostPage.getByRole('button', { name: /Hi there/ }).click();
    await typeAndSend(hostPage, 'Come for waffles');
    await expect(
      getBubble(page, `${HOST_NAME}: Come for waffles`),
    ).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(hostPage, 'Back').click();
  });

  await test.step('the host creates a Plan', async () => {
    await openTab(hostPage, 'Plans');
    await createPlanInForm(hostPage);
    await expectHeading(hostPage, PLAN_TITLE);
  });

  await test.step('she asks to join and does not see the spot', async () => {
    await openTab(page, 'Plans');
    await page.getByRole('button', { name: PLAN_TITLE }).click();
    await getButton(page, 'Request to join').click();
    await expect(getVisibleText(page, 'Pending')).toBeVisible();
    await expect(page.getByText(SPOT_TEXT)).toHaveCount(0);
  });

  await test.step('the approval opens the spot and the group chat', async () => {
    await getButton(hostPage, `Approve ${NEW_MEMBER_NAME}`).click();
    await expect(getVisibleText(page, SPOT_TEXT)).toBeVisible();
    await getButton(page, 'Chat').click();
    await getButton(hostPage, 'Chat').click();
    await typeAndSend(page, 'See you all there');
    await expect(
      getBubble(hostPage, `${NEW_MEMBER_NAME}: See you all there`),
    ).toBeVisible();
  });
});
