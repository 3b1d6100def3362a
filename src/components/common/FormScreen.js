import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  // A divider marks each edge that cuts through the content.
  const isOverflowing = contentHeight - viewportHeight > spacing.md;
  const getDividerStyle = isVisible => ({
    borderTopWidth: sizes.border,
    borderTopColor: isVisible ? colors.divider : colors.transparent,
  });

  return (
    <Screen grouped={grouped}>
      {header}
      <View style={getDividerStyle(isScrolled)} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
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
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              styles.sidePadding,
              getDividerStyle(isOverflowing),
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
