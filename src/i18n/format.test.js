import { uses24HourClock } from 'react-native-localize';

import { i18n } from '.';
import {
  formatDate,
  formatDay,
  formatDuration,
  formatElapsed,
  formatList,
  formatPrice,
  formatTime,
} from './format';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12, 0) });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['en', '16 January'],
  ['de', '16. Januar'],
  ['ja', '1月16日'],
  ['ar', '16 يناير'],
])('formats a date in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate(new Date(2027, 0, 16))).toBe(expected);
});

test('adds the year to a date in another year', () => {
  expect(formatDate(new Date(2026, 0, 16))).toBe('16 January 2026');
});

test("follows the phone's 24-hour setting in a language that defaults to 12 hours", async () => {
  await i18n.changeLanguage('hi');

  expect(formatTime(new Date(2027, 0, 16, 18, 5))).toBe('18:05');
});

test("follows the phone's 12-hour setting in a region that defaults to 24 hours", () => {
  uses24HourClock.mockReturnValueOnce(false);

  expect(formatTime(new Date(2027, 0, 16, 18, 5))).toMatch(/^6:05\spm$/);
});

test.each([
  [10, 'Yesterday'],
  [11, 'Today'],
  [12, 'Tomorrow'],
])('names January %i as %s', (day, expected) => {
  expect(formatDay(new Date(2027, 0, day, 23, 59))).toBe(expected);
});

test.each([
  ['now', new Date(2027, 0, 11, 12, 5)],
  ['2 min', new Date(2027, 0, 11, 11, 58)],
  ['3 h', new Date(2027, 0, 11, 9, 0)],
  ['Sat', new Date(2027, 0, 9)],
  ['2 Jan', new Date(2027, 0, 2)],
])('formats the elapsed time as %s', (expected, date) => {
  expect(formatElapsed(date.toISOString())).toBe(expected);
});

test('rounds a duration up into the next minute', () => {
  expect(formatDuration(59_700)).toBe('1:00');
});

test('formats a price in German', async () => {
  await i18n.changeLanguage('de');

  expect(formatPrice(59.99, 'EUR')).toMatch(/^59,99\s€$/);
});

test.each([
  [[], ''],
  [['coffee'], 'coffee'],
  [['coffee', 'books'], 'coffee and books'],
  [['coffee', 'hiking', 'books'], 'coffee, hiking and books'],
])('formats the list %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [['Café', 'Yoga'], 'Café y Yoga'],
  [['Café', 'Historia'], 'Café e Historia'],
])('formats the Spanish list %j', async (items, expected) => {
  await i18n.changeLanguage('es');

  expect(formatList(items)).toBe(expected);
});
