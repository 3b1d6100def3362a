import {
  addDays,
  isWeekend,
  nextMonday,
  nextSaturday,
  startOfDay,
} from 'date-fns';

import rules from '../../../constants/rules.json';

export const DATE_PRESETS = ['any', 'today', 'tomorrow', 'weekend', 'week'];

/** `date` is one of `DATE_PRESETS`, or the ISO string of a chosen day. */
export const DEFAULT_FILTERS = {
  vibeMode: false,
  date: 'any',
  categories: [],
  radiusKm: rules.limits.defaultRadiusKm,
};

const DAYS_PER_WEEK = 7;

/** Returns the local days that `date` selects as `[start, end)`. */
export function getDateRange(date, now) {
  const today = startOfDay(now);
  switch (date) {
    case 'today':
      return [today, addDays(today, 1)];
    case 'tomorrow':
      return [addDays(today, 1), addDays(today, 2)];
    case 'weekend':
      return [
        isWeekend(today) ? today : nextSaturday(today),
        nextMonday(today),
      ];
    case 'week':
      return [today, addDays(today, DAYS_PER_WEEK)];
    default:
      return [startOfDay(date), addDays(startOfDay(date), 1)];
  }
}

export function hasDateFilter({ vibeMode, date }) {
  return !vibeMode && date !== 'any';
}

export function hasFilter(filters) {
  return hasDateFilter(filters) || filters.categories.length > 0;
}

export function toQueryParams(filters) {
  const { vibeMode, categories, radiusKm, date } = filters;
  const params = { vibeMode, radiusKm, category: categories };
  if (!hasDateFilter(filters)) {
    return params;
  }
  const [start, end] = getDateRange(date, new Date());
  return {
    ...params,
    startsAfter: start.toISOString(),
    startsBefore: end.toISOString(),
  };
}
