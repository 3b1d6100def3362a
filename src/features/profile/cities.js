import removeAccents from 'remove-accents';

import CITY_ROWS from '../../assets/cities.json';
import COUNTRY_NAMES from '../../assets/countries.json';

const MAX_RESULT_COUNT = 20;
// About 55 km. Beyond it, a city's name would misstate where the member is.
const MAX_NEARBY_DEGREES = 0.5;

const COMBINING_MARKS = /[\u0300-\u036f]/g;

let searchIndex = null;

function toCity([name, countryCode, lat, lng]) {
  return { name, country: COUNTRY_NAMES[countryCode], lat, lng };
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

/** Cities with a word that starts with `query`: exact names first, then by size. */
export function searchCities(query) {
  searchIndex ??= CITY_ROWS.map(row => ({ row, text: toSearchText(row[0]) }));
  const searchText = toSearchText(query);
  const matches = searchIndex.filter(({ text }) => text.includes(searchText));
  return [
    ...matches.filter(({ text }) => text === searchText),
    ...matches.filter(({ text }) => text !== searchText),
  ]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ row }) => toCity(row));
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
