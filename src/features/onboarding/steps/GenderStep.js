import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { Button, ErrorText, FormScreen } from '../../../components/common';
import { getFieldErrorMessage } from '../../../utils/errors';
import { ChoiceCard } from '../components/ChoiceCard';
import { StepArt } from '../components/StepArt';
import { useStepForm } from '../hooks/useStepForm';

export function GenderStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('isWomanConfirmed', onDone);
  const { field, fieldState } = useController({
    control,
    name: 'isWomanConfirmed',
  });
  return (
    <FormScreen
      header={header}
      title={t('onboarding.gender.title')}
      subtitle={t('onboarding.gender.body')}
      footer={
        <Button
          label={t('common.continue')}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      <ChoiceCard
        role="checkbox"
        title={t('onboarding.gender.confirm')}
        selected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      <ErrorText>{getFieldErrorMessage(fieldState.error)}</ErrorText>
      <StepArt source={ART.bouquet} />
    </FormScreen>
  );
}
