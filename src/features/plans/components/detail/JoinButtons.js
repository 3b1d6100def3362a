import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../../assets/art';
import { Button, ConfirmSheet } from '../../../../components/common';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../services/ServicesContext';
import { offerNotifications } from '../../../notifications/offerNotifications';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { getViewerState } from '../../model/planState';
import { usePlansStore } from '../../store/usePlansStore';
import { VerificationSheet } from '../VerificationSheet';

const JOINABLE_STATES = ['open', 'invited', 'full'];

function getJoinLabelKey(plan) {
  if (plan.state === 'full') {
    return 'plans.actions.joinWaitlist';
  }
  if (plan.myStatus === 'invited') {
    return 'plans.actions.acceptInvitation';
  }
  return plan.autoApprove ? 'plans.actions.join' : 'plans.actions.request';
}

/** Stays mounted in every state, so that its sheets can finish closing after a join. */
export function JoinButtons({ plan }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { runIfVerified, sheetProps } = useVerificationGate();
  const [isBlockWarningVisible, setIsBlockWarningVisible] = useState(false);
  const sendJoin = usePlansStore(state =>
    plan.state === 'full' ? state.joinWaitlist : state.joinPlan,
  );

  async function joinPlan() {
    await sendJoin(plan.id);
    haptics.playSuccess();
    offerNotifications();
  }
  const join = useAction(joinPlan);

  function handlePress() {
    runIfVerified(() =>
      plan.hasBlockedMember ? setIsBlockWarningVisible(true) : join.run(),
    );
  }

  return (
    <>
      {JOINABLE_STATES.includes(getViewerState(plan)) && (
        <Button
          label={t(getJoinLabelKey(plan))}
          loading={join.isPending}
          onPress={handlePress}
        />
      )}
      <VerificationSheet {...sheetProps} />
      <ConfirmSheet
        visible={isBlockWarningVisible}
        onClose={() => setIsBlockWarningVisible(false)}
        art={ART.shield}
        title={t('plans.blockWarning.title')}
        message={t('plans.blockWarning.message')}
        confirmLabel={t('plans.blockWarning.confirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={joinPlan}
      />
    </>
  );
}
