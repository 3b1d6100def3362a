import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  OfflineBanner,
  Text,
} from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { useConnectivityStore } from '../../../../store/connectivityStore';
import { getStatusBadge } from '../../model/badges';
import {
  hasSeat,
  hasStarted,
  isClosed,
  isHost,
  needsConfirmation,
} from '../../model/planState';
import { FollowUpButtons } from '../FollowUpButtons';
import { AttendanceCard } from './AttendanceCard';
import { JoinRequests } from './JoinRequests';
import { MeetupTools } from './MeetupTools';
import { PlanFacts } from './PlanFacts';
import { PlanMembers } from './PlanMembers';
import { StatusBanner } from './StatusBanner';

export function PlanBody({ plan, request, onConfirmLeave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useConnectivityStore(state => state.isOnline);
  const badge = getStatusBadge(plan);
  const isAttending = hasSeat(plan) && !isClosed(plan);

  return (
    <View style={styles.body}>
      <View style={styles.titles}>
        <View style={styles.badges}>
          <Badge label={t(`plans.categories.${plan.category}`)} />
          {badge && <Badge {...badge} />}
          {isAttending && plan.state === 'full' && (
            <Badge tone="neutral" label={t('plans.status.full')} />
          )}
        </View>
        <Text role="heading" variant="heading">
          {plan.title}
        </Text>
      </View>
      <OfflineBanner />
      {request.error && isOnline && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('screenState.refreshFailed')}
          action={{ label: t('common.retry'), onPress: request.reload }}
        />
      )}
      <StatusBanner plan={plan} />
      {hasSeat(plan) && plan.state === 'past' && (
        <FollowUpButtons planId={plan.id} />
      )}
      {needsConfirmation(plan) && (
        <AttendanceCard plan={plan} onLeave={onConfirmLeave} />
      )}
      <PlanFacts plan={plan} />
      {Boolean(plan.description) && <Text>{plan.description}</Text>}
      {isAttending && isHost(plan) && !hasStarted(plan) && (
        <JoinRequests plan={plan} />
      )}
      {isAttending && !plan.vibeMode && <MeetupTools plan={plan} />}
      <PlanMembers plan={plan} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.background,
  },
  titles: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
