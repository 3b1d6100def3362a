import { useTranslation } from 'react-i18next';

import { Button, FormScreen } from '../../../components/common';
import { FirstNameField } from '../../profile/components/ProfileTextFields';
import { useStepForm } from '../hooks/useStepForm';

export function NameStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('firstName', onDone);
  return (
    <FormScreen
      header={header}
      title={t('onboarding.name.title')}
      subtitle={t('onboarding.name.body')}
      footer={
        <Button
          label={t('common.continue')}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      <FirstNameField
        autoFocus
        control={control}
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
