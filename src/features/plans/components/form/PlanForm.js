import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ErrorText,
  FormScreen,
  UnsavedChangesGuard,
} from '../../../../components/common';
import { useAction } from '../../../../hooks/useAction';
import { applyFieldErrors, getErrorMessage } from '../../../../utils/errors';
import { createPlanSchema } from '../../model/planForm';
import { PlanFields } from './PlanFields';
import { SwitchField } from './SwitchField';

/** `savedPlan` is the Plan being edited. `getTexts(vibeMode)` returns `{title, submitLabel}`. */
export function PlanForm({
  defaultValues,
  savedPlan,
  canChooseMode = false,
  notice,
  getTexts,
  onSubmit,
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: yupResolver(createPlanSchema(savedPlan)),
  });
  const scrollRef = useRef(null);
  const vibeMode = useWatch({ control, name: 'vibeMode' });
  const { title, submitLabel } = getTexts(vibeMode);
  const submit = useAction(handleSubmit(onSubmit), {
    onError: error => applyFieldErrors(error, setError),
  });

  // A field's own error may be out of view, so the footer also says that there is one.
  const hasFieldErrors =
    formState.submitCount > 0 && Object.keys(formState.errors).length > 0;
  const requestError =
    submit.error &&
    submit.error.code !== 'invalid_input' &&
    getErrorMessage(submit.error);

  return (
    <FormScreen
      title={title}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorText align="center">
            {hasFieldErrors ? t('errors.invalid_input') : requestError}
          </ErrorText>
          <Button
            label={submitLabel}
            loading={submit.isPending}
            onPress={() => submit.run()}
          />
        </>
      }
    >
      {notice && <Banner icon="email-outline" message={notice} />}
      {canChooseMode && (
        <SwitchField
          control={control}
          name="vibeMode"
          icon="chat-outline"
          title={t('plans.form.vibeMode')}
          subtitle={t('plans.vibeModeHint')}
        />
      )}
      <PlanFields control={control} vibeMode={vibeMode} scrollRef={scrollRef} />
      <UnsavedChangesGuard isDirty={formState.isDirty && !submit.isPending} />
    </FormScreen>
  );
}
