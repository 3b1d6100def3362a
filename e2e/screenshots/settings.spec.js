import rules from '../../src/constants/rules.json';
import {
  captureRequestStates,
  captureScreen,
  createMember,
  expect,
  failRequests,
  getDemoMember,
  MAIN_VARIANTS,
  navigateTo,
  setLanguage,
  setOffline,
  setPermission,
  stallRequests,
  test,
} from '../support';

const PREFERENCES_PATH = '/me/notification-preferences';

test('settings', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'), {
    route: 'Settings',
  });
  await captureScreen(page, 'settings/settings', { variants: MAIN_VARIANTS });

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/settings-end');
  await captureRequestStates(page, 'settings/export', '/me/export', () =>
    page.getByRole('button', { name: 'Export my data' }).click(),
  );

  await page.getByRole('button', { name: 'Log out' }).click();
  await captureScreen(page, 'settings/log-out', { variants: ['dark'] });
});

test('language', async ({ openApp }) => {
  const page = await openApp(await createMember(), { route: 'Language' });
  await captureScreen(page, 'settings/language');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings/language-restart');
});

test('tab labels on a small phone', async ({ openApp }) => {
  const page = await openApp(await createMember({ lat: 64.15, lng: -21.94 }));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const language of rules.languages) {
    await setLanguage(page, language);
    await captureScreen(page, `settings/languages/${language}`);
  }
});

test('notifications', async ({ openApp }) => {
  const page = await openApp(await createMember());
  const reopenScreen = async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await navigateTo(page, 'NotificationSettings');
  };

  await navigateTo(page, 'NotificationSettings');
  await page.getByRole('switch', { name: 'Plans' }).click();
  await captureScreen(page, 'settings/notifications', {
    variants: ['dark', 'de', 'ar'],
  });

  await setPermission(page, 'notifications', 'denied');
  await reopenScreen();
  await captureScreen(page, 'settings/notifications-denied', {
    variants: ['largeText'],
  });

  await setOffline(page, true);
  await page.getByRole('switch', { name: 'Matches' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings/notifications-offline');
});

test('notifications while loading', async ({ openApp }) => {
  const page = await openApp(await createMember(), {
    route: 'NotificationSettings',
    beforeLoad: newPage => stallRequests(newPage, PREFERENCES_PATH),
  });
  await captureScreen(page, 'settings/notifications-loading');
});

test('notifications that fail to load', async ({ openApp }) => {
  const page = await openApp(await createMember(), {
    route: 'NotificationSettings',
    beforeLoad: newPage => failRequests(newPage, PREFERENCES_PATH),
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'settings/notifications-error');
});

test('documents', async ({ openApp }) => {
  const page = await openApp(null);
  for (const name of ['guidelines', 'terms', 'privacy']) {
    await navigateTo(page, 'Document', { name });
    await captureScreen(page, `settings/document-${name}`, {
      variants: ['de'],
    });
  }
});

test('account deletion', async ({ openApp }) => {
  const page = await openApp(await createMember({ isPremium: true }), {
    route: 'DeleteAccount',
  });
  await captureScreen(page, 'settings/delete-account', {
    variants: MAIN_VARIANTS,
  });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'settings/delete-account-confirm', {
    variants: ['largeText', 'de', 'ar'],
  });
  await captureRequestStates(page, 'settings/delete-account', '/me', () =>
    page.getByRole('button', { name: 'Delete forever' }).click(),
  );
});
