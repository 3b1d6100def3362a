import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Spinner } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { formatDate } from '../../../../i18n/format';
import { Notice } from './Separators';

/** Above the oldest cached message: the state of the older page, or when the two became friends. */
export function HistoryStart({ channel, hasOlder, olderRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!hasOlder && channel.kind === 'group') {
    return null;
  }
  // One height for all three states, so that the messages below do not move.
  return (
    <View style={styles.frame}>
      {!hasOlder && (
        <Notice>
          {t('chat.history.friendsSince', {
            date: formatDate(channel.createdAt),
          })}
        </Notice>
      )}
      {hasOlder && olderRequest.isPending && <Spinner />}
      {hasOlder && !olderRequest.isPending && (
        <Button
          variant="text"
          size="small"
          label={t('chat.history.loadOlder')}
          onPress={() => olderRequest.run()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
}));
