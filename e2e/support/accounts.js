import { expect } from '@playwright/test';

import { anonymousApi, createMember } from './api';
import { choosePhotos } from './device';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Requests a code from the Welcome screen and returns it from the inbox. */
export async function requestEmailCode(page, email) {
  await getButton(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await expectHeading(page, 'Check your email');
  const query = new URLSearchParams({ email });
  const [message] = await anonymousApi.get(`/dev/inbox?${query}`);
  return message.subject.match(/\d{6}/)[0];
}

/** Creates a member whose onboarding resumes at the photos. */
export function createMemberWithoutPhotos(firstName) {
  return createMember({
    state: 'onboarding',
    firstName,
    birthDate: '1995-05-04',
    isWomanConfirmed: true,
  });
}

export async function addPhotos(page, photoCount) {
  await getButton(page, 'Add a photo').click();
  await choosePhotos(
    page,
    () => getButton(page, 'Choose from library').click(),
    photoCount,
  );
}

export async function addVerificationDocuments(page) {
  await choosePhotos(page, () => getButton(page, 'Take a selfie').click());
  await choosePhotos(page, () => getButton(page, 'Photograph your ID').click());
  await expect(getButton(page, 'Retake ID photo')).toBeVisible();
}
