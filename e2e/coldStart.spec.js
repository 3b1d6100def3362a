import { API_URL, expect, restartApp, test } from './support';
import { createNeighbours, getCard } from './support/discover';

const REMOTE_LOCATION = { lat: 70, lng: 100 };

test('a cold start shows the cached card before any response arrives', async ({
  openApp,
}) => {
  const [ana] = await createNeighbours(REMOTE_LOCATION, ['Ana', 'Bea']);
  const page = await openApp(ana);
  await expect(getCard(page, 'Bea')).toBeVisible();
  // A handler that never continues its request leaves it pending.
  await page.route(`${API_URL}/**`, () => {});

  await restartApp(page);

  // Well below the request timeout, after which an offline state could show the cache.
  await expect(getCard(page, 'Bea')).toBeVisible({ timeout: 10_000 });
});
