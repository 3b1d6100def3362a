import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  isThisYear,
} from 'date-fns';
import { getLocales, uses24HourClock } from 'react-native-localize';

import { i18n, isolateValue } from '.';

const DAYS_PER_WEEK = 7;
// Spanish writes "y" as "e" before the vowel i: "Café e Historia".
const SPANISH_Y_BEFORE_I = / y (?=h?[ií][^aeou])/i;
const RELATIVE_DAY_KEYS = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

// Constructing an Intl formatter crosses into native code on Hermes.
const formatterCache = new Map();

/** The app's language, with the phone's region when the phone has that language too. */
export function getLocale() {
  const { language } = i18n;
  const region = getLocales().find(
    locale => locale.languageCode === language,
  )?.countryCode;
  return region ? `${language}-${region}` : language;
}

function getFormatter(Formatter, options) {
  // i18next interpolates counts in Latin digits, and the date pickers are Gregorian.
  const locale = `${getLocale()}-u-ca-gregory-nu-latn`;
  const type = Formatter === Intl.DateTimeFormat ? 'date' : 'number';
  const cacheKey = JSON.stringify([type, locale, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Formatter(locale, options));
  }
  return formatterCache.get(cacheKey);
}

function formatInstant(date, options) {
  return getFormatter(Intl.DateTimeFormat, options).format(new Date(date));
}

function getTimeOptions() {
  return uses24HourClock()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

function getDayOptions(date, month) {
  return {
    day: 'numeric',
    month,
    ...(!isThisYear(date) && { year: 'numeric' }),
  };
}

/** 11:00 */
export function formatTime(date) {
  return formatInstant(date, getTimeOptions());
}

/** 16 January */
export function formatDate(date) {
  return formatInstant(date, getDayOptions(date, 'long'));
}

/** 16 January 2027 */
export function formatFullDate(date) {
  return formatInstant(date, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** Saturday 16 January */
export function formatLongDate(date) {
  return formatInstant(date, {
    weekday: 'long',
    ...getDayOptions(date, 'long'),
  });
}

/** 16 Jan */
export function formatShortDate(date) {
  return formatInstant(date, getDayOptions(date, 'short'));
}

/** Sat */
function formatWeekday(date) {
  return formatInstant(date, { weekday: 'short' });
}

/** Sat 11:00 */
export function formatWeekdayTime(date) {
  return formatInstant(date, { weekday: 'short', ...getTimeOptions() });
}

/** Sat 16 Jan, 11:00 */
export function formatDateTime(date) {
  return formatInstant(date, {
    weekday: 'short',
    ...getDayOptions(date, 'short'),
    ...getTimeOptions(),
  });
}

/** Yesterday, Today, Tomorrow, or the long date. */
export function formatDay(date) {
  const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, new Date())];
  return key ? i18n.t(key) : formatLongDate(date);
}

/** now, 2 min, 1 h, Sun, 16 Jan */
export function formatElapsed(date) {
  const now = new Date();
  const minutes = differenceInMinutes(now, date);
  const hours = differenceInHours(now, date);
  if (minutes < 1) {
    return i18n.t('format.now');
  }
  if (hours < 1) {
    return i18n.t('format.minutes', { minutes });
  }
  if (hours < 24) {
    return i18n.t('format.hours', { hours });
  }
  return differenceInCalendarDays(now, date) < DAYS_PER_WEEK
    ? formatWeekday(date)
    : formatShortDate(date);
}

/** 0:18 */
export function formatDuration(durationMs) {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatNumber(value) {
  return getFormatter(Intl.NumberFormat, {}).format(value);
}

export function formatPrice(amount, currency) {
  return getFormatter(Intl.NumberFormat, {
    style: 'currency',
    currency,
  }).format(amount);
}

export function formatDistance(distanceKm) {
  return i18n.t('format.distance', { distance: formatNumber(distanceKm) });
}

/** "a, b and c", from translated patterns because Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length < 2) {
    return items[0] ?? '';
  }
  const start = items
    .slice(0, -1)
    .reduce((first, second) => i18n.t('format.listMiddle', { first, second }));
  const list = i18n.t('format.listEnd', { first: start, second: items.at(-1) });
  return i18n.language === 'es'
    ? list.replace(SPANISH_Y_BEFORE_I, ' e ')
    : list;
}

/** "a · b", without the empty parts. */
export function joinDetails(parts) {
  return parts.filter(Boolean).map(isolateValue).join(' · ');
}
