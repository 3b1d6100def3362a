import { expect } from '@playwright/test';

import { API_URL } from './environment';

export const CONSOLE_VIEWPORT = { width: 1366, height: 860 };

/** Signs in through the console's form as a new moderator. */
export async function signInToConsole(page, serverUrl = API_URL) {
  const response = await page.request.post(`${serverUrl}/dev/moderators`);
  const { email, password, code } = await response.json();
  await page.goto(`${serverUrl}/console/`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
}

/** Returns a desktop page, in its own browser context, signed in as a new moderator. */
export async function openConsole(browser) {
  const page = await browser.newPage({ viewport: CONSOLE_VIEWPORT });
  await signInToConsole(page);
  return page;
}

/** Opens the item of the member named `firstName`, which must be unique in the queue. */
export async function openQueueItem(page, queueTitle, firstName) {
  await page
    .getByRole('navigation', { name: 'Console' })
    .getByRole('link', { name: queueTitle })
    .click();
  await page.getByRole('link', { name: `${firstName},` }).click();
  await expect(page.getByRole('heading', { name: 'Decision' })).toBeVisible();
  // The shortcuts work once the page's script has run.
  await page.waitForLoadState();
}

export async function approveVerification(page, firstName) {
  await openQueueItem(page, 'Verifications', firstName);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('status')).toContainText('is verified');
}

/** `reason` is the label of a rejection reason, such as "The ID is unreadable". */
export async function rejectVerification(page, firstName, reason) {
  await openQueueItem(page, 'Verifications', firstName);
  await page.getByRole('button', { name: 'Reject' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel(reason).check();
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('status')).toContainText('was rejected');
}

/** `action` is "Warn", "Suspend" or "Ban". */
export async function sanctionMember(page, member, action) {
  await page.goto(`${API_URL}/console/members/${member.id}`);
  await page.getByRole('button', { name: action }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Harassment').check();
  await dialog.getByRole('button', { name: action }).click();
  await expect(page.getByRole('status')).toBeVisible();
}
