import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../services/ServicesContext';
import { useCurrentUser } from '../../../../store/sessionStore';
import { showError, showSnackbar } from '../../../../store/snackbarStore';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatLocation, formatShareMessage } from '../../model/planText';

function Tool({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} color="primary" />
      <Text variant="smallStrong" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MeetupTools({ plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { calendar, share, system } = useServices();
  const viewerId = useCurrentUser().id;

  function showCalendarError(error) {
    if (error.code === 'permission_denied') {
      showSnackbar(t('plans.detail.calendarDenied'), {
        action: {
          label: t('common.openSettings'),
          onPress: () => system.openSettings(),
        },
      });
    } else {
      showError(error);
    }
  }

  const addEvent = useAction(
    () =>
      calendar.addEvent({
        title: plan.title,
        startsAt: new Date(plan.startsAt),
        endsAt: plan.endsAt && new Date(plan.endsAt),
        location: formatLocation(plan),
        notes: plan.description,
      }),
    { onError: showCalendarError },
  );
  const sharePlan = useAction(() =>
    share.shareText(formatShareMessage(plan, viewerId)),
  );

  return (
    <View style={[styles.tools, !isNarrow && styles.row]}>
      <Tool
        icon="calendar-plus"
        label={t('plans.detail.addToCalendar')}
        onPress={addEvent.run}
      />
      <Tool
        icon="shield-check-outline"
        label={t('plans.detail.tellSomeone')}
        onPress={sharePlan.run}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tools: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.ms,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
}));
