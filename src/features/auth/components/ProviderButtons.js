import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';
import { signInWithApple, signInWithGoogle } from '../store/signInActions';

// Below this width a button wraps onto its own row.
const MIN_BUTTON_WIDTH = 120;

export function ProviderButtons() {
  const { t } = useTranslation();
  const { isAppleAvailable, isGoogleAvailable } = useServices().identity;
  const apple = useAction(signInWithApple);
  const google = useAction(signInWithGoogle);

  if (!isAppleAvailable && !isGoogleAvailable) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isAppleAvailable && (
        <Button
          variant="outline"
          icon="apple"
          label={t('auth.welcome.apple')}
          aria-label={t('auth.welcome.continueWithApple')}
          loading={apple.isPending}
          disabled={google.isPending}
          onPress={() => apple.run()}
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
          onPress={() => google.run()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  button: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH },
});
