import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { MessagePressable } from './MessagePressable';

/** Another member's deleted message opens the menu, because it can still be reported. */
export function RemovedBubble({ message, label, isOwn, bubbleStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubble = (
    <View style={[bubbleStyle, styles.bubble]}>
      <Icon name="cancel" size={sizes.iconSm} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {t('chat.preview.removed')}
      </Text>
    </View>
  );
  if (isOwn || !message.sender) {
    return bubble;
  }
  return (
    <MessagePressable message={message} label={label} style={styles.target}>
      {bubble}
    </MessagePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.transparent,
  },
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
}));
