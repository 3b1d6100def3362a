import { isFuture, subHours } from 'date-fns';

import { i18n } from '../../../i18n';
import { formatTime, formatWeekdayTime } from '../../../i18n/format';
import { CONFIRMATION_LEAD_HOURS, isHost } from './planState';

export const REMINDER_ID_PREFIX = 'plan-reminder:';
export const CONFIRM_ACTION_ID = 'plan-confirm';
export const LEAVE_ACTION_ID = 'plan-leave';

const FINAL_LEAD_HOURS = 2;
// iOS keeps 64 scheduled notifications, and each Plan takes two.
const MAX_PLAN_COUNT = 30;

function buildReminder(plan, leadHours, content) {
  return {
    id: `${REMINDER_ID_PREFIX}${plan.id}:${leadHours}h`,
    date: subHours(plan.startsAt, leadHours),
    channel: { id: 'plans', name: i18n.t('tabs.plans') },
    data: { planId: plan.id },
    ...content,
  };
}

function getFirstReminderContent(plan) {
  const values = {
    title: plan.title,
    time: formatWeekdayTime(plan.startsAt),
    area: plan.areaName,
  };
  const body = i18n.t('plans.reminders.body', values);
  if (isHost(plan) || plan.isConfirmed) {
    return { title: i18n.t('plans.reminders.tomorrow'), body };
  }
  return {
    title: i18n.t('plans.attendance.title'),
    body,
    actions: [
      { id: CONFIRM_ACTION_ID, title: i18n.t('plans.attendance.yes') },
      { id: LEAVE_ACTION_ID, title: i18n.t('plans.attendance.no') },
    ],
  };
}

function getFinalReminderContent(plan) {
  const values = {
    title: plan.title,
    time: formatTime(plan.startsAt),
    area: plan.areaName,
  };
  return {
    title: i18n.t('plans.reminders.soon'),
    body: i18n.t('plans.reminders.body', values),
  };
}

/** Returns the notifications still due for `upcomingPlans`, which are sorted by start. */
export function buildReminders(upcomingPlans) {
  return upcomingPlans
    .slice(0, MAX_PLAN_COUNT)
    .flatMap(plan => [
      buildReminder(
        plan,
        CONFIRMATION_LEAD_HOURS,
        getFirstReminderContent(plan),
      ),
      buildReminder(plan, FINAL_LEAD_HOURS, getFinalReminderContent(plan)),
    ])
    .filter(reminder => isFuture(reminder.date));
}
