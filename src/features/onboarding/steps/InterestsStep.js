import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText, FormScreen } from '../../../components/common';
import { getFieldErrorMessage } from '../../../utils/errors';
import { InterestPicker } from '../../profile/components/InterestPicker';
import { INTEREST_RANGE } from '../../profile/profileSchema';
import { useStepForm } from '../hooks/useStepForm';

export function InterestsStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('interests', onDone);
  const { field, fieldState, formState } = useController({
    control,
    name: 'interests',
  });
  const error = getFieldErrorMessage(fieldState.error);
  const count = field.value.length;

  return (
    <FormScreen
      header={header}
      title={t('onboarding.interests.title')}
      subtitle={t('onboarding.interests.body', INTEREST_RANGE)}
      footer={
        <>
          <ErrorText align="center">{formState.isSubmitted && error}</ErrorText>
          <Button
            label={
              count > 0
                ? t('onboarding.interests.submit', { count })
                : t('common.continue')
            }
            loading={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <InterestPicker value={field.value} onChange={field.onChange} />
    </FormScreen>
  );
}
