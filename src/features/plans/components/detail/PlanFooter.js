import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { getViewerState, hasSeat } from '../../model/planState';
import { usePlansStore } from '../../store/usePlansStore';
import { FollowUpButtons } from '../FollowUpButtons';
import { JoinButtons } from './JoinButtons';

const WITHDRAW_LABEL_KEYS = {
  requested: 'plans.actions.withdraw',
  waitlisted: 'plans.leave.waitlist.action',
  invited: 'plans.attendance.no',
};
const CLOSED_STATES = ['cancelled', 'past', 'started', 'declined', 'removed'];

export function PlanFooter({ plan, onConfirmLeave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const leavePlan = usePlansStore(state => state.leavePlan);
  const withdraw = useAction(() => leavePlan(plan.id));
  const viewerState = getViewerState(plan);
  const isPast = viewerState === 'past';

  return (
    <View style={styles.footer}>
      <JoinButtons plan={plan} />
      {WITHDRAW_LABEL_KEYS[viewerState] && (
        <Button
          variant="outline"
          label={t(WITHDRAW_LABEL_KEYS[viewerState])}
          loading={withdraw.isPending}
          // A waitlist position cannot be regained, so she is asked first.
          onPress={
            viewerState === 'waitlisted' ? onConfirmLeave : () => withdraw.run()
          }
        />
      )}
      {hasSeat(plan) && isPast && <FollowUpButtons planId={plan.id} />}
      {hasSeat(plan) && (
        <Button
          icon="chat-outline"
          label={t('plans.actions.chat')}
          onPress={() =>
            navigation.navigate('Chat', { channelId: plan.channelId })
          }
        />
      )}
      {!hasSeat(plan) && CLOSED_STATES.includes(viewerState) && (
        <Button
          variant="secondary"
          label={t('plans.actions.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
}));
