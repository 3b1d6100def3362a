import CITY_ROWS from '../../assets/cities.json';
import { LANGUAGES } from '../../i18n/languages';
import {
  findNearestCity,
  getCountryName,
  getFlagEmoji,
  searchCities,
  toSearchText,
} from './cities';

test.each([
  ['sao paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['  LISB', 'Lisbon'],
  ['saint etienne', 'Saint-Étienne'],
  ['İzmir', 'İzmir'],
])('a search for "%s" finds %s', (query, expected) => {
  expect(searchCities(query, 'en').map(({ name }) => name)).toContain(expected);
});

test('an exact name comes before larger cities', () => {
  expect(searchCities('porto', 'en')[0]).toMatchObject({
    name: 'Porto',
    countryCode: 'PT',
  });
});

test.each([
  ['Deutschland', 'de', 'Berlin'],
  ['日本', 'ja', 'Tokyo'],
  ['مصر', 'ar', 'Cairo'],
])('the country "%s" in %s finds %s first', (query, language, expected) => {
  expect(searchCities(query, language)[0].name).toBe(expected);
});

test.each(LANGUAGES)('every country has a name in $code', ({ code }) => {
  expect(
    CITY_ROWS.filter(([, countryCode]) => !getCountryName(countryCode, code)),
  ).toEqual([]);
});

test('a country code gives its flag', () => {
  expect(getFlagEmoji('PT')).toBe('🇵🇹');
});

test('an unknown name finds nothing', () => {
  expect(searchCities('atlantis', 'en')).toEqual([]);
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
