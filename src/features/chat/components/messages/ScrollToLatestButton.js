import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, IconButton } from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { joinDetails } from '../../../../i18n/format';

/** Mounted while she is scrolled up. It counts the messages that have arrived since. */
export function ScrollToLatestButton({ messageRows, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [lastSeenSequence] = useState(() =>
    Math.max(0, ...messageRows.map(({ message }) => message.sequence ?? 0)),
  );
  const count = messageRows.filter(
    ({ isOwn, message }) =>
      !isOwn && !message.system && message.sequence > lastSeenSequence,
  ).length;

  return (
    <View style={styles.frame}>
      <IconButton
        variant="surface"
        icon="chevron-down"
        label={joinDetails([
          t('chat.history.scrollToLatest'),
          count > 0 && t('chat.list.unreadCount', { count }),
        ])}
        onPress={onPress}
        style={styles.button}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  frame: { position: 'absolute', bottom: spacing.ms, end: spacing.md },
  button: { ...shadows.raised, borderRadius: radius.full },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    pointerEvents: 'none',
  },
}));
