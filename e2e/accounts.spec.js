import { randomUUID } from 'node:crypto';

import { format, subYears } from 'date-fns';

import {
  createMember,
  expect,
  pickDateTime,
  restartApp,
  setPermission,
  test,
} from './support';
import {
  addPhotos,
  addVerificationDocuments,
  createMemberWithoutPhotos,
  expectHeading,
  getButton,
  requestEmailCode,
} from './support/accounts';
import {
  approveVerification,
  openConsole,
  rejectVerification,
} from './support/console';

function createUniqueName() {
  return `Ana${randomUUID().slice(0, 8)}`;
}

test('acceptance 1: a new member who is 17 is blocked with "You must be 18+"', async ({
  openApp,
}) => {
  const page = await openApp(null);
  const code = await requestEmailCode(page, `${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'First name' }).fill('Ana');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Birth date').click();
  await pickDateTime(page, format(subYears(new Date(), 17), 'yyyy-MM-dd'));
  await getButton(page, 'Continue').click();

  await expect(page.getByText('You must be 18+')).toBeVisible();
  await expectHeading(page, "When's your birthday?");
});

test('a member signs in after a wrong code and stays signed in after a restart', async ({
  openApp,
}) => {
  const { user } = await createMember();
  const page = await openApp(null);
  const code = await requestEmailCode(page, user.email);
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await codeInput.fill(code);
  await expectHeading(page, 'Discover');

  await restartApp(page);
  await expectHeading(page, 'Discover');
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in to the account of the same address`, async ({
    openApp,
  }) => {
    const { user } = await createMember({ firstName: 'Ana' });
    const page = await openApp(null);

    await getButton(page, `Continue with ${provider}`).click();
    await page.getByRole('textbox', { name: 'Account email' }).fill(user.email);
    await getButton(page, 'Continue').click();

    await page.getByRole('tab', { name: 'Profile' }).click();
    await expectHeading(page, 'Ana, 30');
  });
}

test('onboarding resumes after a restart and ends with a live approval', async ({
  browser,
  openApp,
}) => {
  const firstName = createUniqueName();
  const member = await createMemberWithoutPhotos(firstName);
  const page = await openApp(member, {
    beforeLoad: page => setPermission(page, 'location', 'denied'),
  });

  await addPhotos(page, 2);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await page.getByRole('checkbox', { name: 'Yoga' }).click();

  await restartApp(page);
  await page.getByRole('checkbox', { name: 'Wine' }).click();
  await getButton(page, 'Continue · 3 picked').click();
  await page.getByRole('radio', { name: 'Cosy' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip for now').click();
  await getButton(page, 'I agree').click();
  await getButton(page, 'Use my location').click();
  await page.getByLabel('Search for a city').fill('lodz');
  await page.getByRole('button', { name: 'Łódź' }).click();
  await addVerificationDocuments(page);
  await getButton(page, 'Submit for review').click();
  await expectHeading(page, "You're in review");

  const consolePage = await openConsole(browser);
  await approveVerification(consolePage, firstName);
  await consolePage.close();

  await expectHeading(page, "You're verified!");
  await getButton(page, "Let's go").click();
  await expectHeading(page, 'Discover');
  expect(await member.api.get('/me')).toMatchObject({
    interests: ['coffee', 'wine', 'yoga'],
    vibe: 'cosy',
    cityName: 'Łódź',
  });
});

test('a rejection reaches the open app, and she submits again', async ({
  browser,
  openApp,
}) => {
  const firstName = createUniqueName();
  const page = await openApp(
    await createMember({ firstName, state: 'pending_review' }),
  );

  const consolePage = await openConsole(browser);
  await rejectVerification(consolePage, firstName, 'The ID is unreadable');
  await consolePage.close();

  await expect(page.getByText("We couldn't read your ID.")).toBeVisible();
  await getButton(page, 'Try again').click();
  await addVerificationDocuments(page);
  await getButton(page, 'Submit for review').click();
  await expectHeading(page, "You're in review");
});

test('holding and dragging a photo reorders the profile', async ({
  openApp,
}) => {
  const member = await createMember();
  const [first, second, third] = member.user.photos.map(({ id }) => id);
  const page = await openApp(member, { route: 'EditProfile' });
  const source = getButton(page, 'Photo 3');
  const sourceBox = await source.boundingBox();
  const target = await getButton(page, 'Photo 1').boundingBox();

  await source.hover();
  await page.mouse.down();
  // The photo grows once the long press has lifted it.
  await expect
    .poll(async () => (await source.boundingBox()).width)
    .toBeGreaterThan(sourceBox.width + 1);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 5 },
  );
  await page.mouse.up();

  await expect
    .poll(async () => (await member.api.get('/me')).photos.map(({ id }) => id))
    .toEqual([third, first, second]);
});
