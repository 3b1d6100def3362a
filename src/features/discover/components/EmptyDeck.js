import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ART } from '../../../assets/art';
import { Button, HaloArt, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { formatDistance } from '../../../i18n/format';
import { NearbyPlans } from '../../plans/components/NearbyPlans';
import {
  DEFAULT_FILTERS,
  getWiderRadiusKm,
  hasProfileFilter,
} from '../filters';
import { useFiltersStore } from '../store/useFiltersStore';

export function EmptyDeck({ query, onReload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateFilters = useFiltersStore(state => state.updateFilters);
  const { radiusKm } = query;
  const widerRadiusKm = getWiderRadiusKm(radiusKm);
  const isFiltered = hasProfileFilter(query);
  const distance = formatDistance(radiusKm);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <HaloArt source={ART.compass} style={styles.art} />
        <Text
          variant="heading"
          role="heading"
          align="center"
          style={styles.title}
        >
          {widerRadiusKm
            ? t('discover.empty.title')
            : t('discover.empty.widestTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {isFiltered
            ? t('discover.empty.filteredMessage', { distance })
            : t('discover.empty.message', { distance })}
        </Text>
        <View style={styles.actions}>
          {widerRadiusKm ? (
            <Button
              label={t('discover.empty.widen', {
                distance: formatDistance(widerRadiusKm),
              })}
              onPress={() => updateFilters({ radiusKm: widerRadiusKm })}
            />
          ) : (
            <Button
              label={t('discover.empty.reload')}
              variant="secondary"
              onPress={onReload}
            />
          )}
          {isFiltered && (
            <Button
              label={t('discover.empty.clearFilters')}
              variant="text"
              size="small"
              onPress={() => updateFilters({ ...DEFAULT_FILTERS, radiusKm })}
            />
          )}
        </View>
      </View>
      <NearbyPlans />
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  art: { marginBottom: spacing.sm },
  title: { paddingHorizontal: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.ms },
}));
