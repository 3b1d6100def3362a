import { memo } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../../../constants/theme';
import { formatSystemMessage } from '../../model/messageText';
import { useOptimisticMessage } from '../../store/editActions';
import { useMessageActions } from './MessageActionsContext';
import { MessageLayout } from './MessageLayout';
import { DaySeparator, SystemNotice, UnreadSeparator } from './Separators';
import { SwipeToReply } from './SwipeToReply';

/** Every prop but `message` is a primitive, so that only the rows that changed re-render. */
export const MessageRow = memo(function MessageRow({
  message: confirmedMessage,
  isFirstOfDay,
  isFirstUnread,
  isHighlighted,
  ...layoutProps
}) {
  const styles = useStyles();
  const { startReply } = useMessageActions();
  const message = useOptimisticMessage(confirmedMessage);
  const canReply =
    !layoutProps.isReadOnly && !message.isRemoved && !message.outboxEntry;

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {isFirstOfDay && <DaySeparator date={message.createdAt} />}
      {isFirstUnread && <UnreadSeparator />}
      {message.system ? (
        <SystemNotice>{formatSystemMessage(message.system)}</SystemNotice>
      ) : (
        <SwipeToReply enabled={canReply} onReply={() => startReply(message)}>
          <MessageLayout message={message} {...layoutProps} />
        </SwipeToReply>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.md },
  highlighted: { backgroundColor: colors.primaryTint },
}));
