import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../../assets/art';
import {
  AvatarStack,
  ConfirmSheet,
  ProgressBar,
  Text,
} from '../../../../components/common';
import { sizes, spacing } from '../../../../constants/theme';
import { joinDetails } from '../../../../i18n/format';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { hasSeat, isClosed, isHost } from '../../model/planState';
import { formatSeats } from '../../model/planText';
import { usePlansStore } from '../../store/usePlansStore';
import { MemberRow } from './MemberRow';

const STACK_AVATAR_COUNT = 5;

function Occupancy({ plan }) {
  const { t } = useTranslation();
  const counts = { count: plan.approvedCount, capacity: plan.capacity };
  const occupancy = plan.vibeMode
    ? t('plans.members.groupOccupancy', counts)
    : t('plans.members.occupancy', counts);

  return (
    <View style={styles.occupancy}>
      <View style={styles.summary}>
        {!hasSeat(plan) && (
          <AvatarStack
            users={plan.members}
            size={sizes.chip}
            max={STACK_AVATAR_COUNT}
          />
        )}
        <Text variant="bodyStrong">
          {isClosed(plan) ? formatSeats(plan) : occupancy}
        </Text>
        {plan.waitlistCount > 0 && !isClosed(plan) && (
          <Text variant="small" color="textSecondary">
            {t('plans.members.waitlist', { count: plan.waitlistCount })}
          </Text>
        )}
      </View>
      {!isClosed(plan) && (
        <ProgressBar
          progress={plan.approvedCount / plan.capacity}
          label={occupancy}
        />
      )}
    </View>
  );
}

/** Everyone sees the host and the avatars. The members also see each other by name. */
export function PlanMembers({ plan }) {
  const { t } = useTranslation();
  const removeMember = usePlansStore(state => state.removeMember);
  const removeSheet = useSheetTarget();
  const { host } = plan;
  const guests = hasSeat(plan)
    ? plan.members.filter(({ id }) => id !== host?.id)
    : [];
  const hostRow = host && (
    <MemberRow
      member={host}
      caption={joinDetails([
        t('plans.members.host'),
        host.hostedCount > 0 &&
          t('plans.members.hostedCount', { count: host.hostedCount }),
      ])}
    />
  );

  return (
    <View style={styles.section}>
      {!hasSeat(plan) && hostRow}
      <Occupancy plan={plan} />
      {hasSeat(plan) && hostRow}
      {guests.map(member => (
        <MemberRow
          key={member.id}
          member={member}
          caption={
            !isClosed(plan) &&
            plan.confirmedUserIds.includes(member.id) &&
            t('plans.status.confirmed')
          }
          captionColor="success"
          onRemove={
            isHost(plan) && !isClosed(plan)
              ? () => removeSheet.open(member)
              : undefined
          }
        />
      ))}
      <ConfirmSheet
        destructive
        visible={removeSheet.visible}
        onClose={removeSheet.close}
        art={ART.door}
        title={t('plans.members.removeTitle', {
          name: removeSheet.target?.firstName,
        })}
        message={t('plans.members.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => removeMember(plan.id, removeSheet.target.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.ms, marginTop: spacing.xs },
  occupancy: { gap: spacing.sm, marginVertical: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.ms,
  },
});
