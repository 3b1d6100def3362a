// Losing the connection or the session is a normal event on a phone.
const EXPECTED_ERROR_CODES = ['network', 'timeout', 'cancelled'];

/** Records a failure of background work that has no screen to show it on. */
export function logError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error?.code) && error?.status !== 401) {
    console.error(error);
  }
}
