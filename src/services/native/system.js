import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { I18nManager, Linking } from 'react-native';

import { logError } from '../../utils/logger';
import { DeviceError } from '../DeviceError';

/** Call it while the bundle loads: it keeps the splash screen until `hideSplashScreen`. */
export function createSystem() {
  SplashScreen.preventAutoHideAsync().catch(logError);

  return {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      try {
        await Linking.openURL(url);
      } catch (error) {
        throw new DeviceError('unavailable', 'No installed app opens the URL', {
          cause: error,
        });
      }
    },
    isRtl: I18nManager.isRTL,
    setRtl(isRtl) {
      // Without allowRTL(false), a phone set to Arabic mirrors every language.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
    },
    restartApp: () => reloadAppAsync('The layout direction changed'),
    createUuid: () => randomUUID(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
