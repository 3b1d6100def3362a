import { useEffect, useState } from 'react';

// `setTimeout` overflows above 2^31 ms, and Android delays long timers.
const MAX_TIMER_MS = 60_000;

/** Whether the ISO instant `deadline` has passed; re-renders when it does. Null never passes. */
export function useDeadline(deadline) {
  const deadlineMs = deadline ? new Date(deadline).getTime() : Infinity;
  const [nowMs, setNowMs] = useState(() => Date.now());
  const hasPassed = deadlineMs <= nowMs;

  useEffect(() => {
    if (hasPassed || deadlineMs === Infinity) {
      return undefined;
    }
    let timer;
    function checkDeadline() {
      const remainingMs = deadlineMs - Date.now();
      if (remainingMs <= 0) {
        setNowMs(Date.now());
      } else {
        timer = setTimeout(checkDeadline, Math.min(remainingMs, MAX_TIMER_MS));
      }
    }
    checkDeadline();
    return () => clearTimeout(timer);
  }, [deadlineMs, hasPassed]);

  return hasPassed;
}
