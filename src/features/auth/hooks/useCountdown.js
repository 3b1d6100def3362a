import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Counts down against the clock, since timers stop while she is in her mail app. */
export function useCountdown(durationMs) {
  const [endsAtMs, setEndsAtMs] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(
      () => setRemainingMs(Math.max(0, endsAtMs - Date.now())),
      TICK_MS,
    );
    return () => clearInterval(interval);
  }, [endsAtMs, isRunning]);

  function restart() {
    setEndsAtMs(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingMs, restart };
}
