import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../services/ServicesContext';
import { useMessageScroll } from '../../hooks/useMessageScroll';
import { useSheet } from '../../hooks/useSheet';
import { getChannelTitle } from '../../model/channel';
import { createQuote } from '../../model/messageText';
import { loadOlderMessages } from '../../store/historyActions';
import { useDraftsStore } from '../../store/useDraftsStore';
import { useHistory } from '../../store/useHistoryStore';
import { ChatIntro } from '../ChatIntro';
import { PhotoViewer } from '../PhotoViewer';
import { MessageMenu } from '../sheets/MessageMenu';
import { MessageActionsContext } from './MessageActionsContext';
import { MessageRow } from './MessageRow';
import { OlderMessagesLoader } from './OlderMessagesLoader';
import { ScrollToLatestButton } from './ScrollToLatestButton';

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

// A row, because FlashList keeps its header at the top while a short chat sits at the bottom.
const INTRO_ROW = { key: 'intro' };

export function MessageList({ channel, messageRows, isReadOnly }) {
  const { haptics } = useServices();
  const channelId = channel.id;
  const hasOlder = useHistory(channelId).olderCursor !== null;
  const rows = useMemo(
    () => (hasOlder ? messageRows : [INTRO_ROW, ...messageRows]),
    [hasOlder, messageRows],
  );
  const olderRequest = useAction(() => loadOlderMessages(channelId), {
    onError: null,
  });
  const {
    listRef,
    isNearBottom,
    highlightedId,
    handleScroll,
    handleLayout,
    handleContentSizeChange,
    scrollToBottom,
    scrollToQuote,
  } = useMessageScroll(channelId, rows);
  const { open: openMenu, ...menu } = useSheet();
  const { open: openPhoto, ...viewer } = useSheet();

  const actions = useMemo(
    () => ({
      openPhoto,
      scrollToQuote,
      openMenu(message) {
        haptics.playImpact();
        openMenu(message);
      },
      startReply(message) {
        useDraftsStore
          .getState()
          .updateDraft(channelId, { replyTo: createQuote(message) });
      },
    }),
    [channelId, haptics, openMenu, openPhoto, scrollToQuote],
  );

  function renderRow({ item: { key, ...row } }) {
    if (key === INTRO_ROW.key) {
      return <ChatIntro channel={channel} title={getChannelTitle(channel)} />;
    }
    return (
      <MessageRow
        {...row}
        isGroup={channel.kind === 'group'}
        isReadOnly={isReadOnly}
        isHighlighted={row.message.id === highlightedId}
      />
    );
  }

  return (
    <MessageActionsContext value={actions}>
      <View style={styles.frame} onLayout={handleLayout}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.message?.kind ?? row.key}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          onStartReached={() => hasOlder && olderRequest.run()}
          onStartReachedThreshold={1}
          onScroll={handleScroll}
          onContentSizeChange={handleContentSizeChange}
          ListHeaderComponent={
            <OlderMessagesLoader hasOlder={hasOlder} request={olderRequest} />
          }
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        {!isNearBottom && (
          <ScrollToLatestButton
            messageRows={messageRows}
            onPress={() => scrollToBottom()}
          />
        )}
      </View>
      {menu.subject && (
        <MessageMenu
          message={menu.subject}
          isReadOnly={isReadOnly}
          visible={menu.isVisible}
          onClose={menu.close}
          onReply={actions.startReply}
        />
      )}
      {viewer.subject && (
        <PhotoViewer
          message={viewer.subject}
          visible={viewer.isVisible}
          onClose={viewer.close}
        />
      )}
    </MessageActionsContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: spacing.ms },
});
