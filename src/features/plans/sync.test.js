import { waitFor } from '@testing-library/react-native';

import { dispatchEvent } from '../../services/realtime';
import { getServices } from '../../services/registry';
import { useSessionStore } from '../../store/sessionStore';
import { apiFailure, mockApi, signInAs } from '../../testing';
import { useNotificationsStore } from '../notifications/store/useNotificationsStore';
import { useSettingsStore } from '../settings/store/useSettingsStore';
import { usePlansStore } from './store/usePlansStore';
import { startSync } from './sync';
import { buildJoinedPlan, buildPage, buildPlan, HOST } from './testing';

const plan = buildJoinedPlan({ startsAt: '2099-01-16T11:00:00Z' });
let scheduledDates;
let stopSync;

function waitForReminders(expected) {
  return waitFor(() =>
    expect(Object.fromEntries(scheduledDates)).toEqual(expected),
  );
}

beforeEach(async () => {
  signInAs();
  scheduledDates = new Map([['another-feature', 'kept']]);
  const { notifications } = getServices();
  notifications.getScheduledIds.mockImplementation(async () => [
    ...scheduledDates.keys(),
  ]);
  notifications.schedule.mockImplementation(async ({ id, date }) =>
    scheduledDates.set(id, date.toISOString()),
  );
  notifications.cancel.mockImplementation(async id =>
    scheduledDates.delete(id),
  );
  mockApi({
    'GET /me/plans': buildPage([plan]),
    'GET /me/notification-preferences': { plans: true },
  });
  stopSync = startSync({ stage: 'member' });
  await waitFor(() => expect(scheduledDates.size).toBe(3));
});

afterEach(() => stopSync());

test('a new start reschedules both reminders', async () => {
  mockApi({ 'GET /plans/:id': { ...plan, startsAt: '2099-01-20T11:00:00Z' } });

  dispatchEvent({ type: 'plan_update', planId: plan.id });

  await waitForReminders({
    'another-feature': 'kept',
    'plan-reminder:plan-1:24h': '2099-01-19T11:00:00.000Z',
    'plan-reminder:plan-1:2h': '2099-01-20T09:00:00.000Z',
  });
});

test.each([
  ['a cancellation', { ...plan, state: 'cancelled' }],
  ['a removal', buildPlan({ myStatus: 'removed' })],
])('%s cancels the reminders', async (_, updatedPlan) => {
  mockApi({ 'GET /plans/:id': updatedPlan });

  dispatchEvent({ type: 'plan_update', planId: plan.id });

  await waitForReminders({ 'another-feature': 'kept' });
});

test('turning off Plan notifications cancels the reminders', async () => {
  useSettingsStore.setState({ notificationPreferences: { plans: false } });

  await waitForReminders({ 'another-feature': 'kept' });
});

test('granting the notification permission schedules the reminders', async () => {
  // iOS refuses the reminders that are scheduled before she allows notifications.
  scheduledDates.clear();

  useNotificationsStore.setState({ permission: 'granted' });

  await waitForReminders({
    'plan-reminder:plan-1:24h': '2099-01-15T11:00:00.000Z',
    'plan-reminder:plan-1:2h': '2099-01-16T09:00:00.000Z',
  });
});

test('nothing is scheduled without the notification permission', async () => {
  getServices().notifications.getPermission.mockResolvedValue('denied');

  await useNotificationsStore.getState().refreshPermission();

  await waitForReminders({ 'another-feature': 'kept' });
});

test('logging out leaves no reminder', async () => {
  getServices().notifications.cancelAll.mockImplementation(async () =>
    scheduledDates.clear(),
  );

  await useSessionStore.getState().clearSession();

  await waitForReminders({});
});

test('a suspension cancels the reminders', async () => {
  stopSync();

  stopSync = startSync({ stage: 'restricted' });

  await waitForReminders({ 'another-feature': 'kept' });
});

test('a block drops the cached Plans of that host', async () => {
  mockApi({
    'GET /plans/:id': apiFailure(404, 'not_found'),
    'GET /me/plans': buildPage([plan]),
  });
  await usePlansStore.getState().loadList({ tab: 'joined' });

  dispatchEvent({ type: 'user_unavailable', userId: HOST.id });

  await waitFor(() =>
    expect(usePlansStore.getState().lists.joined.plans).toEqual([]),
  );
});
