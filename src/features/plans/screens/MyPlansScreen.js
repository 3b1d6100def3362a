import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ART } from '../../../assets/art';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenState,
  SegmentedControl,
  Spinner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { FollowUpButtons } from '../components/FollowUpButtons';
import { PlanCard } from '../components/PlanCard';
import { PlanListSkeleton } from '../components/PlanListSkeleton';
import { VerificationSheet } from '../components/VerificationSheet';
import { usePlanList } from '../hooks/usePlanList';
import { useReloadOnEvents } from '../hooks/useReloadOnEvents';
import { useVerificationGate } from '../hooks/useVerificationGate';

const QUERIES = {
  hosting: { tab: 'hosting' },
  joined: { tab: 'joined' },
  past: { tab: 'past' },
};
const EMPTY_ART = { hosting: ART.party, joined: ART.ticket, past: ART.camera };
const RELOAD_EVENTS = ['plan_update'];
const SCROLL_ANCHORING = { disabled: true };

function renderPlan({ item: plan }) {
  return (
    <PlanCard
      plan={plan}
      actions={plan.state === 'past' && <FollowUpButtons planId={plan.id} />}
      style={styles.card}
    />
  );
}

export function MyPlansScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState('hosting');
  const list = usePlanList(QUERIES[tab]);
  useReloadOnEvents(RELOAD_EVENTS, list.request.reload);
  const { runIfVerified, sheetProps } = useVerificationGate();

  const createAction = {
    label: t('plans.newPlan'),
    icon: 'plus',
    onPress: () => runIfVerified(() => navigation.navigate('PlanForm')),
  };
  const browseAction = {
    label: t('plans.actions.browse'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
  };

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title={t('plans.mine.title')}
        trailing={list.plans.length > 0 && <IconButton {...createAction} />}
      />
      <SegmentedControl
        options={Object.keys(QUERIES).map(value => ({
          value,
          label: t(`plans.mine.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        style={styles.segments}
      />
      <ScreenState
        request={list.request}
        hasContent={list.plans.length > 0}
        skeleton={<PlanListSkeleton />}
        empty={
          <EmptyState
            art={EMPTY_ART[tab]}
            title={t(`plans.mine.emptyTitles.${tab}`)}
            message={t(`plans.mine.emptyMessages.${tab}`)}
            action={tab === 'hosting' ? createAction : browseAction}
          />
        }
      >
        <FlashList
          key={tab}
          data={list.plans}
          renderItem={renderPlan}
          keyExtractor={plan => plan.id}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={{
            paddingHorizontal: spacing.md,
            paddingBottom: insets.bottom,
          }}
          refreshing={list.request.isRefreshing}
          onRefresh={list.request.refresh}
          onEndReached={list.loadNextPage}
          ListFooterComponent={list.isLoadingNextPage ? <Spinner /> : null}
        />
      </ScreenState>
      <VerificationSheet {...sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  card: { marginBottom: spacing.ms },
});
