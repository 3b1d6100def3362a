import path from 'node:path';

import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  getDemoMember,
  MAIN_VARIANTS,
  navigateTo,
  setLanguage,
  setOffline,
  stallRequests,
  test,
} from '../support';
import {
  createNeighbours,
  dragCard,
  getCard,
  likeMember,
  pressSwipeButton,
  setUsedQuota,
} from '../support/discover';
import { SCREENSHOT_DIRECTORY } from '../support/environment';

const variants = MAIN_VARIANTS;
const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const setPurchaseOutcome = (page, outcome) =>
  page.evaluate(
    value => window.posyDevice.billing.setPurchaseOutcome(value),
    outcome,
  );

test('discover: stack, filters and full profile', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'));
  await expect(getButton(page, 'Next photo')).toBeVisible();
  await captureScreen(page, 'discover/stack', { variants });

  await getButton(page, 'Filters').click();
  await captureScreen(page, 'discover/filters-free', { variants });
  await getButton(page, 'Show people').click();

  await getButton(page, 'Open full profile').click();
  await expect(getButton(page, 'More options')).toBeVisible();
  await captureScreen(page, 'discover/profile', { variants });
  await getButton(page, 'More options').click();
  await captureScreen(page, 'discover/profile-menu');
});

test('discover: a card in mid-drag', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'), {
    beforeLoad: newPage =>
      newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  await expect(getButton(page, 'Next photo')).toBeVisible();
  for (const [name, widthRatio] of [
    ['like', 0.28],
    ['pass', -0.28],
  ]) {
    await dragCard(page, widthRatio);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `discover/dragging-${name}.png`),
    });
    // Back to the centre, so that the demo member makes no swipe.
    await page.mouse.move(195, 300, { steps: 12 });
    await page.mouse.up();
  }
});

test('discover: premium filters and Liked You', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Priya'));
  await getButton(page, 'Filters').click();
  await captureScreen(page, 'discover/filters-premium');
  await page.getByRole('button', { name: /^Vibe/ }).click();
  await page.getByRole('checkbox', { name: 'Chill' }).click();
  await captureScreen(page, 'discover/filters-vibe', { variants: ['dark'] });
  await page.getByRole('button', { name: /^Interests/ }).click();
  await captureScreen(page, 'discover/filters-interests');
  await getButton(page, 'Show people').click();
  await captureScreen(page, 'discover/stack-filtered');

  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(getButton(page, 'Like Elena back')).toBeVisible();
  await captureScreen(page, 'likes/premium', { variants });
  await navigateTo(page, 'Paywall');
  await captureScreen(page, 'subscription/active', { variants: ['dark'] });
});

test('discover: match and relationships', async ({ openApp }) => {
  const [ana, bea, cleo] = await createNeighbours(
    { lat: 41.15, lng: -8.61 },
    ['Ana', 'Bea', 'Cleo'],
    { cityName: 'Porto' },
  );
  await likeMember(bea, ana);
  const page = await openApp(ana);
  await pressSwipeButton(page, 'Bea', 'Like');
  await expect(getButton(page, 'Say hi')).toBeVisible();
  await captureScreen(page, 'discover/match', { variants });
  await getButton(page, 'Keep swiping').click();
  await pressSwipeButton(page, 'Cleo', 'Like');
  await getButton(page, 'Search within 50 km').click();
  await getButton(page, 'Search within 100 km').click();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen(page, 'discover/empty-widest');

  for (const [name, userId] of [
    ['matched', bea.id],
    ['liked', cleo.id],
    ['unavailable', crypto.randomUUID()],
  ]) {
    await navigateTo(page, 'MemberProfile', { userId });
    await captureScreen(page, `discover/profile-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('discover: longest content', async ({ openApp }) => {
  const longName = 'Maria Wolfeschlegelsteinhausen Bergerdor';
  const [ana, maria] = await createNeighbours(
    { lat: 53.32, lng: -3.83 },
    ['Ana', longName],
    { cityName: 'Llanfairpwllgwyngyllgogerychwyrndrobwll', isPremium: true },
  );
  await likeMember(maria, ana);
  const page = await openApp(ana);
  await expect(getCard(page, longName)).toBeVisible();
  await captureScreen(page, 'discover/stack-longest', { variants: ['small'] });
  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(getButton(page, `Like ${longName} back`)).toBeVisible();
  await captureScreen(page, 'likes/longest');
  await getButton(page, `Like ${longName} back`).click();
  await expect(getButton(page, 'Say hi')).toBeVisible();
  await captureScreen(page, 'discover/match-longest');
});

test('discover: ad and offline', async ({ openApp }) => {
  const page = await openApp(
    await createMember({
      interests: ['tea', 'diy', 'history'],
      isPaused: true,
    }),
  );
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'discover/paused');
  await getButton(page, 'Resume').click();
  for (let remaining = 49; remaining >= 40; remaining--) {
    await getButton(page, 'Pass').click();
    await expect(
      page.getByText(`${remaining} swipes left today`),
    ).toBeVisible();
  }
  await captureScreen(page, 'discover/ad', {
    variants: ['dark', 'small', 'largeText'],
  });
  await getButton(page, 'Pass').click();
  await setOffline(page, true);
  await captureScreen(page, 'discover/offline');
  await page.getByRole('tab', { name: 'Likes' }).click();
  await captureScreen(page, 'likes/offline');
});

test('discover: empty stack with nearby Plans', async ({ openApp }) => {
  const page = await openApp(
    await createMember({
      lat: 38.6,
      lng: -9.1,
      interests: ['tea', 'diy', 'history'],
    }),
  );
  await getButton(page, 'Filters').click();
  const slider = await page
    .getByRole('slider', { name: 'Distance' })
    .boundingBox();
  await page.mouse.click(55, slider.y + slider.height + 22);
  await getButton(page, 'Show people').click();
  await expect(getButton(page, 'Search within 25 km')).toBeVisible();
  await captureScreen(page, 'discover/empty', { variants });
  await page.getByRole('tab', { name: 'Likes' }).click();
  await captureScreen(page, 'likes/empty');
});

test('discover: in review, and without a location', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Samira'));
  await expect(getButton(page, 'Next photo')).toBeVisible();
  await captureScreen(page, 'discover/in-review', { variants: ['small'] });
  await captureScreen(
    await openApp(await createMember({ lat: null, lng: null, cityName: '' })),
    'discover/no-location',
  );
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`discover: ${state}`, async ({ openApp }) => {
    const page = await openApp(await getDemoMember('Amara'), {
      beforeLoad: newPage =>
        Promise.all(
          ['/discover', '/likes', '/subscription'].map(apiPath =>
            interceptRequests(newPage, apiPath),
          ),
        ),
    });
    await captureScreen(page, `discover/${state}`);
    await page.getByRole('tab', { name: 'Likes' }).click();
    await captureScreen(page, `likes/${state}`);
    await navigateTo(page, 'Paywall');
    await captureScreen(page, `subscription/${state}`);
  });
}

test('subscription: Liked You and the offer', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'));
  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(getButton(page, 'See who liked you')).toBeVisible();
  await captureScreen(page, 'likes/free', { variants });
  await getButton(page, 'See who liked you').click();
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await captureScreen(page, 'subscription/offer', { variants });
  await setLanguage(page, 'de');
  await captureScreen(page, 'subscription/offer-german', {
    variants: ['small'],
  });
  await setLanguage(page, 'en');
  await page.setViewportSize({ width: 360, height: 640 });
  await captureScreen(page, 'subscription/offer-short');
  await page.setViewportSize({ width: 390, height: 844 });

  await getButton(page, 'Restore').click();
  await captureScreen(page, 'subscription/nothing-to-restore');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  for (const outcome of ['cancelled', 'refused', 'pending']) {
    await setPurchaseOutcome(page, outcome);
    await getButton(page, 'Subscribe').click();
    await captureScreen(page, `subscription/purchase-${outcome}`);
  }
  await getButton(page, 'Close').click();
  await page.evaluate(() => window.posyDevice.billing.setAvailable(false));
  await getButton(page, 'See who liked you').click();
  await expect(getButton(page, 'Continue for free')).toBeVisible();
  await captureScreen(page, 'subscription/unavailable');
});

test('subscription: swipe limit, failed receipt upload and restore', async ({
  openApp,
}) => {
  const [ana] = await createNeighbours(
    { lat: 40.42, lng: -3.7 },
    ['Ana', 'Bea', 'Cleo'],
    { cityName: 'Madrid' },
  );
  await setUsedQuota(ana, 50);
  const page = await openApp(ana);
  await pressSwipeButton(page, 'Bea', 'Like');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await captureScreen(page, 'subscription/swipe-limit', {
    variants: ['small'],
  });

  const restoreRequests = await failRequests(page, '/subscription/receipts');
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen(page, 'subscription/receipt-pending');
  await restoreRequests();
  await expect(getCard(page, 'Cleo')).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'subscription/welcome');

  await navigateTo(page, 'Paywall');
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await captureScreen(page, 'subscription/restored');
});
