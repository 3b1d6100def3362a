import { useSyncExternalStore } from 'react';

import { formatElapsed } from '../../../i18n/format';

const REFRESH_INTERVAL_MS = 30_000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** `formatElapsed(instant)`, kept current while the row is mounted. */
export function useElapsedText(instant) {
  return useSyncExternalStore(subscribeToClock, () => formatElapsed(instant));
}
