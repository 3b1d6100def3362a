import './systemUi.css';

import { version } from '../../package.json';
import { createPushService } from '../../src/services/push/createPushService';
import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import { createBrowserAudio } from './audio';
import { BrowserCachedImage } from './BrowserCachedImage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserGradient } from './BrowserGradient';
import { createBrowserIdentity } from './identity';
import { browserImagePicker } from './imagePicker';
import { BrowserMapView } from './map/BrowserMapView';
import { createBrowserNotifications } from './notifications';
import {
  browserFiles,
  browserHaptics,
  browserLocation,
  createBrowserCalendar,
  createBrowserClipboard,
  createBrowserShare,
  createBrowserSystem,
} from './systemServices';

/** Returns the preview's services, and exposes their controls to tests as `window.posyDevice`. */
export function createBrowserServices({ apiUrl }) {
  const billing = createFakeBilling({ apiUrl });
  const push = createFakePush(createPushService());
  const deviceState = {
    displayedNotifications: [],
    scheduledNotifications: [],
    receivedPushes: push.receivedPushes,
    sentPushes: push.sentPushes,
    shares: [],
    calendarEvents: [],
    openedUrls: [],
    clipboardText: null,
    settingsOpenCount: 0,
  };
  const notifications = createBrowserNotifications(deviceState);

  window.posyDevice = { state: deviceState, billing, push, notifications };

  return {
    config: {
      apiUrl,
      supportEmail: 'support@posy.example',
      isMapAvailable: true,
      appVersion: version,
    },
    billing,
    push,
    notifications,
    location: browserLocation,
    imagePicker: browserImagePicker,
    files: browserFiles,
    audio: createBrowserAudio(),
    identity: createBrowserIdentity({ apiUrl }),
    calendar: createBrowserCalendar(deviceState),
    haptics: browserHaptics,
    clipboard: createBrowserClipboard(deviceState),
    share: createBrowserShare(deviceState),
    system: createBrowserSystem(deviceState),
    MapView: BrowserMapView,
    DateTimePicker: BrowserDateTimePicker,
    CachedImage: BrowserCachedImage,
    Gradient: BrowserGradient,
  };
}
