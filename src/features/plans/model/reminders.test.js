import {
  buildHostedPlan,
  buildJoinedPlan,
  getInstantInHours,
} from '../testing';
import { buildReminders } from './reminders';

test('reminders are due 24 hours and 2 hours before the start', () => {
  const reminders = buildReminders([
    buildJoinedPlan({ startsAt: '2099-01-16T11:00:00Z' }),
  ]);

  expect(reminders.map(({ date }) => date.toISOString())).toEqual([
    '2099-01-15T11:00:00.000Z',
    '2099-01-16T09:00:00.000Z',
  ]);
});

test('a reminder whose time has passed is left out', () => {
  const reminders = buildReminders([
    buildJoinedPlan({ startsAt: getInstantInHours(5) }),
  ]);

  expect(reminders.map(({ title }) => title)).toEqual([
    'Your Plan starts in 2 hours',
  ]);
});

test('the first reminder asks a member whether she is coming', () => {
  const [reminder] = buildReminders([buildJoinedPlan()]);

  expect(reminder).toMatchObject({
    title: 'Still coming?',
    actions: [{ title: "Yes, I'm coming" }, { title: "I can't make it" }],
  });
});

test.each([
  ['the host', buildHostedPlan()],
  ['a confirmed member', buildJoinedPlan({ isConfirmed: true })],
])('%s is not asked', (_, plan) => {
  expect(buildReminders([plan])[0].actions).toBeUndefined();
});

test('no reminder holds the exact spot', () => {
  expect(JSON.stringify(buildReminders([buildJoinedPlan()]))).not.toContain(
    'Rua Secreta',
  );
});

test('the reminders fit the 64 that iOS keeps', () => {
  const plans = Array.from({ length: 40 }, (_, index) =>
    buildJoinedPlan({ id: `plan-${index}` }),
  );

  expect(buildReminders(plans)).toHaveLength(60);
});
