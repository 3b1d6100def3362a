import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollEdge, useScrollEdges } from './ScrollEdge';
import { Text } from './Text';

export function FormScreen({
  title,
  subtitle,
  header = <ScreenHeader style={styles.sidePadding} />,
  footer,
  grouped = false,
  scrollRef,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, isOverflowing, scrollProps } = useScrollEdges();

  return (
    <Screen grouped={grouped}>
      {header}
      <ScrollEdge isVisible={isScrolled} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        contentContainerStyle={[
          styles.content,
          styles.sidePadding,
          contentStyle,
        ]}
      >
        {Boolean(title) && (
          <View style={styles.titles}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
          </View>
        )}
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        // The open keyboard covers the bottom inset, so the footer rises that much less.
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScrollEdge isVisible={isOverflowing} />
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              styles.sidePadding,
              {
                backgroundColor: grouped
                  ? colors.groupedBackground
                  : colors.background,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidePadding: { paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md },
  titles: { gap: spacing.sm, marginBottom: spacing.xs },
  footer: { gap: spacing.ms, paddingVertical: spacing.ms },
});
