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
  SkeletonList,
} from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';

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
        skeleton={
          <>
            <View style={styles.skeleton}>
              <Skeleton height={sizes.artLg} borderRadius={radius.lg} />
              <Skeleton width="70%" height={sizes.iconLg} />
            </View>
            <SkeletonList rowCount={3} />
          </>
        }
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
  skeleton: { gap: spacing.lg, padding: spacing.md },
});
