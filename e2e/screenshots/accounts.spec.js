import { randomUUID } from 'node:crypto';

import { format, subYears } from 'date-fns';

import {
  captureRequestStates,
  captureScreen,
  createMember,
  expect,
  failRequests,
  MAIN_VARIANTS,
  pickDateTime,
  setPermission,
  stallRequests,
  test,
} from '../support';
import {
  addPhotos,
  addVerificationDocuments,
  createMemberWithoutPhotos,
  expectHeading,
  getButton,
  requestEmailCode,
} from '../support/accounts';
import {
  approveVerification,
  openConsole,
  rejectVerification,
} from '../support/console';

const ALL = { variants: MAIN_VARIANTS };
const KEYBOARD = { variants: ['keyboard'] };
const TRANSLATED = { variants: ['small', 'de', 'ar'] };

function captureButtonStates(page, name, requestPath, buttonName) {
  return captureRequestStates(page, name, requestPath, () =>
    getButton(page, buttonName).click(),
  );
}

function captureStepStates(page, stepName, buttonName = 'Continue') {
  return captureButtonStates(page, `onboarding/${stepName}`, '/me', buttonName);
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await captureScreen(page, 'auth/welcome', ALL);
  await getButton(page, 'Next slide').click();
  await expectHeading(page, 'Never go alone again.');
  await captureScreen(page, 'auth/welcome-plans');

  await getButton(page, 'Next slide').click();
  await expectHeading(page, 'Real women, really checked.');
  await captureScreen(page, 'auth/welcome-safety', TRANSLATED);

  await getButton(page, 'Continue with email').click();
  await captureScreen(page, 'auth/email', KEYBOARD);
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'auth/email-invalid', TRANSLATED);
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await captureButtonStates(
    page,
    'auth/email',
    '/auth/email/code',
    'Send code',
  );
  await getButton(page, 'Back').click();

  await requestEmailCode(page, `maya.${randomUUID().slice(0, 4)}@example.com`);
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await codeInput.fill('407');
  await captureScreen(page, 'auth/code', {
    variants: [...MAIN_VARIANTS, 'keyboard'],
  });
  await codeInput.fill('407000');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await captureScreen(page, 'auth/code-invalid');
  await captureRequestStates(page, 'auth/code', '/auth/email/verify', () =>
    codeInput.fill('407001'),
  );
});

for (const provider of ['Apple', 'Google']) {
  test(`sign-in with ${provider}`, async ({ openApp }) => {
    const page = await openApp(null);
    const name = provider.toLowerCase();
    async function signIn() {
      await getButton(page, `Continue with ${provider}`).click();
      await page.getByLabel('Account email').fill(`${randomUUID()}@gmail.com`);
      await getButton(page, 'Continue').click();
    }

    await captureRequestStates(page, `auth/${name}`, `/auth/${name}`, signIn);

    await signIn();
    await expectHeading(page, "What's your first name?");
  });
}

test('onboarding: name to photos', async ({ openApp }) => {
  const page = await openApp(await createMember({ state: 'onboarding' }));
  await page.getByRole('textbox', { name: 'First name' }).fill('Maya');
  await captureScreen(page, 'onboarding/name', KEYBOARD);
  await captureStepStates(page, 'name');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Birth date').click();
  await captureScreen(page, 'onboarding/birth-date-picker');
  await pickDateTime(page, format(subYears(new Date(), 17), 'yyyy-MM-dd'));
  await captureScreen(page, 'onboarding/birth-date-under-age');
  await getButton(page, 'Birth date').click();
  await pickDateTime(page, '1995-05-04');
  await captureScreen(page, 'onboarding/birth-date', TRANSLATED);
  await captureStepStates(page, 'birth-date');
  await getButton(page, 'Continue').click();

  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
  await captureScreen(page, 'onboarding/gender', TRANSLATED);
  await captureStepStates(page, 'gender');
  await getButton(page, 'Continue').click();

  await expectHeading(page, 'Add your photos');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/photos-empty');
  await addPhotos(page, 2);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await failRequests(page, '/media');
  await addPhotos(page, 1);
  await getButton(page, 'Upload failed').click();
  await captureScreen(page, 'onboarding/photos-failed');
  await getButton(page, 'Cancel').click();
  await stallRequests(page, '/media');
  await addPhotos(page, 1);
  await captureScreen(page, 'onboarding/photos-uploading', ALL);
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'onboarding/photos-source');
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'onboarding/photos-camera-denied');
});

test('onboarding: interests to approval', async ({ browser, openApp }) => {
  const page = await openApp(await createMemberWithoutPhotos('Marisa'));
  await addPhotos(page, 2);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await getButton(page, 'Continue').click();

  for (const name of ['Coffee', 'Brunch', 'Hiking', 'Yoga']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'onboarding/interests', ALL);
  await captureStepStates(page, 'interests', 'Continue · 4 picked');
  await getButton(page, 'Continue · 4 picked').click();
  await page.getByRole('radio', { name: 'Adventurous' }).click();
  await captureScreen(page, 'onboarding/vibe', ALL);
  await captureStepStates(page, 'vibe');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/bio', KEYBOARD);
  const bioInput = page.getByRole('textbox', { name: 'About you' });
  await bioInput.fill('New in town and up for coffee. '.repeat(10));
  await captureScreen(page, 'onboarding/bio-too-long');
  await bioInput.fill('New in town and up for coffee.');
  await captureStepStates(page, 'bio');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'I agree')).toBeVisible();
  await captureScreen(page, 'onboarding/guidelines', TRANSLATED);
  await captureStepStates(page, 'guidelines', 'I agree');
  await getButton(page, 'I agree').click();

  await expect(getButton(page, 'Use my location')).toBeVisible();
  await captureScreen(page, 'onboarding/location', ALL);
  await captureButtonStates(
    page,
    'onboarding/location',
    '/me/location',
    'Use my location',
  );
  await setPermission(page, 'location', 'denied');
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'onboarding/location-denied');
  await page.getByLabel('Search for a city').fill('sao');
  await captureScreen(page, 'onboarding/location-search', {
    variants: ['keyboard', 'de', 'ar'],
  });
  await page.getByRole('button', { name: 'São Paulo' }).click();

  await expectHeading(page, 'Last step: get verified');
  await captureScreen(page, 'verification/form', ALL);
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Take a selfie').click();
  await captureScreen(page, 'verification/camera-denied');
  await setPermission(page, 'camera', 'granted');
  await addVerificationDocuments(page);
  await captureButtonStates(
    page,
    'verification/form',
    '/media',
    'Submit for review',
  );
  await getButton(page, 'Submit for review').click();
  await expectHeading(page, "You're in review");
  await captureScreen(page, 'verification/pending', ALL);

  await approveVerification(await openConsole(browser), 'Marisa');
  await expectHeading(page, "You're verified!");
  await captureScreen(page, 'verification/approved');
});

test('rejected verification', async ({ browser, openApp }) => {
  const member = await createMember({ state: 'rejected', firstName: 'Renata' });
  const page = await openApp(member);
  const consolePage = await openConsole(browser);
  await captureScreen(page, 'verification/rejected', ALL);

  const rejections = [
    { reason: 'The birth date does not match', name: 'retry-birth-date' },
    { reason: 'The profile photos are unsuitable', name: 'retry-photos' },
    { reason: 'The faces do not match', name: null },
  ];
  await getButton(page, 'Try again').click();
  for (const { reason, name } of rejections) {
    await addVerificationDocuments(page);
    await getButton(page, 'Submit for review').click();
    await expectHeading(page, "You're in review");
    await rejectVerification(consolePage, 'Renata', reason);
    if (name) {
      await getButton(page, 'Try again').click();
      await captureScreen(page, `verification/${name}`);
    }
  }
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await expect(page.getByText(/the same person/)).toBeVisible();
  await captureScreen(page, 'verification/rejected-finally');
});
