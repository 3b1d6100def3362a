import { useState } from 'react';

import { useAction } from '../../../hooks/useAction';
import { DeviceError } from '../../../services/DeviceError';
import { showError } from '../../../store/snackbarStore';
import { useLocationStore } from '../store/useLocationStore';

/** The two ways to set a location. `deviceError` says why the phone gave none. */
export function useLocationActions({ onSaved }) {
  const { locateDevice, selectCity } = useLocationStore.getState();
  const [deviceError, setDeviceError] = useState(null);

  const deviceAction = useAction(
    async () => {
      await locateDevice();
      setDeviceError(null);
      onSaved();
    },
    {
      onError: (error, options) =>
        error instanceof DeviceError
          ? setDeviceError(error)
          : showError(error, options),
    },
  );

  return {
    deviceError,
    isLocating: deviceAction.isPending,
    locateDevice: () => deviceAction.run(),
    selectCity: async city => {
      await selectCity(city);
      onSaved();
    },
  };
}
