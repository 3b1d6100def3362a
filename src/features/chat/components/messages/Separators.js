import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { formatDay } from '../../../../i18n/format';

export function DaySeparator({ date }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      align="center"
      style={styles.day}
    >
      {formatDay(date)}
    </Text>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text role="heading" variant="captionStrong" color="primary">
        {t('chat.history.newMessages')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export function SystemNotice({ children }) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.notice}
    >
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { paddingTop: spacing.md },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingTop: spacing.md,
  },
  rule: {
    flex: 1,
    height: sizes.border,
    backgroundColor: colors.primaryTintStrong,
  },
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
