import {
  createMember,
  expect,
  getDeviceState,
  restartApp,
  setOffline,
  test,
} from './support';
import {
  createNeighbours,
  dragCard,
  getCard,
  getSwipes,
  likeMember,
  pressSwipeButton,
  setUsedQuota,
} from './support/discover';

// Each test has a location of its own, so that its stack holds only its members.
let locationCount = 0;
function createLocation() {
  const { workerIndex } = test.info();
  return { lat: -60 + 2 * locationCount++, lng: -170 + 5 * workerIndex };
}

test('acceptance 3: a mutual like shows the Match modal to B and a push to A', async ({
  openApp,
}) => {
  const [ana, bea] = await createNeighbours(createLocation(), ['Ana', 'Bea']);
  const anaPage = await openApp(ana);
  await pressSwipeButton(anaPage, 'Bea', 'Like');
  await expect.poll(() => getSwipes(ana)).toHaveLength(1);
  const beaPage = await openApp(bea);
  await expect(getCard(beaPage, 'Ana')).toBeVisible();

  await dragCard(beaPage, 0.45);
  await beaPage.mouse.up();

  await expect(
    beaPage.getByRole('heading', { name: 'You and Ana clicked!' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await getDeviceState(anaPage)).displayedNotifications)
    .toMatchObject([{ title: 'You and Bea clicked!' }]);
  await beaPage.getByRole('button', { name: 'Say hi' }).click();
  await expect(
    beaPage.getByRole('textbox', { name: /message/i }),
  ).toBeVisible();
});

test('acceptance 4: a one-sided like opens no direct chat', async ({
  openApp,
}) => {
  const [ana, bea] = await createNeighbours(createLocation(), ['Ana', 'Bea']);
  await likeMember(ana, bea);

  const page = await openApp(ana, {
    route: 'MemberProfile',
    params: { userId: bea.id },
  });

  await expect(
    page.getByText('You liked Bea. If she likes you back, you can chat.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Message Bea' })).toHaveCount(
    0,
  );
  expect((await ana.api.get('/channels')).results).toEqual([]);
});

test('acceptance 5: the 51st swipe opens the Paywall and succeeds after a trial', async ({
  openApp,
}) => {
  const [ana, bea] = await createNeighbours(createLocation(), [
    'Ana',
    'Bea',
    'Cleo',
  ]);
  await setUsedQuota(ana, 50);
  const page = await openApp(ana);
  await expect(page.getByText('0 swipes left today')).toBeVisible();

  await pressSwipeButton(page, 'Bea', 'Like');
  await expect(
    page.getByRole('heading', { name: 'Posy Premium' }),
  ).toBeVisible();
  expect(await getSwipes(ana)).toEqual([]);
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(getCard(page, 'Cleo')).toBeVisible();
  await expect
    .poll(() => getSwipes(ana))
    .toEqual([{ toUserId: bea.id, action: 'like' }]);
});

test('acceptance 6: Liked You is blurred until she has Premium', async ({
  openApp,
}) => {
  const [ana, bea, cleo] = await createNeighbours(createLocation(), [
    'Ana',
    'Bea',
    'Cleo',
  ]);
  await likeMember(bea, ana);
  await likeMember(cleo, ana);
  const page = await openApp(ana);

  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(
    page.getByRole('button', { name: 'Blurred profile' }),
  ).toHaveCount(2);
  expect(await ana.api.get('/likes')).toEqual({ count: 2 });
  await page.getByRole('button', { name: 'See who liked you' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(
    page.getByRole('button', { name: 'Like Bea back' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Like Cleo back' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Blurred profile' }),
  ).toHaveCount(0);
});

test('acceptance 11: offline swipes survive a restart and replay in order', async ({
  openApp,
}) => {
  const [ana, bea, cleo, dina] = await createNeighbours(createLocation(), [
    'Ana',
    'Bea',
    'Cleo',
    'Dina',
    'Eva',
  ]);
  const page = await openApp(ana);
  await expect(getCard(page, 'Bea')).toBeVisible();
  await setOffline(page, true);

  await pressSwipeButton(page, 'Bea', 'Like');
  await pressSwipeButton(page, 'Cleo', 'Pass');
  await pressSwipeButton(page, 'Dina', 'Like');
  await expect(getCard(page, 'Eva')).toBeVisible();
  await restartApp(page);
  await expect(getCard(page, 'Eva')).toBeVisible();
  expect(await getSwipes(ana)).toEqual([]);
  await setOffline(page, false);

  await expect
    .poll(() => getSwipes(ana))
    .toEqual([
      { toUserId: bea.id, action: 'like' },
      { toUserId: cleo.id, action: 'pass' },
      { toUserId: dina.id, action: 'like' },
    ]);
});

test('a card dragged left is passed, and undo brings it back', async ({
  openApp,
}) => {
  const location = createLocation();
  const [bea] = await createNeighbours(location, ['Bea', 'Cleo']);
  const ana = await createMember(location);
  const page = await openApp(ana);
  await expect(getCard(page, 'Bea')).toBeVisible();

  await dragCard(page, -0.45);
  await page.mouse.up();
  await expect
    .poll(() => getSwipes(ana))
    .toEqual([{ toUserId: bea.id, action: 'pass' }]);
  await page.getByRole('button', { name: 'Undo last pass' }).click();

  await expect(getCard(page, 'Bea')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getSwipes(ana)).toEqual([]);
});
