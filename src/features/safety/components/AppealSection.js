import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner, Button, FormTextField } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { useAction } from '../../../hooks/useAction';
import { formatDate } from '../../../i18n/format';
import { createTextSchema } from '../../../utils/validation';
import { useSafetyStore } from '../store/useSafetyStore';

const appealSchema = object({
  text: createTextSchema({
    maxGraphemes: rules.limits.appealLength,
    requiredMessage: 'errors.required',
  }),
});

function AppealForm() {
  const { t } = useTranslation();
  const submitAppeal = useSafetyStore(state => state.submitAppeal);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(appealSchema),
    defaultValues: { text: '' },
  });
  const { run, isPending } = useAction(({ text }) => submitAppeal(text));
  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('safety.appeal.label')}
        placeholder={t('safety.appeal.placeholder')}
        hint={t('safety.appeal.hint')}
        maxGraphemes={rules.limits.appealLength}
      />
      <Button
        label={t('safety.appeal.send')}
        loading={isPending}
        onPress={handleSubmit(run)}
      />
    </>
  );
}

/** The appeal form, or the status of the appeal that she has sent. */
export function AppealSection({ appeal }) {
  const { t } = useTranslation();
  if (!appeal) {
    return <AppealForm />;
  }
  return appeal.status === 'open' ? (
    <Banner
      tone="warning"
      icon="clock-outline"
      title={t('safety.appeal.openTitle')}
      message={t('safety.appeal.openMessage', {
        date: formatDate(appeal.createdAt),
      })}
    />
  ) : (
    <Banner
      tone="danger"
      icon="close-circle-outline"
      title={t('safety.appeal.declinedTitle')}
      message={t('safety.appeal.declinedMessage')}
    />
  );
}
