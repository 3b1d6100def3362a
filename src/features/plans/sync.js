import { i18n } from '../../i18n';
import { subscribe } from '../../services/realtime';
import { logError } from '../../utils/logger';
import { useNotificationsStore } from '../notifications/store/useNotificationsStore';
import { useSettingsStore } from '../settings/store/useSettingsStore';
import { selectPlansWithMember } from './store/planCache';
import { scheduleReminders } from './store/reminderActions';
import { usePlansStore } from './store/usePlansStore';

function reloadPlan(planId) {
  usePlansStore.getState().loadPlan(planId).catch(logError);
}

function reloadUpcomingPlans() {
  usePlansStore.getState().loadUpcomingPlans().catch(logError);
}

function reloadPlansWithMember({ userId }) {
  const plans = selectPlansWithMember(usePlansStore.getState(), userId);
  new Set(plans.map(({ id }) => id)).forEach(reloadPlan);
}

function updateReminders() {
  const { upcomingPlans } = usePlansStore.getState();
  const { notificationPreferences } = useSettingsStore.getState();
  const isEnabled = notificationPreferences?.plans !== false;
  scheduleReminders(isEnabled && upcomingPlans ? upcomingPlans : []);
}

function updateRemindersOnChange(store, field) {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) {
      updateReminders();
    }
  });
}

export function startSync({ stage }) {
  if (stage !== 'member') {
    scheduleReminders([]);
    return () => {};
  }
  reloadUpcomingPlans();
  useSettingsStore.getState().loadNotificationPreferences().catch(logError);
  i18n.on('languageChanged', updateReminders);
  const stopFunctions = [
    () => i18n.off('languageChanged', updateReminders),
    subscribe('connected', reloadUpcomingPlans),
    subscribe('plan_update', ({ planId }) => reloadPlan(planId)),
    subscribe('user_unavailable', reloadPlansWithMember),
    updateRemindersOnChange(usePlansStore, 'upcomingPlans'),
    updateRemindersOnChange(useSettingsStore, 'notificationPreferences'),
    updateRemindersOnChange(useNotificationsStore, 'permission'),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
