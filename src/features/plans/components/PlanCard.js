import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack, Badge, Card, Text } from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';
import {
  formatDateTime,
  formatWeekdayTime,
  joinDetails,
} from '../../../i18n/format';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { getStatusBadge } from '../model/badges';
import { isClosed } from '../model/planState';
import { formatArea, formatSeats } from '../model/planText';
import { CategoryArt } from './CategoryArt';

/** Under a day heading, `showDate={false}` shortens the date to the weekday. */
export function PlanCard({ plan, showDate = true, compact = false, style }) {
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

  return (
    <Card
      aria-label={joinDetails([plan.title, heading, area, seats, badge?.label])}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      style={[styles.card, isCompact && styles.compactCard, style]}
    >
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
        <View style={styles.footer}>
          <View style={styles.seats}>
            <AvatarStack users={plan.members} />
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.seatsText}
            >
              {seats}
            </Text>
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Card>
  );
}

function getHeadingColor(plan) {
  if (isClosed(plan)) {
    return 'textSecondary';
  }
  return plan.vibeMode ? 'premium' : 'primary';
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  compactCard: { alignItems: 'flex-start' },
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
});
