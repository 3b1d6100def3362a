import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenState,
  SegmentedControl,
} from '../../../components/common';
import { createStyles, sizes, spacing } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { FilterBar } from '../components/list/FilterBar';
import { NoPlans } from '../components/list/NoPlans';
import { PlanList } from '../components/list/PlanList';
import { PlanMap } from '../components/list/PlanMap';
import { PlanListSkeleton } from '../components/PlanListSkeleton';
import { VerificationSheet } from '../components/VerificationSheet';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePlanList } from '../hooks/usePlanList';
import { useVerificationGate } from '../hooks/useVerificationGate';
import { DEFAULT_FILTERS } from '../model/filters';
import { getListKey } from '../store/planCache';

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { config } = useServices();
  const isNarrow = useIsNarrow();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [prefersMap, setPrefersMap] = useState(false);
  const list = usePlanList(filters);
  const { runIfVerified, sheetProps } = useVerificationGate();

  const { vibeMode } = filters;
  const hasPlans = list.plans.length > 0;
  const canShowMap = config.isMapAvailable && !vibeMode;
  const showsMap = canShowMap && prefersMap;
  const changeFilters = changes =>
    setFilters(current => ({ ...current, ...changes }));
  const createAction = {
    label: vibeMode ? t('plans.newGroup') : t('plans.newPlan'),
    icon: 'plus',
    onPress: () =>
      runIfVerified(() => navigation.navigate('PlanForm', { vibeMode })),
  };
  const myPlansAction = {
    label: t('plans.mine.title'),
    icon: 'calendar-check-outline',
    onPress: () => navigation.navigate('MyPlans'),
  };

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        large
        title={t('tabs.plans')}
        trailing={
          <View style={styles.headerActions}>
            {isNarrow ? (
              <IconButton {...myPlansAction} />
            ) : (
              <Button
                {...myPlansAction}
                variant="outline"
                size="small"
                iconColor="primary"
                style={styles.myPlans}
              />
            )}
            {canShowMap && (
              <IconButton
                icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
                label={
                  showsMap ? t('plans.map.showList') : t('plans.map.showMap')
                }
                onPress={() => setPrefersMap(!showsMap)}
              />
            )}
          </View>
        }
      />
      <SegmentedControl
        options={[
          { value: 'meetups', label: t('plans.meetups') },
          { value: 'groups', label: t('plans.vibeGroups') },
        ]}
        value={vibeMode ? 'groups' : 'meetups'}
        onChange={value => changeFilters({ vibeMode: value === 'groups' })}
        style={styles.segments}
      />
      <FilterBar filters={filters} onChange={changeFilters} />
      <ScreenState
        request={list.request}
        hasContent={hasPlans}
        skeleton={<PlanListSkeleton />}
        empty={
          <NoPlans
            filters={filters}
            onFiltersChange={changeFilters}
            createAction={createAction}
          />
        }
      >
        {showsMap ? (
          <PlanMap key={getListKey(filters)} list={list} />
        ) : (
          <PlanList
            key={getListKey(filters)}
            list={list}
            filters={filters}
            onFiltersChange={changeFilters}
          />
        )}
      </ScreenState>
      {hasPlans && !showsMap && (
        <View style={styles.floating}>
          {isNarrow ? (
            <IconButton
              {...createAction}
              variant="filled"
              size={sizes.button}
              style={styles.raised}
            />
          ) : (
            <Button {...createAction} style={[styles.raised, styles.create]} />
          )}
        </View>
      )}
      <VerificationSheet {...sheetProps} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  headerActions: { flexDirection: 'row', gap: spacing.sm },
  myPlans: { minHeight: sizes.headerButton, borderColor: colors.divider },
  segments: { marginHorizontal: spacing.md },
  floating: { position: 'absolute', end: spacing.md, bottom: spacing.md },
  raised: shadows.primary,
  create: { paddingEnd: spacing.lg },
}));
