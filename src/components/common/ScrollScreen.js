import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function ScrollScreen({
  title,
  grouped,
  trailing,
  footer,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <Screen grouped={grouped} edges={footer ? ['top', 'bottom'] : ['top']}>
      <ScreenHeader title={title} trailing={trailing} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          contentStyle,
          !footer && { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.ms,
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.md,
  },
});
