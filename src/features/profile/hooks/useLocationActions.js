import { useState } from 'react';

import { useAction } from '../../../hooks/useAction';
import { DeviceError } from '../../../services/DeviceError';
import { getErrorMessage } from '../../../utils/errors';
import { useLocationStore } from '../store/useLocationStore';

/**
 * The two ways to set a location. `deviceError` says why the phone returned no
 * position, and `saveErrorMessage` why its position was not saved.
 */
export function useLocationActions({ onSaved }) {
  const { locateDevice, selectCity } = useLocationStore.getState();
  const [deviceError, setDeviceError] = useState(null);
  const [saveError, setSaveError] = useState(null);

  const deviceAction = useAction(
    async () => {
      setSaveError(null);
      await locateDevice();
      setDeviceError(null);
      onSaved();
    },
    {
      onError: error =>
        error instanceof DeviceError
          ? setDeviceError(error)
          : setSaveError(error),
    },
  );

  return {
    deviceError,
    saveErrorMessage: saveError && getErrorMessage(saveError),
    isLocating: deviceAction.isPending,
    locateDevice: () => deviceAction.run(),
    selectCity: async city => {
      await selectCity(city);
      onSaved();
    },
  };
}
