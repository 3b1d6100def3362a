import { limits } from '../../constants/rules.json';

/** The top of the age slider, which stands for "and older". */
export const OPEN_ENDED_AGE = 70;

export const DEFAULT_FILTERS = {
  radiusKm: limits.defaultRadiusKm,
  minAge: limits.minAge,
  maxAge: OPEN_ENDED_AGE,
  interests: [],
  vibes: [],
  verifiedRecently: false,
};

const WIDER_RADII_KM = [limits.defaultRadiusKm, 50, limits.maxRadiusKm];

/** Returns the query of `GET /discover`. Saved premium filters lie dormant without Premium. */
export function buildDiscoverQuery(filters, isPremium) {
  const query = { radiusKm: filters.radiusKm };
  if (filters.minAge > limits.minAge) query.minAge = filters.minAge;
  if (filters.maxAge < OPEN_ENDED_AGE) query.maxAge = filters.maxAge;
  if (!isPremium) return query;
  if (filters.interests.length > 0) query.interests = filters.interests;
  if (filters.vibes.length > 0) query.vibes = filters.vibes;
  if (filters.verifiedRecently) query.verifiedRecently = true;
  return query;
}

/** Whether `query` narrows the stack by anything but distance. */
export function hasProfileFilter(query) {
  return Object.keys(query).some(name => name !== 'radiusKm');
}

/** Returns the next radius to offer on an empty stack, or undefined at the maximum. */
export function getWiderRadiusKm(radiusKm) {
  return WIDER_RADII_KM.find(widerRadiusKm => widerRadiusKm > radiusKm);
}
