import { API_URL, PREVIEW_URL } from './environment';

export function navigateTo(page, name, params) {
  return page.evaluate(
    route =>
      window.posyPreview.navigationRef.navigate(route.name, route.params),
    { name, params },
  );
}

export function waitForApp(page) {
  return page.waitForFunction(
    () => window.posyPreview?.navigationRef.isReady(),
    null,
    { timeout: 60_000 },
  );
}

/** Relaunches the app, which keeps what it has persisted. */
export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

export async function setOffline(page, isOffline) {
  if (isOffline) {
    // A phone has the app's code and art installed, so those stay available.
    await page.route(`${PREVIEW_URL}/**`, async route => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('Content-Type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
  }
  await page.context().setOffline(isOffline);
}

function toggleClass(page, className, isEnabled) {
  return page.evaluate(
    args => document.documentElement.classList.toggle(...args),
    [className, isEnabled],
  );
}

export async function setKeyboardOpen(page, isOpen) {
  await toggleClass(page, 'keyboard-open', isOpen);
  // On a phone, KeyboardAwareScrollView does this.
  await page.evaluate(() =>
    document
      .querySelector('input:focus, textarea:focus')
      ?.scrollIntoView({ block: 'nearest' }),
  );
}

export function setLargeText(page, isEnabled) {
  return toggleClass(page, 'large-text', isEnabled);
}

export function setLanguage(page, code) {
  return page.evaluate(
    language => window.posyPreview.setLanguage(language),
    code,
  );
}

export async function interceptRequests(page, path, handleRoute) {
  const matchUrl = url => url.origin === API_URL && url.pathname === path;
  await page.route(matchUrl, handleRoute);
  return () => page.unroute(matchUrl);
}

/** For screenshots of loading states: leaves requests to `path` pending. Returns an undo function. */
export function stallRequests(page, path) {
  return interceptRequests(page, path, () => {});
}

/** For screenshots of error states: fails requests to `path`. Returns an undo function. */
export function failRequests(page, path) {
  return interceptRequests(page, path, route => route.abort());
}
