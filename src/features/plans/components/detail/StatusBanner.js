import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/common';
import { getViewerState } from '../../model/planState';

const APPEARANCES = {
  cancelled: { tone: 'danger', icon: 'calendar-remove-outline' },
  past: { tone: 'neutral', icon: 'history' },
  started: { tone: 'neutral', icon: 'clock-outline' },
  declined: { tone: 'neutral', icon: 'information-outline' },
  removed: { tone: 'neutral', icon: 'information-outline' },
  requested: { tone: 'warning', icon: 'timer-sand' },
  waitlisted: { tone: 'warning', icon: 'account-clock-outline' },
  invited: { tone: 'primary', icon: 'email-outline' },
};

export function StatusBanner({ plan }) {
  const { t } = useTranslation();
  const viewerState = getViewerState(plan);
  const appearance = APPEARANCES[viewerState];
  if (!appearance) {
    return null;
  }
  const message =
    plan.vibeMode && viewerState === 'cancelled'
      ? t('systemMessages.vibe_group_closed')
      : t(`plans.banners.${viewerState}`, { position: plan.waitlistPosition });
  return <Banner {...appearance} message={message} />;
}
