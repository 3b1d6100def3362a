import { i18n } from '../../../i18n';
import { getServices } from '../../../services/registry';
import { showError, showSnackbar } from '../../../store/snackbarStore';
import { logError } from '../../../utils/logger';
import {
  buildReminders,
  CONFIRM_ACTION_ID,
  LEAVE_ACTION_ID,
  REMINDER_ID_PREFIX,
} from '../model/reminders';
import { usePlansStore } from './usePlansStore';

// Runs are chained, so that an older one cannot schedule what a newer one has cancelled.
let lastRun = Promise.resolve();

async function replaceReminders(upcomingPlans) {
  const { notifications } = getServices();
  // iOS refuses to schedule a notification without the permission.
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const reminders = isPermitted ? buildReminders(upcomingPlans) : [];
  const obsoleteIds = (await notifications.getScheduledIds()).filter(
    id =>
      id.startsWith(REMINDER_ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id),
  );
  for (const id of obsoleteIds) {
    await notifications.cancel(id);
  }
  for (const reminder of reminders) {
    await notifications.schedule(reminder);
  }
}

/** Makes the phone's scheduled reminders match `upcomingPlans`, in the background. */
export function scheduleReminders(upcomingPlans) {
  lastRun = lastRun.then(() => replaceReminders(upcomingPlans)).catch(logError);
}

/** Handles a press on a button of the "Still coming?" notification. Never rejects. */
export async function answerReminder({ planId, actionId }) {
  const { confirmAttendance, leavePlan } = usePlansStore.getState();
  try {
    if (actionId === CONFIRM_ACTION_ID) {
      await confirmAttendance(planId);
      showSnackbar(i18n.t('plans.attendance.confirmed'));
    } else if (actionId === LEAVE_ACTION_ID) {
      await leavePlan(planId);
      showSnackbar(i18n.t('plans.attendance.left'));
    }
  } catch (error) {
    showError(error, { onRetry: () => answerReminder({ planId, actionId }) });
  }
}
