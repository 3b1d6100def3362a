import { buildPlan } from '../testing';
import { buildListRows, groupPlansByPin } from './listRows';

function buildPlanOnDay(day, index) {
  return buildPlan({
    id: `plan-${index}`,
    startsAt: new Date(2027, 0, day, 10 + index).toISOString(),
  });
}

test('rows have one heading per day and one promotion', () => {
  const rows = buildListRows([16, 16, 17, 17].map(buildPlanOnDay));

  expect(rows.map(row => row.type)).toEqual([
    'day',
    'plan',
    'plan',
    'day',
    'plan',
    'promotion',
    'plan',
  ]);
});

test('Vibe groups have no day heading', () => {
  const rows = buildListRows([buildPlan({ vibeMode: true, startsAt: null })]);

  expect(rows.map(row => row.type)).toEqual(['plan', 'promotion']);
});

test('Plans at one position share a pin', () => {
  const plans = [
    buildPlan(),
    buildPlan({ pin: { lat: 38.8, lng: -9.38 } }),
    buildPlan(),
  ];

  expect(groupPlansByPin(plans).map(group => group.plans.length)).toEqual([
    2, 1,
  ]);
});
