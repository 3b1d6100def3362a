import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../../assets/art';
import {
  Banner,
  ConfirmSheet,
  SectionTitle,
  Skeleton,
  Text,
} from '../../../../components/common';
import { radius, sizes, spacing } from '../../../../constants/theme';
import { useLoader } from '../../../../hooks/useLoader';
import { getErrorMessage } from '../../../../utils/errors';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { usePlansStore } from '../../store/usePlansStore';
import { JoinRequestCard } from './JoinRequestCard';

export function JoinRequests({ plan }) {
  const { t } = useTranslation();
  const loadJoinRequests = usePlansStore(state => state.loadJoinRequests);
  const declineJoinRequest = usePlansStore(state => state.declineJoinRequest);
  const declineSheet = useSheetTarget();
  // Every decision and `plan_update` replaces `plan`, which reloads the requests.
  const { data, error, reload } = useLoader(
    useCallback(
      async () =>
        plan.requestCount > 0 ? loadJoinRequests(plan.id) : undefined,
      [loadJoinRequests, plan],
    ),
  );

  return (
    <>
      {plan.requestCount > 0 && (
        <View style={styles.section}>
          <SectionTitle>
            {t('plans.requests.count', { count: plan.requestCount })}
          </SectionTitle>
          {plan.state === 'full' && (
            <Text variant="small" color="textSecondary">
              {t('plans.requests.fullHint')}
            </Text>
          )}
          {error && (
            <Banner
              tone="warning"
              message={getErrorMessage(error)}
              action={{ label: t('common.retry'), onPress: reload }}
            />
          )}
          {!data && !error && (
            <Skeleton height={sizes.artLg} borderRadius={radius.lg} />
          )}
          {data?.map(request => (
            <JoinRequestCard
              key={request.profile.id}
              plan={plan}
              request={request}
              onDecline={() => declineSheet.open(request.profile)}
            />
          ))}
        </View>
      )}
      <ConfirmSheet
        destructive
        visible={declineSheet.visible}
        onClose={declineSheet.close}
        art={ART.door}
        title={t('plans.requests.declineTitle', {
          name: declineSheet.target?.firstName,
        })}
        message={t('plans.requests.declineMessage')}
        confirmLabel={t('plans.requests.declineConfirm')}
        onConfirm={() => declineJoinRequest(plan.id, declineSheet.target.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.ms, marginVertical: spacing.xs },
});
