/** Entry point of debug builds on a phone: the native adapters, with a fake store and fake pushes. */
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';
import { getDevApiUrl } from './getDevApiUrl';

const apiUrl = getDevApiUrl();
const nativeServices = createNativeServices({ apiUrl });
const services = {
  ...nativeServices,
  billing: createFakeBilling({ apiUrl }),
  push: createFakePush(nativeServices.push),
};

function DebugApp() {
  return <App services={services} />;
}

registerRootComponent(DebugApp);
