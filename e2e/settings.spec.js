import {
  createMember,
  expect,
  getDeviceState,
  navigateTo,
  restartApp,
  test,
} from './support';
import { getButton } from './support/accounts';
import { createNeighbours, setUsedQuota } from './support/discover';

test('acceptance 12: Spanish shows Spanish menus and correct plurals', async ({
  openApp,
}) => {
  const [member] = await createNeighbours({ lat: 72, lng: 20 }, ['Ana', 'Bea']);
  await setUsedQuota(member, 48);
  const page = await openApp(member, { route: 'Language' });

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  await expect
    .poll(() => member.api.get('/me'))
    .toMatchObject({ language: 'es' });
  await restartApp(page);
  for (const name of ['Descubrir', 'Planes', 'Chats', 'Perfil']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
  await expect(page.getByText(/quedan 2 /i)).toBeVisible();
  await setUsedQuota(member, 49);
  await restartApp(page);
  await expect(page.getByText(/queda 1 /i)).toBeVisible();
});

test('Arabic mirrors the layout after the restart that it asks for', async ({
  openApp,
}) => {
  const page = await openApp(await createMember({ lat: 72, lng: 30 }), {
    route: 'Language',
  });
  await page.getByRole('radio', { name: 'العربية' }).click();

  await page.getByRole('dialog').getByRole('button').first().click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('a test notification arrives on the phone', async ({ openApp }) => {
  const page = await openApp(await createMember({ lat: 72, lng: 40 }), {
    route: 'NotificationSettings',
  });

  // The push travels over the socket, which may still be connecting.
  await expect(async () => {
    await getButton(page, 'Send a test notification').click();
    expect(
      (await getDeviceState(page)).displayedNotifications,
    ).not.toHaveLength(0);
  }).toPass();
});

test('a member exports her data', async ({ openApp }) => {
  const member = await createMember({ lat: 72, lng: 50 });
  const page = await openApp(member, { route: 'Settings' });

  await getButton(page, 'Export my data').click();

  await expect
    .poll(async () => (await getDeviceState(page)).shares)
    .toMatchObject([
      {
        name: 'posy-data.json',
        content: expect.stringContaining(member.user.email),
      },
    ]);
});

test('logging out revokes the token and leaves no data on the phone', async ({
  openApp,
}) => {
  const [member] = await createNeighbours({ lat: 72, lng: 60 }, [
    'Ana',
    'Beatrix',
  ]);
  const page = await openApp(member);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Beatrix');
  await navigateTo(page, 'Settings');

  await getButton(page, 'Log out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Log out' })
    .click();

  await expect(
    page.getByRole('button', { name: 'Continue with email' }),
  ).toBeVisible();
  await expect
    .poll(() => member.api.send('GET', '/me'))
    .toMatchObject({ status: 401 });
  expect(await readStorage()).not.toMatch(
    new RegExp(`Beatrix|${member.token}|${member.id}`),
  );
});

test('deleting the account signs her out and removes her profile', async ({
  openApp,
}) => {
  const [member, neighbour] = await createNeighbours({ lat: 72, lng: 70 }, [
    'Ana',
    'Bea',
  ]);
  const page = await openApp(member, { route: 'Settings' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Continue with email' }),
  ).toBeVisible();
  expect(await neighbour.api.send('GET', `/users/${member.id}`)).toMatchObject({
    status: 404,
  });
});
