import { format } from 'date-fns';

import { DEFAULT_FILTERS, getDateRange, toQueryParams } from './filters';

const WEDNESDAY = new Date(2027, 0, 13, 15);
const SUNDAY = new Date(2027, 0, 17, 15);

test.each([
  ['today', WEDNESDAY, ['13 00:00', '14 00:00']],
  ['tomorrow', WEDNESDAY, ['14 00:00', '15 00:00']],
  ['weekend', WEDNESDAY, ['16 00:00', '18 00:00']],
  ['weekend', SUNDAY, ['17 00:00', '18 00:00']],
  ['week', WEDNESDAY, ['13 00:00', '20 00:00']],
  [SUNDAY.toISOString(), WEDNESDAY, ['17 00:00', '18 00:00']],
])('date=%s at %s selects whole local days', (date, now, expected) => {
  expect(getDateRange(date, now).map(day => format(day, 'd HH:mm'))).toEqual(
    expected,
  );
});

test('Vibe groups ignore the date filter', () => {
  const params = toQueryParams({
    ...DEFAULT_FILTERS,
    vibeMode: true,
    date: 'today',
  });

  expect(params).toEqual({ vibeMode: true, radiusKm: 25, category: [] });
});
