import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns';

import { buildHostedPlan, getInstantInHours } from '../testing';
import {
  createPlanSchema,
  getChangedFields,
  getNextOccurrence,
  getSavedValues,
} from './planForm';

const user = { lat: 38.72, lng: -9.14 };

function buildValues(fields, plan = buildHostedPlan()) {
  return { ...getSavedValues({ user, plan }), ...fields };
}

describe('getNextOccurrence', () => {
  const startsAt = new TZDate(2027, 2, 21, 11, 0, 'Europe/Berlin');

  test('keeps 11:00 in Berlin across the start of daylight saving time', () => {
    const next = getNextOccurrence(
      { startsAt, endsAt: null },
      new TZDate(2027, 2, 22, 'Europe/Berlin'),
    );

    expect(next.startsAt.getTime()).toBe(Date.parse('2027-03-28T09:00:00Z'));
  });

  test('skips the weeks that have passed', () => {
    const next = getNextOccurrence(
      { startsAt, endsAt: addHours(startsAt, 2) },
      new TZDate(2027, 3, 4, 11, 30, 'Europe/Berlin'),
    );

    expect(next.endsAt.getTime()).toBe(Date.parse('2027-04-11T11:00:00Z'));
  });
});

describe('createPlanSchema', () => {
  test.each([
    [{ startsAt: new Date('2020-01-01') }, 'errors.start_in_past'],
    [{ startsAt: null }, 'plans.form.startRequired'],
    [{ endsAt: new Date('2020-01-01') }, 'errors.end_before_start'],
    [{ title: '  ' }, 'plans.form.titleRequired'],
    [{ title: 'x'.repeat(81) }, 'errors.too_long'],
  ])('refuses %j', async (fields, expected) => {
    await expect(
      createPlanSchema().validate(buildValues(fields)),
    ).rejects.toThrow(expected);
  });

  test('accepts the unchanged start of a Plan that has begun', async () => {
    const plan = buildHostedPlan({ startsAt: getInstantInHours(-1) });

    expect(await createPlanSchema(plan).isValid(buildValues({}, plan))).toBe(
      true,
    );
  });

  test('ignores the hidden time and spot of a Vibe group', async () => {
    const values = buildValues({
      vibeMode: true,
      startsAt: null,
      spotText: 'x'.repeat(300),
    });

    expect(await createPlanSchema().isValid(values)).toBe(true);
  });
});

test('getChangedFields holds only what differs', () => {
  const savedValues = buildValues();

  expect(
    getChangedFields(savedValues, { ...savedValues, capacity: 8 }),
  ).toEqual({ capacity: 8 });
});
