import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollEdge, useScrollEdges } from './ScrollEdge';

export function ScrollScreen({ title, grouped, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useScrollEdges();
  return (
    <Screen grouped={grouped} edges={['top']}>
      <ScreenHeader title={title} />
      <ScrollEdge isVisible={isScrolled} />
      <ScrollView
        {...scrollProps}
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
