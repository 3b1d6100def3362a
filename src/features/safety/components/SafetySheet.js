import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/common';
import { BlockStep, ReportSentStep } from './BlockSteps';
import { MenuStep } from './MenuStep';
import { ReasonStep, ReportNoteStep } from './ReportSteps';

const INITIAL_FLOW = { step: 'menu', target: null, reason: null, note: '' };

/**
 * A menu of the caller's `actions`, then Report and Block for `user`, with the
 * steps that follow. An action's `onPress` runs after the sheet has closed.
 */
export function SafetySheet({
  visible,
  onClose,
  onBlocked,
  user,
  messageId,
  planId,
  actions = [],
  children,
}) {
  const { t } = useTranslation();
  const [flow, setFlow] = useState(INITIAL_FLOW);
  const afterClose = useRef(null);
  const updateFlow = changes =>
    setFlow(current => ({ ...current, ...changes }));

  function closeThen(callback) {
    afterClose.current = callback;
    onClose();
  }

  function handleClosed() {
    const callback = afterClose.current;
    afterClose.current = null;
    setFlow(INITIAL_FLOW);
    callback?.();
  }

  // The target is copied, because the caller's list may move on to another member.
  const startStep = step =>
    updateFlow({ step, target: { user, messageId, planId } });

  const showReasons = () => updateFlow({ step: 'reason' });

  const steps = {
    menu: () => (
      <MenuStep
        user={user}
        messageId={messageId}
        planId={planId}
        actions={actions}
        onAction={action => closeThen(action.onPress)}
        onReport={() => startStep('reason')}
        onBlock={() => startStep('block')}
        onCancel={onClose}
      >
        {children}
      </MenuStep>
    ),
    reason: () => (
      <ReasonStep
        onSelect={reason => updateFlow({ step: 'note', reason })}
        onCancel={onClose}
      />
    ),
    note: () => (
      <ReportNoteStep
        target={flow.target}
        reason={flow.reason}
        note={flow.note}
        onChangeNote={note => updateFlow({ note })}
        onBack={showReasons}
        onSent={() => updateFlow({ step: 'sent', note: '' })}
      />
    ),
    sent: () => (
      <ReportSentStep
        user={flow.target.user}
        onBlocked={() => closeThen(onBlocked)}
        onDone={onClose}
      />
    ),
    block: () => (
      <BlockStep
        user={flow.target.user}
        onBlocked={() => closeThen(onBlocked)}
        onCancel={onClose}
      />
    ),
  };

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      onClosed={handleClosed}
      label={t('common.more')}
      dismissible={flow.note === ''}
      onBack={flow.step === 'note' ? showReasons : onClose}
    >
      {steps[flow.step]()}
    </BottomSheet>
  );
}
