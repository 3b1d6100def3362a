import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/common';
import { sizes } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { formatDuration } from '../../../i18n/format';
import { showSnackbar } from '../../../store/snackbarStore';
import { useCountdown } from '../hooks/useCountdown';
import { requestEmailCode } from '../store/signInActions';

const RESEND_DELAY_MS = 30_000;

export function ResendCode({ email, onResent }) {
  const { t } = useTranslation();
  const { remainingMs, restart } = useCountdown(RESEND_DELAY_MS);
  const resend = useAction(async () => {
    await requestEmailCode(email);
    restart();
    onResent();
    showSnackbar(t('auth.code.resent'));
  });

  if (remainingMs > 0) {
    return (
      <View style={styles.countdown}>
        <Text color="textSecondary" align="center">
          {t('auth.code.resendIn', { time: formatDuration(remainingMs) })}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <Button
        variant="text"
        size="small"
        label={t('auth.code.resend')}
        loading={resend.isPending}
        onPress={() => resend.run()}
      />
      <Text variant="small" color="textSecondary" align="center">
        {t('auth.code.spamHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
