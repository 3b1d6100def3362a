import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AvatarStack,
  Badge,
  Card,
  Text,
  Touchable,
} from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';
import {
  formatDateTime,
  formatWeekdayTime,
  joinDetails,
} from '../../../i18n/format';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getStatusBadge } from '../model/badges';
import { isClosed } from '../model/planState';
import { formatArea, formatSeats } from '../model/planText';
import { CategoryArt } from './CategoryArt';

function getHeadingColor(plan) {
  if (isClosed(plan)) {
    return 'textSecondary';
  }
  return plan.vibeMode ? 'premium' : 'primary';
}

/**
 * Under a day heading, `showDate={false}` shortens the date to the weekday.
 * `actions` are buttons below the pressable summary.
 */
export function PlanCard({
  plan,
  showDate = true,
  compact = false,
  actions,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsNarrow() || compact;
  const formatStart = showDate ? formatDateTime : formatWeekdayTime;
  const heading = plan.vibeMode
    ? t('plans.vibeGroup')
    : formatStart(plan.startsAt);
  const badge = getStatusBadge(plan);
  const area = formatArea(plan);
  const seats = formatSeats(plan);

  const footer = (
    <View style={styles.footer}>
      <View style={styles.seats}>
        <AvatarStack users={plan.members} max={badge && !isCompact ? 2 : 3} />
        <Text variant="caption" color="textSecondary" style={styles.seatsText}>
          {seats}
        </Text>
      </View>
      {badge && <Badge {...badge} />}
    </View>
  );

  return (
    <Card style={[styles.card, style]}>
      <Touchable
        aria-label={joinDetails([
          plan.title,
          heading,
          area,
          seats,
          badge?.label,
        ])}
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        style={styles.summary}
      >
        <View style={styles.row}>
          <CategoryArt
            category={plan.category}
            size={isCompact ? sizes.artSm : sizes.art}
            borderRadius={isCompact ? radius.sm : radius.md}
          />
          <View style={styles.content}>
            <Text variant="captionStrong" color={getHeadingColor(plan)}>
              {heading}
            </Text>
            <Text variant="item" numberOfLines={2}>
              {plan.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {area}
            </Text>
            {!isCompact && footer}
          </View>
        </View>
        {isCompact && footer}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: spacing.xs, padding: spacing.ms, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  seats: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  seatsText: { flexShrink: 1 },
  actions: { padding: spacing.ms, paddingTop: 0 },
});
