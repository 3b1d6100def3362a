import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../services/ServicesContext';
import { useCurrentUser } from '../../../../store/sessionStore';
import { showError, showSnackbar } from '../../../../store/snackbarStore';
import { formatLocation, formatShareMessage } from '../../model/planText';

function ToolRow({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} color="primary" />
      <Text variant="smallStrong" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

export function MeetupTools({ plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <View style={styles.tools}>
      <ToolRow
        icon="calendar-plus"
        label={t('plans.detail.addToCalendar')}
        onPress={addEvent.run}
      />
      <ToolRow
        icon="shield-check-outline"
        label={t('plans.detail.tellSomeone')}
        onPress={sharePlan.run}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tools: { gap: spacing.sm },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
}));
