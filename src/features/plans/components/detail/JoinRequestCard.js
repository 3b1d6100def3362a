import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Text } from '../../../../components/common';
import { useAction } from '../../../../hooks/useAction';
import { usePlansStore } from '../../store/usePlansStore';
import { ButtonRow } from '../ButtonRow';
import { ProfileCard } from '../ProfileCard';

export function JoinRequestCard({ plan, request, onDecline }) {
  const { t } = useTranslation();
  const { profile } = request;
  const name = profile.firstName;
  const approveJoinRequest = usePlansStore(state => state.approveJoinRequest);
  const approve = useAction(() => approveJoinRequest(plan.id, profile.id));

  return (
    <ProfileCard profile={profile}>
      {request.isFromWaitlist && (
        <Badge
          tone="warning"
          label={t('plans.requests.fromWaitlist')}
          style={styles.badge}
        />
      )}
      {Boolean(profile.bio) && (
        <Text variant="small" numberOfLines={2}>
          {profile.bio}
        </Text>
      )}
      <ButtonRow
        buttons={[
          {
            label: t('plans.requests.decline'),
            'aria-label': t('plans.requests.declineLabel', { name }),
            variant: 'outline',
            disabled: approve.isPending,
            onPress: onDecline,
          },
          {
            label: t('plans.requests.approve'),
            'aria-label': t('plans.requests.approveLabel', { name }),
            disabled: plan.state === 'full',
            loading: approve.isPending,
            onPress: () => approve.run(),
          },
        ]}
      />
    </ProfileCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
