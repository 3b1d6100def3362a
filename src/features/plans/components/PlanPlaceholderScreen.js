import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenState,
  Skeleton,
} from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';

function FactSkeleton() {
  return (
    <View style={styles.fact}>
      <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={spacing.md} />
        <Skeleton width="35%" height={spacing.ms} />
      </View>
    </View>
  );
}

function PlanSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={sizes.artLg} borderRadius={radius.lg} />
      <Skeleton width="70%" height={sizes.iconLg} />
      <FactSkeleton />
      <FactSkeleton />
      <Skeleton height={spacing.md} />
      <Skeleton width="80%" height={spacing.md} />
    </View>
  );
}

/** Stands for a screen whose Plan is loading, failed to load or is no longer available. */
export function PlanPlaceholderScreen({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenState
        request={request}
        hasContent={false}
        skeleton={<PlanSkeleton />}
        empty={
          <EmptyState
            art={ART.calendar}
            title={t('plans.unavailable.title')}
            message={t('plans.unavailable.message')}
            action={{
              label: t('plans.actions.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  lines: { flex: 1, gap: spacing.sm },
});
