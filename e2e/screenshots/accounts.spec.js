import { randomUUID } from 'node:crypto';

import { format, subYears } from 'date-fns';

import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  getDemoMember,
  MAIN_VARIANTS,
  pickDateTime,
  setKeyboardOpen,
  setOffline,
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
const SMALL_AND_DARK = { variants: ['small', 'dark'] };

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await captureScreen(page, 'auth/welcome', ALL);
  await getButton(page, 'Next slide').click();
  await expectHeading(page, 'Never go alone again.');
  await captureScreen(page, 'auth/welcome-plans');

  await getButton(page, 'Continue with email').click();
  await captureScreen(page, 'auth/email', KEYBOARD);
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'auth/email-invalid');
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
  await failRequests(page, '/auth/email/verify');
  await codeInput.fill('407001');
  await captureScreen(page, 'auth/code-error');
  await stallRequests(page, '/auth/email/verify');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'auth/code-loading');
});

test('onboarding: name to photos', async ({ openApp }) => {
  const page = await openApp(await createMember({ state: 'onboarding' }));
  await page.getByRole('textbox', { name: 'First name' }).fill('Maya');
  await captureScreen(page, 'onboarding/name', KEYBOARD);
  const restoreSaving = await failRequests(page, '/me');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/name-error');
  await restoreSaving();
  await getButton(page, 'Try again').click();

  await getButton(page, 'Birth date').click();
  await captureScreen(page, 'onboarding/birth-date-picker');
  await pickDateTime(page, format(subYears(new Date(), 17), 'yyyy-MM-dd'));
  await captureScreen(page, 'onboarding/birth-date-under-age');
  await getButton(page, 'Birth date').click();
  await pickDateTime(page, '1995-05-04');
  await captureScreen(page, 'onboarding/birth-date');
  await getButton(page, 'Continue').click();

  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
  await captureScreen(page, 'onboarding/gender');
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
  await getButton(page, 'Continue · 4 picked').click();
  await page.getByRole('radio', { name: 'Adventurous' }).click();
  await captureScreen(page, 'onboarding/vibe', ALL);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/bio', KEYBOARD);
  await getButton(page, 'Skip for now').click();
  await captureScreen(page, 'onboarding/guidelines');
  await getButton(page, 'I agree').click();

  await captureScreen(page, 'onboarding/location', SMALL_AND_DARK);
  await setPermission(page, 'location', 'denied');
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'onboarding/location-denied');
  await page.getByLabel('Search for a city').fill('sao');
  await captureScreen(page, 'onboarding/location-search', KEYBOARD);
  await page.getByRole('button', { name: 'São Paulo' }).click();

  await expectHeading(page, 'Last step: get verified');
  await captureScreen(page, 'verification/form', ALL);
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Take a selfie').click();
  await captureScreen(page, 'verification/camera-denied');
  await setPermission(page, 'camera', 'granted');
  await addVerificationDocuments(page);
  const restoreUploads = await failRequests(page, '/media');
  await getButton(page, 'Submit for review').click();
  await captureScreen(page, 'verification/form-error');
  await restoreUploads();
  await getButton(page, 'Try again').click();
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
  await captureScreen(page, 'verification/rejected', SMALL_AND_DARK);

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

test('profile', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/profile', ALL);

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile/edit', ALL);
  await getButton(page, 'Photo 3').click();
  await captureScreen(page, 'profile/edit-photo-menu');
  await getButton(page, 'Cancel').click();
  await setKeyboardOpen(page, true);
  await page.getByRole('textbox', { name: 'About you' }).click();
  await captureScreen(page, 'profile/edit-bio.keyboard');
  await setKeyboardOpen(page, false);
  await getButton(page, 'Change interests').click();
  await captureScreen(page, 'profile/edit-interests');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'profile/edit-vibe');
  await getButton(page, 'How others see you').click();
  await captureScreen(page, 'profile/preview', ALL);
});

test('profile in review, paused and offline', async ({ openApp }) => {
  const page = await openApp(
    await createMember({ state: 'pending_review', isPaused: true }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/in-review-paused');
  await setOffline(page, true);
  await captureScreen(page, 'profile/offline');
  await page.getByRole('button', { name: 'Location' }).click();
  await captureScreen(page, 'profile/location');
  await page.getByLabel('Search for a city').fill('Atlantis');
  await captureScreen(page, 'profile/location-empty');
});
