import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';

/** Tells her when other members cannot see her. */
export function VisibilityBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, isPaused } = useCurrentUser();
  const updateUser = useSessionStore(session => session.updateUser);
  const resumeProfile = useAction(() => updateUser({ isPaused: false }));

  if (state === 'pending_review') {
    return (
      <Banner
        icon="timer-sand"
        tone="warning"
        message={t('discover.inReview')}
        style={styles.banner}
      />
    );
  }
  if (!isPaused) return null;
  return (
    <Banner
      icon="pause-circle-outline"
      tone="neutral"
      message={t('discover.paused')}
      action={{
        label: t('discover.resume'),
        onPress: () => resumeProfile.run(),
      }}
      style={styles.banner}
    />
  );
}

const useStyles = createStyles(() => ({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
}));
