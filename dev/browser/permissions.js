import { DeviceError } from '../../src/services/DeviceError';

/** Tests set `window.posyPermissions[name]`, possibly before the bundle loads. */
function readPermission(name) {
  return window.posyPermissions?.[name] ?? 'granted';
}

export function createPermissionMethods(name) {
  return {
    getPermission: async () => readPermission(name),
    async requestPermission() {
      if (readPermission(name) === 'undetermined') {
        window.posyPermissions[name] = 'granted';
      }
      return readPermission(name);
    },
  };
}

export function isPermissionGranted(name) {
  return readPermission(name) === 'granted';
}

export function assertPermissionNotDenied(name) {
  if (readPermission(name) === 'denied') {
    throw new DeviceError(
      'permission_denied',
      `The ${name} permission is denied`,
    );
  }
}
