import { View } from 'react-native';

import { Icon, Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { MessagePressable } from './MessagePressable';

/** The frame of a poll or a spot: a labelled title above the card's own controls. */
export function MessageCard({
  message,
  label,
  icon,
  heading,
  title,
  children,
}) {
  const styles = useStyles();
  return (
    <MessagePressable message={message} style={styles.card}>
      <MessagePressable message={message} label={label} style={styles.header}>
        <View style={styles.heading}>
          <Icon name={icon} size={sizes.iconSm} color="primary" />
          <Text
            variant="captionStrong"
            color="primary"
            style={styles.headingText}
          >
            {heading}
          </Text>
        </View>
        <Text variant="bodyStrong">{title}</Text>
      </MessagePressable>
      {children}
    </MessagePressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.card,
    flex: 1,
    gap: spacing.sm,
    padding: spacing.ms,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: sizes.touchTarget,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headingText: { flexShrink: 1 },
}));
