import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../../store/sessionStore';
import { offerNotifications } from '../../notifications/offerNotifications';
import { PlanForm } from '../components/form/PlanForm';
import { PlanPlaceholderScreen } from '../components/PlanPlaceholderScreen';
import { usePlan } from '../hooks/usePlan';
import {
  getBlankValues,
  getChangedFields,
  getCopiedValues,
  getSavedValues,
  getTogetherValues,
  toPlanFields,
} from '../model/planForm';
import { usePlansStore } from '../store/usePlansStore';

/** `source` is `{copiedPlanId}`, `{directChannelId}`, or absent for a blank form. */
function NewPlanForm({ source, title, ...formProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const createPlan = usePlansStore(state => state.createPlan);
  // One id for every attempt from this form, so that a retry creates no second Plan.
  const [clientId] = useState(() => system.createUuid());

  async function submitPlan(values) {
    const planId = await createPlan(toPlanFields(values), {
      clientId,
      vibeMode: values.vibeMode,
      ...source,
    });
    offerNotifications();
    // She may have gone back while the request was running.
    if (!navigation.isFocused()) {
      return;
    }
    if (source?.directChannelId) {
      navigation.goBack();
    } else {
      navigation.replace('PlanDetail', { planId });
    }
  }

  function getTexts(vibeMode) {
    return vibeMode
      ? { title: t('plans.newGroup'), submitLabel: t('plans.form.createGroup') }
      : {
          title: title ?? t('plans.newPlan'),
          submitLabel: t('plans.form.createPlan'),
        };
  }

  return (
    <PlanForm
      canChooseMode={!source}
      getTexts={getTexts}
      onSubmit={submitPlan}
      {...formProps}
    />
  );
}

function EditPlanForm({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updatePlan = usePlansStore(state => state.updatePlan);
  const [savedValues] = useState(() => getSavedValues({ user, plan }));

  async function submitChanges(values) {
    await updatePlan(plan.id, getChangedFields(savedValues, values));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PlanForm
      defaultValues={savedValues}
      savedPlan={plan}
      getTexts={vibeMode => ({
        title: vibeMode ? t('plans.edit.group') : t('plans.edit.meetup'),
        submitLabel: t('common.save'),
      })}
      onSubmit={submitChanges}
    />
  );
}

function ExistingPlanForm({ planId, isCopy }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { plan, request } = usePlan(planId);

  if (!plan) {
    return <PlanPlaceholderScreen request={request} />;
  }
  if (!isCopy) {
    return <EditPlanForm plan={plan} />;
  }
  return (
    <NewPlanForm
      source={{ copiedPlanId: planId }}
      title={t('plans.actions.planAgain')}
      notice={plan.members.length > 1 && t('plans.form.againNotice')}
      defaultValues={getCopiedValues({ user, plan })}
    />
  );
}

export function PlanFormScreen({ route }) {
  const { planId, copyPlanId, directChannelId, vibeMode } = route.params ?? {};
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (planId || copyPlanId) {
    return <ExistingPlanForm planId={planId ?? copyPlanId} isCopy={!planId} />;
  }
  if (directChannelId) {
    return (
      <NewPlanForm
        source={{ directChannelId }}
        title={t('plans.form.togetherHeading')}
        notice={t('plans.form.togetherNotice')}
        defaultValues={getTogetherValues({ user })}
      />
    );
  }
  return <NewPlanForm defaultValues={getBlankValues({ user, vibeMode })} />;
}
