export const MAX_TILT_DEGREES = 15;
export const DRAG_START_DISTANCE = 8;
export const COMMIT_WIDTH_RATIO = 0.3;
/** In dp per second. */
const FLICK_VELOCITY = 700;

/** Returns 1 or -1 for a released drag that commits in that direction, or 0 to spring back. */
export function getReleaseDirection(translation, velocity, cardWidth) {
  'worklet';
  const direction = Math.sign(translation);
  if (Math.abs(velocity) >= FLICK_VELOCITY) {
    // A flick back toward the centre cancels the drag.
    return Math.sign(velocity) === direction ? direction : 0;
  }
  return Math.abs(translation) >= cardWidth * COMMIT_WIDTH_RATIO
    ? direction
    : 0;
}
