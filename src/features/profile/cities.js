import removeAccents from 'remove-accents';

import CITY_ROWS from '../../assets/cities.json';
import COUNTRY_NAMES_BY_LANGUAGE from '../../assets/countries.json';

const MAX_RESULT_COUNT = 20;
// About 55 km. Beyond it, a city's name would misstate where the member is.
const MAX_NEARBY_DEGREES = 0.5;

// From the letter A to the regional indicator A. Two indicators make a flag.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

const COMBINING_MARKS = /[\u0300-\u036f]/g;

let searchIndex = null;

function toCity([name, countryCode, lat, lng]) {
  return { name, countryCode, lat, lng };
}

export function getCountryName(countryCode, language) {
  return COUNTRY_NAMES_BY_LANGUAGE[language][countryCode];
}

export function getFlagEmoji(countryCode) {
  return String.fromCodePoint(
    ...[...countryCode].map(
      letter => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );
}

/** Lower case without accents or punctuation; each word follows a space. */
export function toSearchText(text) {
  // Decomposition drops most accents; removeAccents folds letters such as ł and ø.
  const words = removeAccents(
    text.normalize('NFD').replace(COMBINING_MARKS, ''),
  )
    .toLowerCase()
    .split(/[\s.,'’-]+/);
  return ` ${words.filter(Boolean).join(' ')}`;
}

function findCountryCodes(searchText, language) {
  return Object.entries(COUNTRY_NAMES_BY_LANGUAGE[language])
    .filter(([, name]) => toSearchText(name).includes(searchText))
    .map(([code]) => code);
}

/**
 * Exact names, then names with a word that starts with `query`, then the cities of
 * a matching country: names are mostly English, so that is the way in from another script.
 */
export function searchCities(query, language) {
  searchIndex ??= CITY_ROWS.map(row => ({
    city: toCity(row),
    text: toSearchText(row[0]),
  }));
  const searchText = toSearchText(query);
  const countryCodes = findCountryCodes(searchText, language);
  const matches = new Set([
    ...searchIndex.filter(({ text }) => text === searchText),
    ...searchIndex.filter(({ text }) => text.includes(searchText)),
    ...searchIndex.filter(({ city }) =>
      countryCodes.includes(city.countryCode),
    ),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT).map(({ city }) => city);
}

/** The closest listed city, or null when none is nearby. */
export function findNearestCity({ lat, lng }) {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  let nearestRow = null;
  let nearestDegrees = MAX_NEARBY_DEGREES;
  for (const row of CITY_ROWS) {
    const [, , cityLat, cityLng] = row;
    const degrees = Math.hypot(cityLat - lat, (cityLng - lng) * longitudeScale);
    if (degrees < nearestDegrees) {
      nearestRow = row;
      nearestDegrees = degrees;
    }
  }
  return nearestRow && toCity(nearestRow);
}
