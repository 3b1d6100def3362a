const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/**
 * Exponential backoff. Half of the delay is random, so that clients dropped by
 * one server restart do not reconnect at the same instant.
 * @param {number} attemptIndex 0 for the first retry
 */
export function getBackoffDelayMs(attemptIndex) {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex);
  return Math.round(ceilingMs / 2 + (Math.random() * ceilingMs) / 2);
}
