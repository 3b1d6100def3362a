import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common';
import { useAction } from '../../../../hooks/useAction';
import { getViewerState, hasSeat } from '../../model/planState';
import { usePlansStore } from '../../store/usePlansStore';
import { ScreenFooter } from '../ScreenFooter';
import { JoinButtons } from './JoinButtons';

const WITHDRAW_LABEL_KEYS = {
  requested: 'plans.actions.withdraw',
  waitlisted: 'plans.leave.waitlist.action',
  invited: 'plans.attendance.no',
};
const CLOSED_STATES = ['cancelled', 'past', 'started', 'declined', 'removed'];

export function PlanFooter({ plan, onConfirmLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leavePlan = usePlansStore(state => state.leavePlan);
  const withdraw = useAction(() => leavePlan(plan.id));
  const viewerState = getViewerState(plan);
  const isJoiningClosed = CLOSED_STATES.includes(viewerState);
  const withdrawLabelKey = WITHDRAW_LABEL_KEYS[plan.myStatus];

  return (
    <ScreenFooter>
      <JoinButtons plan={plan} />
      {withdrawLabelKey && !isJoiningClosed && (
        <Button
          variant="outline"
          label={t(withdrawLabelKey)}
          loading={withdraw.isPending}
          // A waitlist position cannot be regained, so she is asked first.
          onPress={
            viewerState === 'waitlisted' ? onConfirmLeave : () => withdraw.run()
          }
        />
      )}
      {hasSeat(plan) && (
        <Button
          icon="chat-outline"
          label={t('plans.actions.chat')}
          onPress={() =>
            navigation.navigate('Chat', { channelId: plan.channelId })
          }
        />
      )}
      {!hasSeat(plan) && isJoiningClosed && (
        <Button
          variant="secondary"
          label={t('plans.actions.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
        />
      )}
    </ScreenFooter>
  );
}
