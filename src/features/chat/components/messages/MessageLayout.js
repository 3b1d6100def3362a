import { View } from 'react-native';

import { Text } from '../../../../components/common';
import { createStyles, sizes, spacing } from '../../../../constants/theme';
import { formatTime, joinDetails } from '../../../../i18n/format';
import { isUnsent } from '../../model/messageRows';
import { getSenderName } from '../../model/messageText';
import { DeliveryStatus, RetryButton } from './DeliveryStatus';
import { MessageContent } from './MessageContent';
import { ReactionCounts } from './ReactionCounts';
import { ReplyQuote } from './ReplyQuote';
import { SenderAvatar } from './SenderAvatar';

const CARD_KINDS = ['poll', 'spot', 'plan'];

/** Arranges one member's message: name, quote, avatar, bubble, reactions and status. */
export function MessageLayout({
  message,
  isOwn,
  isGroup,
  isReadOnly,
  isFirstInCluster,
  isLastInCluster,
  receipt,
}) {
  const styles = useStyles();
  const kind = message.isRemoved ? 'text' : message.kind;
  const isBanner = kind === 'ice_breaker';
  const isCard = CARD_KINDS.includes(kind);
  const showsSender = isGroup && !isOwn && !isBanner;
  const isRefused = message.outboxEntry?.status === 'refused';
  const showsStatus =
    isRefused ||
    receipt !== null ||
    (isLastInCluster && !showsSender && (!isBanner || isUnsent(message)));

  return (
    <View
      style={[
        isOwn ? styles.own : styles.other,
        isFirstInCluster ? styles.clusterStart : styles.clusterRest,
        showsSender && styles.avatarInset,
        !isBanner && (isOwn ? styles.ownInset : styles.otherInset),
      ]}
    >
      {showsSender && isFirstInCluster && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.name}
        >
          {joinDetails([getSenderName(message), formatTime(message.createdAt)])}
        </Text>
      )}
      {message.replyTo && <ReplyQuote quote={message.replyTo} />}
      <View style={[styles.content, (isCard || isBanner) && styles.stretched]}>
        {showsSender && isLastInCluster && (
          <View style={styles.avatar}>
            <SenderAvatar message={message} />
          </View>
        )}
        {isUnsent(message) && <RetryButton message={message} />}
        <MessageContent
          message={message}
          isOwn={isOwn}
          isFirstInCluster={isFirstInCluster}
          isReadOnly={isReadOnly}
        />
      </View>
      {message.reactions.length > 0 && (
        <ReactionCounts message={message} isReadOnly={isReadOnly} />
      )}
      {showsStatus && <DeliveryStatus message={message} receipt={receipt} />}
    </View>
  );
}

const AVATAR_INSET = sizes.avatarXs + spacing.sm;

const useStyles = createStyles(() => ({
  own: { alignItems: 'flex-end' },
  other: { alignItems: 'flex-start' },
  ownInset: { paddingStart: spacing.xxl + spacing.sm },
  otherInset: { paddingEnd: spacing.xl },
  avatarInset: { paddingStart: AVATAR_INSET },
  clusterStart: { paddingTop: spacing.ms },
  clusterRest: { paddingTop: spacing.xs },
  name: { marginBottom: spacing.xxs, marginHorizontal: spacing.ms },
  content: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  stretched: { alignSelf: 'stretch' },
  avatar: { position: 'absolute', bottom: 0, start: -AVATAR_INSET },
}));
