import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './environment';
import {
  interceptRequests,
  setKeyboardOpen,
  setLanguage,
  setLargeText,
} from './phone';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 3000;

// Each variant turns itself on or off in the running app.
const VARIANTS = {
  small: (page, isOn) =>
    page.setViewportSize(isOn ? SMALL_VIEWPORT : DEFAULT_VIEWPORT),
  dark: (page, isOn) =>
    page.emulateMedia({ colorScheme: isOn ? 'dark' : 'light' }),
  de: (page, isOn) => setLanguage(page, isOn ? 'de' : 'en'),
  ar: (page, isOn) => setLanguage(page, isOn ? 'ar' : 'en'),
  largeText: setLargeText,
  keyboard: setKeyboardOpen,
};

export const MAIN_VARIANTS = ['small', 'dark', 'de', 'ar', 'largeText'];

// Runs in the page. The timeout covers screens that never stop animating.
function waitUntilSettled({ quietPeriodMs, timeoutMs }) {
  return new Promise(resolve => {
    const startTime = performance.now();
    let lastChangeTime = startTime;
    const observer = new MutationObserver(() => {
      lastChangeTime = performance.now();
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    (function checkFrame() {
      const now = performance.now();
      const isSettled =
        now - lastChangeTime > quietPeriodMs &&
        [...document.images].every(image => image.complete);
      if (isSettled || now - startTime > timeoutMs) {
        observer.disconnect();
        resolve();
      } else {
        requestAnimationFrame(checkFrame);
      }
    })();
  });
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and by screen reader gestures, without keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    // The unlabelled backdrop of react-native-raw-bottom-sheet.
    .exclude('[data-testid="TouchableOpacity"]')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

async function saveScreenshot(page, name, { isAudited, fullPage }) {
  await page.mouse.move(0, 0);
  await page.evaluate(waitUntilSettled, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: SETTLE_TIMEOUT_MS,
  });
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
    fullPage,
  });
  if (isAudited) {
    expect
      .soft(await findSeriousViolations(page), `axe-core on ${name}`)
      .toEqual([]);
  }
}

/** Saves `<name>.png` and `<name>.<variant>.png`, and runs axe-core in both palettes. */
export async function captureScreen(
  page,
  name,
  { variants = [], fullPage = false } = {},
) {
  await saveScreenshot(page, name, { isAudited: true, fullPage });
  for (const variant of variants) {
    await VARIANTS[variant](page, true);
    await saveScreenshot(page, `${name}.${variant}`, {
      isAudited: variant === 'dark',
      fullPage,
    });
    await VARIANTS[variant](page, false);
    // Media query listeners run at the next frame, and the next variant must not overtake them.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Saves `<name>-loading.png` while the request to `requestPath` is pending, and `<name>-error.png` once it fails. */
export async function captureRequestStates(
  page,
  name,
  requestPath,
  startRequest,
) {
  const pendingRoutes = [];
  const restoreRequests = await interceptRequests(page, requestPath, route => {
    pendingRoutes.push(route);
  });
  await startRequest();
  await expect.poll(() => pendingRoutes).not.toHaveLength(0);
  await captureScreen(page, `${name}-loading`);
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await captureScreen(page, `${name}-error`);
  await restoreRequests();
}
