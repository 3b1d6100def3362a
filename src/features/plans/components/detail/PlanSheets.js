import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../../assets/art';
import { ActionSheet, ConfirmSheet } from '../../../../components/common';
import { SafetySheet } from '../../../safety/components/SafetySheet';
import { hasSeat, isClosed, isHost } from '../../model/planState';
import { usePlansStore } from '../../store/usePlansStore';

function getSubject(plan) {
  return plan.vibeMode ? 'group' : 'meetup';
}

/** A host has no menu for a closed Plan, nor has anyone else once the host is gone. */
export function hasMenu(plan) {
  return isHost(plan) ? !isClosed(plan) : plan.host !== null || hasSeat(plan);
}

/**
 * The menu and the confirmations that it leads to. `plan` is the Plan as it was
 * when the sheet opened: blocking its host removes it from the store mid-flow.
 */
export function PlanSheets({ plan, openSheet, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leavePlan = usePlansStore(state => state.leavePlan);
  const cancelPlan = usePlansStore(state => state.cancelPlan);
  const subject = getSubject(plan);
  const leaveSubject = plan.myStatus === 'waitlisted' ? 'waitlist' : subject;

  const hostActions = [
    {
      label: t(`plans.edit.${subject}`),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PlanForm', { planId: plan.id }),
    },
    {
      label: t(`plans.cancel.${subject}.action`),
      icon: 'calendar-remove-outline',
      destructive: true,
      onPress: () => onOpen('cancel'),
    },
  ];
  const guestActions = hasSeat(plan)
    ? [
        {
          label: t(`plans.leave.${subject}.action`),
          icon: 'logout',
          onPress: () => onOpen('leave'),
        },
      ]
    : [];
  const menuProps = { visible: openSheet === 'menu', onClose };

  return (
    <>
      {isHost(plan) || !plan.host ? (
        <ActionSheet
          {...menuProps}
          actions={isHost(plan) ? hostActions : guestActions}
        />
      ) : (
        <SafetySheet
          {...menuProps}
          user={plan.host}
          planId={plan.id}
          actions={guestActions}
        />
      )}
      <ConfirmSheet
        destructive
        visible={openSheet === 'leave'}
        onClose={onClose}
        art={ART.door}
        title={t(`plans.leave.${leaveSubject}.title`)}
        message={t(`plans.leave.${leaveSubject}.message`)}
        confirmLabel={t(`plans.leave.${leaveSubject}.action`)}
        cancelLabel={t('plans.leave.stay')}
        onConfirm={() => leavePlan(plan.id)}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'cancel'}
        onClose={onClose}
        art={ART.megaphone}
        title={t(`plans.cancel.${subject}.title`)}
        message={t('plans.cancel.message')}
        confirmLabel={t(`plans.cancel.${subject}.action`)}
        cancelLabel={t('plans.cancel.keep')}
        onConfirm={() => cancelPlan(plan.id)}
      />
    </>
  );
}
