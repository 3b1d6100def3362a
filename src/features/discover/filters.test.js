import {
  buildDiscoverQuery,
  DEFAULT_FILTERS,
  getWiderRadiusKm,
} from './filters';

const PREMIUM_FILTERS = {
  ...DEFAULT_FILTERS,
  interests: ['yoga'],
  vibes: ['cosy'],
  verifiedRecently: true,
};

test('the default filters send the radius only', () => {
  expect(buildDiscoverQuery(DEFAULT_FILTERS, true)).toEqual({ radiusKm: 25 });
});

test('a premium member sends her premium filters', () => {
  expect(buildDiscoverQuery(PREMIUM_FILTERS, true)).toEqual({
    radiusKm: 25,
    interests: ['yoga'],
    vibes: ['cosy'],
    verifiedRecently: true,
  });
});

test('saved premium filters are not sent without Premium', () => {
  expect(buildDiscoverQuery(PREMIUM_FILTERS, false)).toEqual({ radiusKm: 25 });
});

test.each([
  [5, 25],
  [25, 50],
  [60, 100],
  [100, undefined],
])('the radius after %i km is %s', (radiusKm, expected) => {
  expect(getWiderRadiusKm(radiusKm)).toBe(expected);
});
