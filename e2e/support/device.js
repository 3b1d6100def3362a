import path from 'node:path';

const DEMO_IMAGES_DIRECTORY = path.join(
  __dirname,
  '../../server/dev/demo/images',
);

/** Sets a device permission for the current page and for every later navigation. */
export async function setPermission(page, name, status) {
  function applyPermission(permission) {
    window.posyPermissions = { ...window.posyPermissions, ...permission };
  }
  await page.addInitScript(applyPermission, { [name]: status });
  await page.evaluate(applyPermission, { [name]: status });
}

/** Returns what the app has passed to the device: notifications, pushes, shares and so on. */
export function getDeviceState(page) {
  return page.evaluate(() => window.posyDevice.state);
}

export function fireScheduledNotification(page, notificationId) {
  return page.evaluate(
    id => window.posyDevice.notifications.fireScheduled(id),
    notificationId,
  );
}

/** Confirms the open picker with `text`, which is `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`. */
export async function pickDateTime(page, text) {
  const picker = page.getByTestId('date-time-picker');
  const wheelValues = {
    ...text.match(/(?<Year>\d{4})-(?<Month>\d\d)-(?<Day>\d\d)/)?.groups,
    ...text.match(/(?<Hour>\d\d):(?<Minute>\d\d)/)?.groups,
  };
  for (const [name, value] of Object.entries(wheelValues)) {
    // A real click scrolls the option into view first, which would also turn the wheel.
    await picker
      .getByRole('listbox', { name })
      .locator(`[data-value="${Number(value)}"]`)
      .dispatchEvent('click');
  }
  await picker.getByTestId('confirm').click();
}

/** Runs `openChooser` and answers its file chooser with `count` demo portraits. */
export async function choosePhotos(page, openChooser, count = 1) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openChooser(),
  ]);
  const filePaths = Array.from({ length: count }, (_, index) =>
    path.join(DEMO_IMAGES_DIRECTORY, `portrait-0${index + 1}.jpg`),
  );
  await chooser.setFiles(filePaths);
}
