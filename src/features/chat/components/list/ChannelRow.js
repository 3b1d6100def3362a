import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CountBadge,
  Icon,
  Text,
  Touchable,
} from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { joinDetails } from '../../../../i18n/format';
import { useCurrentUser } from '../../../../store/sessionStore';
import { useElapsedText } from '../../hooks/useElapsedText';
import { useTypingLabel } from '../../hooks/useTypingLabel';
import { getActivityTime, getChannelTitle } from '../../model/channel';
import { getChannelPreview } from '../../model/messageText';
import { selectDraft, useDraftsStore } from '../../store/useDraftsStore';
import { useOutboxStore } from '../../store/useOutboxStore';
import { ChannelAvatar } from '../ChannelAvatar';

/** The most urgent of: typing, a failed message, unread messages, a draft, the last message. */
function usePreview(channel) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const typingLabel = useTypingLabel(channel);
  const draftText = useDraftsStore(state =>
    selectDraft(state, channel.id).text.trim(),
  );
  const hasUnsentMessage = useOutboxStore(({ entries }) =>
    entries.some(
      entry => entry.channelId === channel.id && entry.status !== 'sending',
    ),
  );

  if (typingLabel) {
    return { text: typingLabel, color: 'primary' };
  }
  if (hasUnsentMessage) {
    return {
      text: t('chat.list.notSent'),
      icon: 'alert-circle-outline',
      color: 'danger',
    };
  }
  if (channel.unreadCount > 0) {
    return { ...getChannelPreview(channel, user.id), color: 'text' };
  }
  if (draftText) {
    const text = t('chat.list.draft', { text: draftText });
    return { text, icon: 'pencil-outline', color: 'primary' };
  }
  return { ...getChannelPreview(channel, user.id), color: 'textSecondary' };
}

export const ChannelRow = memo(function ChannelRow({
  channel,
  onOpen,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = usePreview(channel);
  const { unreadCount, isMuted } = channel;
  const title = getChannelTitle(channel);
  const time = useElapsedText(getActivityTime(channel));

  return (
    <Touchable
      aria-label={joinDetails([
        title,
        unreadCount > 0 && t('chat.list.unreadCount', { count: unreadCount }),
        isMuted && t('chat.list.muted'),
        preview.text,
        time,
      ])}
      onPress={() => onOpen(channel.id)}
      onLongPress={() => onOpenMenu(channel)}
      style={styles.row}
    >
      <ChannelAvatar channel={channel} size={sizes.avatar} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="item" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {preview.icon && (
            <Icon
              name={preview.icon}
              size={sizes.iconSm}
              color={preview.color}
            />
          )}
          <Text
            variant={unreadCount > 0 ? 'smallStrong' : 'small'}
            color={preview.color}
            numberOfLines={1}
            style={styles.flexible}
          >
            {preview.text}
          </Text>
          {isMuted && (
            <Icon
              name="bell-off-outline"
              size={sizes.iconSm}
              color="textSecondary"
            />
          )}
          {unreadCount > 0 && (
            <CountBadge
              count={unreadCount}
              style={isMuted && styles.mutedBadge}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms - spacing.xxs,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1, marginEnd: spacing.xs },
  mutedBadge: { backgroundColor: colors.textSecondary },
}));
