import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function ScrollScreen({ title, grouped, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen grouped={grouped} edges={['top']}>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          contentStyle,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
