import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../../constants/theme';

/** Holds a screen's main buttons below its scrolling content. */
export function ScreenFooter({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.footer, style]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
}));
