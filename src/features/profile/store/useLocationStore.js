import { hoursToMilliseconds } from 'date-fns';

import { updateLocation } from '../../../services/api/me';
import { DeviceError } from '../../../services/DeviceError';
import { getServices } from '../../../services/registry';
import { createPersistedStore } from '../../../store/createStore';
import { useSessionStore } from '../../../store/sessionStore';
import { findNearestCity } from '../cities';

// Leaves most of the server's 20 daily location changes to the member.
const REFRESH_INTERVAL_MS = hoursToMilliseconds(3);

async function saveLocation(location) {
  useSessionStore.getState().setUser(await updateLocation(location));
}

export const useLocationStore = createPersistedStore(
  (set, get) => {
    async function saveDevicePosition() {
      const { token } = useSessionStore.getState();
      const position = await getServices().location.getPosition();
      // A position can take seconds, and belongs to the member who asked for it.
      if (token !== useSessionStore.getState().token) {
        return;
      }
      const cityName = findNearestCity(position)?.name ?? '';
      await saveLocation({ ...position, cityName });
      set({ deviceLocatedAtMs: Date.now() });
    }

    return {
      // Null after she chose a city, which the phone's position must not replace.
      deviceLocatedAtMs: null,

      locateDevice: async () => {
        const permission = await getServices().location.requestPermission();
        if (permission !== 'granted') {
          throw new DeviceError(
            'permission_denied',
            `permission=${permission}`,
          );
        }
        await saveDevicePosition();
      },

      selectCity: async ({ name, lat, lng }) => {
        await saveLocation({ lat, lng, cityName: name });
        set({ deviceLocatedAtMs: null });
      },

      /** Follows a member who travels. Never shows a permission prompt. */
      refreshDeviceLocation: async () => {
        const { deviceLocatedAtMs } = get();
        const isDue =
          deviceLocatedAtMs !== null &&
          Date.now() - deviceLocatedAtMs >= REFRESH_INTERVAL_MS;
        const { location } = getServices();
        if (isDue && (await location.getPermission()) === 'granted') {
          await saveDevicePosition();
        }
      },
    };
  },
  {
    name: 'location',
    kind: 'userData',
    version: 1,
    partialize: ({ deviceLocatedAtMs }) => ({ deviceLocatedAtMs }),
  },
);
