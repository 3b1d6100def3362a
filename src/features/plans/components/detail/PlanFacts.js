import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, IconTile, Text } from '../../../../components/common';
import { sizes, spacing, useTheme } from '../../../../constants/theme';
import { formatLongDate } from '../../../../i18n/format';
import { getViewerState } from '../../model/planState';
import { formatArea, formatTimeRange } from '../../model/planText';

const STATES_THAT_CAN_GET_A_SEAT = [
  'open',
  'invited',
  'requested',
  'waitlisted',
  'full',
];

function Fact({ icon, title, detail, detailIcon }) {
  // The icon is centred on the first line of `detail`.
  const lineHeight =
    useTheme().typography.small.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.fact}>
      <IconTile name={icon} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text selectable variant="bodyStrong">
          {title}
        </Text>
        {Boolean(detail) && (
          <View style={styles.detail}>
            {detailIcon && (
              <Icon
                name={detailIcon}
                size={sizes.iconXs}
                color="textSecondary"
                style={{ marginTop: (lineHeight - sizes.iconXs) / 2 }}
              />
            )}
            <Text variant="small" color="textSecondary" style={styles.texts}>
              {detail}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function LocationFact({ plan }) {
  const { t } = useTranslation();
  const icon = 'map-marker-outline';
  const area = formatArea(plan);
  const viewerState = getViewerState(plan);

  if (plan.spotText) {
    return <Fact icon={icon} title={plan.spotText} detail={area} />;
  }
  if (plan.hasSpot && STATES_THAT_CAN_GET_A_SEAT.includes(viewerState)) {
    return (
      <Fact
        icon={icon}
        title={area}
        detail={t('plans.detail.spotHidden')}
        detailIcon="lock-outline"
      />
    );
  }
  const isUndecided =
    !plan.vibeMode &&
    !plan.hasSpot &&
    viewerState !== 'past' &&
    viewerState !== 'cancelled';
  return (
    <Fact
      icon={icon}
      title={area}
      detail={isUndecided && t('plans.detail.spotUndecided')}
    />
  );
}

export function PlanFacts({ plan }) {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      {plan.vibeMode ? (
        <Fact
          icon="chat-outline"
          title={t('plans.vibeGroup')}
          detail={t('plans.vibeModeHint')}
        />
      ) : (
        <Fact
          icon="calendar-blank-outline"
          title={formatLongDate(plan.startsAt)}
          detail={formatTimeRange(plan)}
        />
      )}
      <LocationFact plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.ms },
  fact: { flexDirection: 'row', gap: spacing.ms },
  texts: { flex: 1, justifyContent: 'center' },
  detail: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
});
