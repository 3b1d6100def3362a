import { useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/common';
import { sizes } from '../../../constants/theme';
import { PlanBody } from '../components/detail/PlanBody';
import { PlanFooter } from '../components/detail/PlanFooter';
import { PlanHeader } from '../components/detail/PlanHeader';
import { PlanHero } from '../components/detail/PlanHero';
import { hasMenu, PlanSheets } from '../components/detail/PlanSheets';
import { PlanPlaceholderScreen } from '../components/PlanPlaceholderScreen';
import { usePlan } from '../hooks/usePlan';
import { useSheetTarget } from '../hooks/useSheetTarget';

const OPAQUE_HEADER_OFFSET = sizes.art;

export function PlanDetailScreen({ route }) {
  const { plan, request } = usePlan(route.params.planId);
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const sheet = useSheetTarget();
  const openSheet = name =>
    sheet.open({ name, plan: plan ?? sheet.target.plan });
  const confirmLeave = () => openSheet('leave');

  return (
    <>
      {plan ? (
        <Screen edges={['bottom']}>
          <PlanHeader
            title={plan.title}
            isOpaque={isScrolled}
            onMenuPress={hasMenu(plan) ? () => openSheet('menu') : undefined}
          />
          <ScrollView
            scrollEventThrottle={50}
            onScroll={event =>
              setIsScrolled(
                event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET,
              )
            }
            refreshControl={
              <RefreshControl
                progressViewOffset={insets.top}
                refreshing={request.isRefreshing}
                onRefresh={request.refresh}
              />
            }
          >
            <PlanHero plan={plan} />
            <PlanBody
              plan={plan}
              request={request}
              onConfirmLeave={confirmLeave}
            />
          </ScrollView>
          <PlanFooter plan={plan} onConfirmLeave={confirmLeave} />
        </Screen>
      ) : (
        <PlanPlaceholderScreen request={request} />
      )}
      {sheet.target && (
        <PlanSheets
          plan={sheet.target.plan}
          openSheet={sheet.visible ? sheet.target.name : null}
          onOpen={openSheet}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
