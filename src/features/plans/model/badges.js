import { i18n } from '../../../i18n';
import { getViewerState, hasStarted } from './planState';

const TONES = {
  cancelled: 'danger',
  hosting: 'success',
  going: 'success',
  requested: 'warning',
  waitlisted: 'warning',
  invited: 'primary',
  full: 'neutral',
};

/** Returns the props of the Badge that tells where she stands, or null if none applies. */
export function getStatusBadge(plan) {
  const viewerState = getViewerState(plan);
  if (viewerState === 'hosting' && plan.requestCount > 0 && !hasStarted(plan)) {
    return {
      tone: 'primary',
      label: i18n.t('plans.requests.count', { count: plan.requestCount }),
    };
  }
  if (viewerState === 'going' && plan.vibeMode) {
    return { tone: 'success', label: i18n.t('plans.status.joined') };
  }
  if (viewerState === 'going' && plan.isConfirmed) {
    return { tone: 'success', label: i18n.t('plans.status.confirmed') };
  }
  const tone = TONES[viewerState];
  return tone ? { tone, label: i18n.t(`plans.status.${viewerState}`) } : null;
}
