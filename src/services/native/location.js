import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { roundCoordinate } from '../../utils/coordinates';
import { DeviceError } from '../DeviceError';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

/** expo-location has no timeout, and waits indefinitely where there is no signal. */
function getCurrentPositionWithTimeout() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(`No position within timeoutMs=${POSITION_TIMEOUT_MS}`),
        ),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const location = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  async requestPermission() {
    // On Android, each request pauses and resumes the activity, even when it shows no dialog.
    const { granted } = await getForegroundPermissionsAsync();
    return granted
      ? 'granted'
      : (await requestForegroundPermissionsAsync()).status;
  },
  async getPosition() {
    const { granted } = await getForegroundPermissionsAsync();
    if (!granted) {
      throw new DeviceError(
        'permission_denied',
        'The location permission is not granted',
      );
    }
    try {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionWithTimeout());
      return {
        lat: roundCoordinate(coords.latitude),
        lng: roundCoordinate(coords.longitude),
      };
    } catch (error) {
      throw new DeviceError('unavailable', 'The position is unavailable', {
        cause: error,
      });
    }
  },
};
