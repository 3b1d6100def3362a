import { Platform } from 'react-native';

import { createPushService } from '../push/createPushService';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createAudio } from './audio';
import { unavailableBilling } from './billing';
import { CachedImage } from './CachedImage';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { createConfig, getIdentityConfig } from './config';
import { files } from './files';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { createIdentity } from './identity';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { MapView } from './MapView';
import { createNotifications } from './notifications';
import { share } from './share';
import { createSystem } from './system';

/** Returns the `services` of a phone. An entry point calls it once, before the first render. */
export function createNativeServices({ apiUrl }) {
  return {
    config: createConfig({ apiUrl }),
    billing: unavailableBilling,
    push: createPushService(),
    notifications: createNotifications(),
    location,
    imagePicker,
    files,
    audio: createAudio(),
    identity: createIdentity(getIdentityConfig()),
    calendar,
    haptics,
    clipboard,
    share,
    system: createSystem(),
    MapView,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    CachedImage,
    Gradient,
  };
}
