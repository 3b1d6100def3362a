import { useEffect, useState } from 'react';

import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SnackbarHost } from './components/SnackbarHost';
import { RootNavigator } from './navigation/RootNavigator';
import { getStage } from './navigation/stages';
import { setServices } from './services/registry';
import { useServices } from './services/ServicesContext';
import { startConnectivityMonitor } from './store/connectivityStore';
import { hydrateStores } from './store/createStore';
import { restoreLanguage } from './store/languageStore';
import { startRevocationSync } from './store/revocationStore';
import { useSessionStore } from './store/sessionStore';
import { startSync } from './sync';
import { logError } from './utils/logger';

function Session() {
  const services = useServices();
  const token = useSessionStore(state => state.token);
  const stage = useSessionStore(state => getStage(state.user));

  useEffect(
    () => (token ? startSync({ services, stage }) : undefined),
    [services, stage, token],
  );

  // The key discards the navigation history of a previous account.
  return <RootNavigator key={token} stage={stage} />;
}

export function App({ services }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setServices(services);
    Promise.all([hydrateStores(), restoreLanguage()])
      .catch(logError)
      .finally(() => {
        setIsRestored(true);
        services.system.hideSplashScreen();
      });
    return startConnectivityMonitor(services.config.apiUrl);
  }, [services]);

  useEffect(startRevocationSync, []);

  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        {isRestored && <Session />}
        <SnackbarHost />
      </ErrorBoundary>
    </AppProviders>
  );
}
