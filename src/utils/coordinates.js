/** Rounds to 2 decimals, about 1 km, so that no position leaves the phone as an address. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 100) / 100;
}
