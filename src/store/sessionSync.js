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
    if (stage === 'restricted') {
      return;
    }
    if (user.language !== i18n.language) {
      await updateUser({ language: i18n.language });
    }
    // A request of its own, because the server refuses an Android zone such as GMT+05:30.
    if (user.timeZone !== getTimeZone()) {
      await updateUser({ timeZone: getTimeZone() });
    }
  }

  const synchronize = () => synchronizeUser().catch(logError);
  const refresh = () => refreshUser().catch(logError);

  synchronize();
  i18n.on('languageChanged', synchronize);
  const stopFunctions = [
    () => i18n.off('languageChanged', synchronize),
    onForeground(synchronize),
    onReconnect(synchronize),
    subscribe('account', refresh),
    subscribe('connected', refresh),
    // A 403 can mean that the account state changed while the socket was closed.
    onApiError(error => error.status === 403 && refresh()),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
