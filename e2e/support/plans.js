import { addHours, startOfMinute } from 'date-fns';

import { anonymousApi, createMember } from './api';

export const SPOT_TEXT = 'Café Amendoeira, the long table upstairs';

// Far from the demo data, so that a test's Plans appear in no screenshot.
const TEST_LOCATION = { lat: 41.15, lng: -8.61, cityName: 'Porto' };

export function createPlanMembers(firstNames, fields = {}) {
  return Promise.all(
    firstNames.map((firstName, index) =>
      createMember({
        ...TEST_LOCATION,
        firstName,
        portraitNumber: index + 4,
        ...fields,
      }),
    ),
  );
}

export function getInstantInHours(hours) {
  return startOfMinute(addHours(new Date(), hours)).toISOString();
}

export async function approveMember(host, plan, member) {
  await member.api.post(`/plans/${plan.id}/join`);
  await host.api.post(`/plans/${plan.id}/requests/${member.id}/approve`);
}

/** Creates a meetup in three days in which each of `members` has a seat. */
export async function createPlan(host, { members = [], ...fields } = {}) {
  const plan = await host.api.post('/plans', {
    clientId: crypto.randomUUID(),
    title: 'Pancakes and new faces',
    category: 'brunch',
    description: "Come hungry, and come on your own: that's the idea.",
    startsAt: getInstantInHours(72),
    areaName: 'Cedofeita',
    spotText: SPOT_TEXT,
    capacity: 4,
    ...fields,
  });
  for (const member of members) {
    await approveMember(host, plan, member);
  }
  return plan;
}

export function movePlan(plan, hoursFromNow) {
  return anonymousApi.put(`/dev/plans/${plan.id}/schedule`, {
    startsAt: getInstantInHours(hoursFromNow),
  });
}

export function toDetailRoute(plan) {
  return { route: 'PlanDetail', params: { planId: plan.id } };
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true });
}
