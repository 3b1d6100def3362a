import { getTimeZone } from 'react-native-localize';

import { i18n } from '../i18n';
import { onApiError } from '../services/api/client';
import { subscribe } from '../services/realtime';
import { onForeground } from '../utils/appState';
import { logError } from '../utils/logger';
import { onReconnect } from './connectivityStore';
import { useSessionStore } from './sessionStore';

/** Keeps `user` current, and tells the server this phone's language and time zone. */
export function startSessionSync({ stage }) {
  const { refreshUser, updateUser } = useSessionStore.getState();

  async function synchronizeUser() {
    const user = await refreshUser();
    const deviceSettings = { language: i18n.language, timeZone: getTimeZone() };
    const isOutdated =
      user.language !== deviceSettings.language ||
      user.timeZone !== deviceSettings.timeZone;
    if (isOutdated && stage !== 'restricted') {
      await updateUser(deviceSettings);
    }
  }

  const synchronize = () => synchronizeUser().catch(logError);
  const refresh = () => refreshUser().catch(logError);

  synchronize();
  i18n.on('languageChanged', synchronize);
  const stopFunctions = [
    () => i18n.off('languageChanged', synchronize),
    onForeground(synchronize),
    onReconnect(refresh),
    subscribe('account', refresh),
    subscribe('connected', refresh),
    // A 403 can mean that the account state changed while the socket was closed.
    onApiError(error => error.status === 403 && refresh()),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
