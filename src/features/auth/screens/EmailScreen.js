import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button, FormScreen, FormTextField } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { showError } from '../../../store/snackbarStore';
import { requestEmailCode } from '../store/signInActions';

const INVALID_EMAIL_MESSAGE = 'auth.email.invalid';

const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required(INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE),
});

export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const request = useAction(
    async email => {
      await requestEmailCode(email);
      navigation.navigate('EmailCode', { email });
    },
    {
      onError: (error, options) =>
        error.fields?.email
          ? setError('email', { message: INVALID_EMAIL_MESSAGE })
          : showError(error, options),
    },
  );
  const submit = handleSubmit(({ email }) => request.run(email));

  return (
    <FormScreen
      title={t('auth.email.title')}
      subtitle={t('auth.email.body')}
      footer={
        <Button
          label={t('auth.email.submit')}
          loading={request.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="email"
        icon="email-outline"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
