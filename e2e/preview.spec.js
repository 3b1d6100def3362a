import { anonymousApi, API_URL, expect, test } from './support';
import { PREVIEW_URL } from './support/environment';

const APP_LAUNCH = { timeout: 60_000 };

test.use({ viewport: { width: 1100, height: 920 } });

test.beforeEach(({ page }) =>
  page.goto(`${PREVIEW_URL}/preview.html?apiUrl=${API_URL}`),
);

test('a test login opens the app as that member', async ({ page }) => {
  const phone = page.frameLocator('iframe');

  await page.getByRole('button', { name: /^Amara/ }).click();

  await phone.getByRole('tab', { name: 'Profile' }).click(APP_LAUNCH);
  await expect(phone.getByRole('heading', { name: /^Amara/ })).toBeVisible();
});

test('the inbox shows a sign-in email', async ({ page }) => {
  await anonymousApi.post('/auth/email/code', { email: 'inbox@example.com' });

  await expect(
    page.getByRole('article').filter({ hasText: 'inbox@example.com' }).first(),
  ).toContainText(/\d{6}/);
});
