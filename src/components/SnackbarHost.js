import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radius, sizes, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideSnackbar, useSnackbarStore } from '../store/snackbarStore';
import { Text } from './common';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Larger text would cover the screen that the message is about.
const MAX_FONT_SCALE = 1.5;
// Clears the tab bar, or a screen's footer button.
const BOTTOM_OFFSET = sizes.button + spacing.md;

function VisibleSnackbar({ message, action }) {
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      role="alert"
      // iOS has no live regions, so useAnnouncement speaks on both platforms.
      accessibilityLiveRegion="none"
      action={action && { ...action, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
      style={styles.snackbar}
    >
      <Text
        variant="label"
        color="onInverseSurface"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {message}
      </Text>
    </Snackbar>
  );
}

export function SnackbarHost() {
  const snackbar = useSnackbarStore(state => state.snackbar);
  return (
    snackbar && (
      <VisibleSnackbar
        key={snackbar.id}
        message={snackbar.message}
        action={snackbar.action}
      />
    )
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.md, borderRadius: radius.md },
});
