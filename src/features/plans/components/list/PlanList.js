import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  SectionTitle,
  Spinner,
  Text,
} from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { sizes, spacing } from '../../../../constants/theme';
import { formatDay, formatDistance } from '../../../../i18n/format';
import { PromotionCard } from '../../../subscription/components/PromotionCard';
import { hasFilter } from '../../model/filters';
import { buildListRows } from '../../model/listRows';
import { PlanCard } from '../PlanCard';
import { RecapCard } from './RecapCard';

const { defaultRadiusKm, maxRadiusKm } = rules.limits;
// A refresh may insert rows above the first, which should then be in view.
const SCROLL_ANCHORING = { disabled: true };

function DayHeading({ date }) {
  // FlashList keeps its rows when the language changes, so each row subscribes itself.
  useTranslation();
  return <SectionTitle style={styles.day}>{formatDay(date)}</SectionTitle>;
}

function renderRow({ item }) {
  switch (item.type) {
    case 'day':
      return <DayHeading date={item.date} />;
    case 'promotion':
      return <PromotionCard style={styles.card} />;
    default:
      return <PlanCard plan={item.plan} showDate={false} style={styles.card} />;
  }
}

function RadiusFooter({ radiusKm, onChange }) {
  const { t } = useTranslation();
  const otherRadiusKm =
    radiusKm === maxRadiusKm ? defaultRadiusKm : maxRadiusKm;
  return (
    <View style={styles.footer}>
      <Text variant="small" color="textSecondary" align="center">
        {t('plans.filters.endOfList', { distance: formatDistance(radiusKm) })}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('plans.filters.changeRadius', {
          distance: formatDistance(otherRadiusKm),
        })}
        onPress={() => onChange({ radiusKm: otherRadiusKm })}
      />
    </View>
  );
}

export function PlanList({ list, filters, onFiltersChange }) {
  const rows = useMemo(() => buildListRows(list.plans), [list.plans]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      refreshing={list.request.isRefreshing}
      onRefresh={list.request.refresh}
      onEndReached={list.loadNextPage}
      ListHeaderComponent={
        filters.vibeMode || hasFilter(filters) ? null : <RecapCard />
      }
      ListFooterComponent={
        list.hasNextPage ? (
          list.isLoadingNextPage && <Spinner />
        ) : (
          <RadiusFooter
            radiusKm={filters.radiusKm}
            onChange={onFiltersChange}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last row clear of the floating button.
  content: {
    paddingHorizontal: spacing.md,
    paddingBottom: sizes.button + spacing.xl,
  },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  card: { marginBottom: spacing.ms },
  footer: { alignItems: 'center', paddingTop: spacing.sm },
});
