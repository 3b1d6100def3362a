import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { usePlanList } from '../hooks/usePlanList';
import { DEFAULT_FILTERS } from '../model/filters';
import { getViewerState } from '../model/planState';
import { PlanCard } from './PlanCard';

const SUGGESTION_COUNT = 2;

/** Suggests the next Plans that she could join. Renders nothing if there are none. */
export function NearbyPlans({ style }) {
  const { t } = useTranslation();
  const { plans } = usePlanList(DEFAULT_FILTERS);
  const openPlans = plans
    .filter(plan => getViewerState(plan) === 'open')
    .slice(0, SUGGESTION_COUNT);

  if (openPlans.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, style]}>
      <SectionTitle>{t('plans.nearby')}</SectionTitle>
      {openPlans.map(plan => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.ms },
});
