import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorText,
  FormScreen,
  Spinner,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../utils/errors';
import { CodeInput } from '../components/CodeInput';
import { ResendCode } from '../components/ResendCode';
import { CODE_LENGTH } from '../parseCode';
import { signInWithEmail } from '../store/signInActions';

export function EmailCodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const {
    run: verifyCode,
    isPending,
    error,
    clearError,
  } = useAction(
    enteredCode => signInWithEmail({ email, code: enteredCode }),
    // A refused code is cleared. After a connection failure it stays for the retry.
    { onError: ({ isRetryable }) => !isRetryable && setCode('') },
  );

  function changeCode(nextCode) {
    if (isPending || nextCode === code) {
      return;
    }
    clearError();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  return (
    <FormScreen title={t('auth.code.title')}>
      <View style={styles.address}>
        <Text color="textSecondary">{t('auth.code.body')}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeInput
        value={code}
        isInvalid={error?.code === 'invalid_code'}
        onChange={changeCode}
      />
      {isPending && <Spinner aria-label={t('auth.code.verifying')} />}
      <ErrorText align="center">{error && getErrorMessage(error)}</ErrorText>
      {error?.isRetryable && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => verifyCode(code)}
        />
      )}
      <ResendCode
        email={email}
        onResent={() => {
          clearError();
          setCode('');
        }}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  address: { marginTop: -spacing.ms, marginBottom: spacing.md },
});
