import { showBanner } from './banner';
import { createElement } from './createElement';
import {
  assertPermissionNotDenied,
  createPermissionMethods,
} from './permissions';

const LISBON = { lat: 38.72, lng: -9.14 };
const RTL_STORAGE_KEY = 'posy.preview.isRtl';

function doNothing() {}

export const browserLocation = {
  ...createPermissionMethods('location'),
  async getPosition() {
    assertPermissionNotDenied('location');
    return LISBON;
  },
};

export const browserFiles = {
  async getUploadPart({ uri, name, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type });
  },
  remove: async ({ uri }) => URL.revokeObjectURL(uri),
};

export const browserHaptics = {
  playImpact: doNothing,
  playSuccess: doNothing,
  playSelection: doNothing,
};

export function createBrowserCalendar(deviceState) {
  return {
    async addEvent(event) {
      deviceState.calendarEvents.push(event);
      showBanner({
        source: 'Calendar',
        title: event.title,
        body: event.startsAt.toLocaleString(),
      });
    },
  };
}

export function createBrowserClipboard(deviceState) {
  return {
    async copyText(text) {
      deviceState.clipboardText = text;
    },
  };
}

export function createBrowserShare(deviceState) {
  return {
    async shareText(message) {
      deviceState.shares.push({ message });
      showBanner({
        source: 'Share sheet',
        title: 'Shared text',
        body: message,
      });
    },
    async shareFile({ name, mimeType, content }) {
      deviceState.shares.push({ name, mimeType, content });
      const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      createElement('a', { href, download: name }).click();
    },
    // A page cannot delete a download.
    async removeSharedFiles() {},
  };
}

export function createBrowserSystem(deviceState) {
  return {
    async openSettings() {
      deviceState.settingsOpenCount += 1;
      showBanner({
        source: 'System',
        title: 'Settings',
        body: 'A phone opens its settings here.',
      });
    },
    async openUrl(url) {
      deviceState.openedUrls.push(url);
      showBanner({ source: 'System', title: 'Link opened', body: url });
    },
    isRtl: localStorage.getItem(RTL_STORAGE_KEY) === 'true',
    setRtl: isRtl => localStorage.setItem(RTL_STORAGE_KEY, String(isRtl)),
    restartApp: async () => window.location.reload(),
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: doNothing,
  };
}
