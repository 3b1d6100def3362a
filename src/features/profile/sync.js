import { onForeground } from '../../utils/appState';
import { logError } from '../../utils/logger';
import { useLocationStore } from './store/useLocationStore';

export function startSync({ stage }) {
  if (stage !== 'member') {
    return () => {};
  }
  const refreshLocation = () =>
    useLocationStore.getState().refreshDeviceLocation().catch(logError);
  refreshLocation();
  return onForeground(refreshLocation);
}
