import { API_URL, captureScreen, expect, navigateTo, test } from '../support';
import { PREVIEW_URL } from '../support/environment';

test('recovery screen', async ({ openApp }) => {
  const page = await openApp(null, { allowConsoleErrors: true });

  // Document throws while rendering without its `name` parameter.
  await navigateTo(page, 'Document');

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'app/recovery', { variants: ['dark'] });
});

test('preview page', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 920 });
  await page.goto(`${PREVIEW_URL}/preview.html?apiUrl=${API_URL}`);
  await page.getByRole('button', { name: /^Amara/ }).click();

  await page
    .frameLocator('iframe')
    .getByRole('button', { name: 'Like', exact: true })
    .waitFor();
  await captureScreen(page, 'app/preview');
});
