import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';

export function RemovedBubble({ bubbleStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[bubbleStyle, styles.bubble]}>
      <Icon name="cancel" size={sizes.iconSm} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {t('chat.preview.removed')}
      </Text>
    </View>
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
  text: { flexShrink: 1 },
}));
