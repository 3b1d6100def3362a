import {
  anonymousApi,
  API_URL,
  captureScreen,
  createMember,
  expect,
  test,
} from '../support';
import { createFriends, postTexts, sendEvents } from '../support/chat';
import {
  CONSOLE_VIEWPORT,
  openQueueItem,
  signInToConsole,
} from '../support/console';
import { startEmptyServer } from '../support/emptyServer';
import { createPlan } from '../support/plans';

const PHONE_VIEWPORT = { width: 390, height: 844 };

// The queue's title, and the demo member who has an item in it.
const QUEUE_ITEMS = {
  Verifications: 'Wanda',
  Reports: 'Kim',
  Messages: 'Kim',
  Photos: 'Tara',
  Appeals: 'Vera',
};

function capturePage(page, name, options) {
  return captureScreen(page, `console/${name}`, { fullPage: true, ...options });
}

async function captureDialog(page, name, shortcut) {
  await page.keyboard.press(shortcut);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capturePage(page, name, { fullPage: false });
  await page.keyboard.press('Escape');
}

async function capturePath(page, name, path, options) {
  await page.goto(`${API_URL}${path}`);
  await capturePage(page, name, options);
}

test.describe('console', () => {
  test.use({ viewport: CONSOLE_VIEWPORT, deviceScaleFactor: 1 });

  test('sign-in', async ({ page }) => {
    await capturePath(page, 'sign-in', '/console/', { variants: ['dark'] });
    await page.getByLabel('Email').fill('nobody@example.com');
    await page.getByLabel('Password').fill('wrong password');
    await page.getByLabel('Authenticator code').fill('123456');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capturePage(page, 'sign-in-refused');
  });

  test('queues', async ({ page }) => {
    await signInToConsole(page);
    await capturePage(page, 'overview', { variants: ['dark'] });
    await captureDialog(page, 'shortcuts', '?');

    for (const [title, firstName] of Object.entries(QUEUE_ITEMS)) {
      const slug = title.toLowerCase();
      await capturePath(page, slug, `/console/${slug}`);
      await openQueueItem(page, title, firstName);
      await capturePage(page, `${slug}-review`, { variants: ['dark'] });
    }

    await openQueueItem(page, 'Verifications', 'Wanda');
    await captureDialog(page, 'verifications-reject', 'r');
    await openQueueItem(page, 'Reports', 'Kim');
    await captureDialog(page, 'reports-remove', 'r');
    await captureDialog(page, 'reports-suspend', 's');
    await captureDialog(page, 'reports-ban', 'b');
    await page.setViewportSize(PHONE_VIEWPORT);
    await capturePage(page, 'reports-review-phone');
  });

  test('empty pages', async ({ page }) => {
    const { url, stopServer } = await startEmptyServer();
    const slugs = [
      ...Object.keys(QUEUE_ITEMS).map(title => title.toLowerCase()),
      'members',
      'blocked-terms',
      'promotions',
    ];
    try {
      await signInToConsole(page, url);
      await capturePage(page, 'overview-empty');
      for (const slug of slugs) {
        await page.goto(`${url}/console/${slug}`);
        await capturePage(page, `${slug}-empty`);
      }
      // Signing in is an entry, so only a filter empties the log.
      await page.goto(`${url}/console/audit-log?action=ban`);
      await capturePage(page, 'audit-log-empty');
    } finally {
      await stopServer();
    }
  });

  test('reports about a deleted member', async ({ page }) => {
    const { ana: reporter, bea: target, channelId } = await createFriends();
    await postTexts(reporter, channelId, ["Sorry, I can't come on Friday."]);
    const message = await postTexts(target, channelId, ["You'll regret that."]);
    await sendEvents(target, [{ type: 'delete', messageId: message.id }]);
    const plan = await createPlan(target);
    for (const subject of [{ messageId: message.id }, { planId: plan.id }]) {
      await reporter.api.post('/reports', {
        targetUserId: target.id,
        reason: 'safety',
        ...subject,
      });
    }
    await target.api.delete('/me');

    await signInToConsole(page);
    await page.goto(`${API_URL}/console/reports/${target.id}`);
    await capturePage(page, 'reports-review-deleted');
    await captureDialog(page, 'reports-ban-deleted', 'b');
    for (const key of ['b', '1', 'Enter']) {
      await page.keyboard.press(key);
    }
    await expect(page.getByRole('status')).toContainText('was banned');
    await capturePath(page, 'member-deleted', `/console/members/${target.id}`);
  });

  test('management', async ({ page }) => {
    await signInToConsole(page);
    await capturePath(page, 'members-none', '/console/members?query=Xq');
    await capturePath(page, 'members', '/console/members?query=V');
    await page.getByRole('link', { name: 'Vera,' }).click();
    await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
    await capturePage(page, 'member');
    await capturePath(page, 'blocked-terms', '/console/blocked-terms');
    await capturePath(page, 'promotions', '/console/promotions');
    await page.getByRole('table').getByRole('link').first().click();
    await page.getByLabel('Link').fill('http://example.com');
    await page.getByRole('button', { name: 'Save promotion' }).click();
    await expect(page.getByText('starts with https')).toBeVisible();
    await capturePage(page, 'promotion-refused');
    await capturePath(page, 'promotion-new', '/console/promotions/new');
    await capturePath(page, 'audit-log', '/console/audit-log');
  });
});

test('public pages', async ({ page }) => {
  for (const name of ['terms', 'privacy', 'child-safety', 'delete-account']) {
    await capturePath(page, `public-${name}`, `/${name}`, {
      variants: ['dark'],
    });
  }

  const { user } = await createMember();
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill('abc');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await capturePage(page, 'public-delete-account-code');

  const [message] = await anonymousApi.get(`/dev/inbox?email=${user.email}`);
  await page.getByLabel('6-digit code').fill(message.body.match(/\d{6}/)[0]);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await capturePage(page, 'public-delete-account-done');
});
