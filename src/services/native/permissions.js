import { RESULTS } from 'react-native-permissions';

/**
 * Adapts a check and a request function of react-native-permissions, whose DENIED result means
 * "can be requested". Android's check also returns it after a refusal, so a refusal is remembered.
 */
export function createPermissionMethods({ checkStatus, requestStatus }) {
  let wasRefused = false;

  function toPermission(status) {
    if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
      return 'granted';
    }
    return status === RESULTS.DENIED && !wasRefused ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermission(await checkStatus()),
    async requestPermission() {
      const isGranted = toPermission(await requestStatus()) === 'granted';
      wasRefused = !isGranted;
      return isGranted ? 'granted' : 'denied';
    },
  };
}
