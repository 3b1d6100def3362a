import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { getReleaseApiUrl } from './src/services/native/config';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices({ apiUrl: getReleaseApiUrl() });

function ReleaseApp() {
  return <App services={services} />;
}

registerRootComponent(ReleaseApp);
