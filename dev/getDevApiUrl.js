import { NativeModules } from 'react-native';

// Equal to SERVER_PORT in scripts/dev.js.
const SERVER_PORT = 8000;

/**
 * The dev server runs beside Metro, so the host that served the bundle reaches it too: localhost in
 * a simulator, 10.0.2.2 in an emulator, and the computer's network address on a phone.
 */
export function getDevApiUrl() {
  const { hostname } = new URL(
    NativeModules.SourceCode.getConstants().scriptURL,
  );
  return `http://${hostname}:${SERVER_PORT}`;
}
