import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen } from '../../../components/common';
import { BioField } from '../../profile/components/ProfileTextFields';
import { useStepForm } from '../hooks/useStepForm';

export function BioStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('bio', onDone);
  const hasBio = useWatch({ control, name: 'bio' }).trim() !== '';
  return (
    <FormScreen
      header={header}
      title={t('onboarding.bio.title')}
      subtitle={t('onboarding.bio.body')}
      footer={
        <Button
          variant={hasBio ? 'primary' : 'secondary'}
          label={hasBio ? t('common.continue') : t('onboarding.bio.skip')}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      <BioField autoFocus control={control} />
    </FormScreen>
  );
}
