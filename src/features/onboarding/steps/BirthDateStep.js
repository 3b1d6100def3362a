import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { Button, FormScreen } from '../../../components/common';
import { BirthDateField } from '../../profile/components/BirthDateField';
import { StepArt } from '../components/StepArt';
import { useStepForm } from '../hooks/useStepForm';

export function BirthDateStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('birthDate', onDone);
  return (
    <FormScreen
      header={header}
      title={t('onboarding.birthDate.title')}
      subtitle={t('onboarding.birthDate.body')}
      footer={
        <Button
          label={t('common.continue')}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      <BirthDateField control={control} />
      <StepArt source={ART.calendar} />
    </FormScreen>
  );
}
