import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ScreenState } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { useConnectivityStore } from '../../../store/connectivityStore';
import { useMessageRows } from '../hooks/useMessageRows';
import { useOpenChat } from '../hooks/useOpenChat';
import { syncHistory } from '../store/historyActions';
import { Composer } from './composer/Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './messages/MessageList';

/** The messages of a direct or group chat, above its composer. */
export function Conversation({ channel, isReadOnly }) {
  const { t } = useTranslation();
  const channelId = channel.id;
  const request = useLoader(
    useCallback(() => syncHistory(channelId), [channelId]),
  );
  const rows = useMessageRows(channel);
  const isOnline = useConnectivityStore(state => state.isOnline);
  const hasBanner = !isOnline || request.error !== null;
  useOpenChat(channelId);

  return (
    <>
      <View
        style={[
          styles.history,
          channel.peer && hasBanner && styles.belowDivider,
        ]}
      >
        <ScreenState
          request={request}
          hasContent={rows.length > 0 || channel.lastMessage === null}
          skeleton={<ConversationSkeleton />}
        >
          {rows.length > 0 ? (
            <MessageList
              channel={channel}
              messageRows={rows}
              isReadOnly={isReadOnly}
            />
          ) : (
            <EmptyConversation channel={channel} isReadOnly={isReadOnly} />
          )}
        </ScreenState>
      </View>
      {isReadOnly ? (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t('chat.history.readOnly')}
          style={styles.notice}
        />
      ) : (
        <Composer channelId={channelId} isGroup={channel.kind === 'group'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  history: { flex: 1 },
  belowDivider: { paddingTop: spacing.sm },
  notice: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
