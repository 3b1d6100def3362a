import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../utils/errors';
import { signInWithApple, signInWithGoogle } from '../store/signInActions';

// Below this width a button wraps onto its own row.
const MIN_BUTTON_WIDTH = 120;

export function ProviderButtons() {
  const { t } = useTranslation();
  const { isAppleAvailable, isGoogleAvailable } = useServices().identity;
  // A snackbar would cover the sign-in buttons, so errors show inline.
  const apple = useAction(signInWithApple, { onError: null });
  const google = useAction(signInWithGoogle, { onError: null });
  const error = apple.error ?? google.error;

  function startSignIn(providerAction) {
    apple.clearError();
    google.clearError();
    providerAction.run();
  }

  if (!isAppleAvailable && !isGoogleAvailable) {
    return null;
  }
  return (
    <>
      <View style={styles.row}>
        {isAppleAvailable && (
          <Button
            variant="outline"
            icon="apple"
            label={t('auth.welcome.apple')}
            aria-label={t('auth.welcome.continueWithApple')}
            loading={apple.isPending}
            disabled={google.isPending}
            onPress={() => startSignIn(apple)}
            style={styles.button}
          />
        )}
        {isGoogleAvailable && (
          <Button
            variant="outline"
            icon="google"
            label={t('auth.welcome.google')}
            aria-label={t('auth.welcome.continueWithGoogle')}
            loading={google.isPending}
            disabled={apple.isPending}
            onPress={() => startSignIn(google)}
            style={styles.button}
          />
        )}
      </View>
      <ErrorText align="center">{error && getErrorMessage(error)}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  button: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH },
});
