import { test as base, expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import { navigateTo, waitForApp } from './phone';

const BUNDLE_URL = `${PREVIEW_URL}/dev/preview.bundle?platform=web&dev=true&lazy=false`;
const BUNDLE_TIMEOUT_MS = 240_000;

const IGNORED_CONSOLE_PATTERNS = [
  // Chromium's own reports of refused requests and of being offline.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-web's notices about props that are correct on a phone.
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  /^TouchableWithoutFeedback is deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

// Runs in the page. Saving a source file must not reload the app during a test.
function disableHotReload(previewUrl) {
  window.WebSocket = new Proxy(WebSocket, {
    construct: (NativeWebSocket, args) =>
      new URL(args[0]).host === new URL(previewUrl).host
        ? Object.assign(new EventTarget(), { send() {}, close() {} })
        : new NativeWebSocket(...args),
  });
}

function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !IGNORED_CONSOLE_PATTERNS.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(message.text());
    }
  });
}

export const test = base.extend({
  // Metro's first build takes longer than a test may.
  builtBundle: [
    async ({ browserName }, use) => {
      await expect(async () => {
        const response = await fetch(BUNDLE_URL);
        const body = await response.text();
        expect(
          response.ok,
          `Metro failed to bundle for ${browserName}: ${body.slice(0, 1000)}`,
        ).toBe(true);
      }).toPass({ timeout: BUNDLE_TIMEOUT_MS / 2 });
      await use();
    },
    { scope: 'worker', auto: true, timeout: BUNDLE_TIMEOUT_MS },
  ],

  /**
   * `openApp(member, options)` launches the app,
   * signed out when `member` is null, and returns its page. The first call uses
   * the test's `page`; each later one is another phone.
   */
  openApp: async ({ browser, page: firstPage }, use) => {
    const pages = [];
    const consoleProblems = [];

    await use(
      async (
        member,
        { route, params, language, beforeLoad, allowConsoleErrors } = {},
      ) => {
        const page = pages.length === 0 ? firstPage : await browser.newPage();
        pages.push(page);
        if (!allowConsoleErrors) {
          collectConsoleProblems(page, consoleProblems);
        }
        await page.addInitScript(disableHotReload, PREVIEW_URL);
        await beforeLoad?.(page);
        const query = new URLSearchParams({
          apiUrl: API_URL,
          ...(member && { token: member.token }),
          ...(language && { language }),
        });
        await page.goto(`${PREVIEW_URL}/app.html?${query}`);
        await waitForApp(page);
        if (route) {
          await navigateTo(page, route, params);
        }
        return page;
      },
    );

    const problems = [...consoleProblems];
    await Promise.all(pages.slice(1).map(page => page.close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});
