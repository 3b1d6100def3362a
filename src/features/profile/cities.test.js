import CITY_ROWS from '../../assets/cities.json';
import { findNearestCity, searchCities, toSearchText } from './cities';

test.each([
  ['sao paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['  LISB', 'Lisbon'],
  ['saint etienne', 'Saint-Étienne'],
  ['İzmir', 'İzmir'],
])('a search for "%s" finds %s', (query, expected) => {
  expect(searchCities(query).map(({ name }) => name)).toContain(expected);
});

test('an exact name comes before larger cities', () => {
  expect(searchCities('porto')[0]).toMatchObject({
    name: 'Porto',
    country: 'Portugal',
  });
});

test('an unknown name finds nothing', () => {
  expect(searchCities('atlantis')).toEqual([]);
});

test('every letter of every city folds to ASCII', () => {
  const letters = new Set(CITY_ROWS.flatMap(([name]) => name.match(/\p{L}/gu)));

  expect(
    [...letters].filter(letter => !/^ [a-z]*$/.test(toSearchText(letter))),
  ).toEqual([]);
});

test('a position in Lisbon is named Lisbon', () => {
  expect(findNearestCity({ lat: 38.71, lng: -9.13 }).name).toBe('Lisbon');
});

test('a position far from any city has no name', () => {
  expect(findNearestCity({ lat: 35, lng: -40 })).toBeNull();
});
