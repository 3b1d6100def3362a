import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../services/ServicesContext';
import { useMessageScroll } from '../../hooks/useMessageScroll';
import { useSheet } from '../../hooks/useSheet';
import { createQuote } from '../../model/messageText';
import { loadOlderMessages } from '../../store/historyActions';
import { useDraftsStore } from '../../store/useDraftsStore';
import { useHistory } from '../../store/useHistoryStore';
import { PhotoViewer } from '../PhotoViewer';
import { MessageMenu } from '../sheets/MessageMenu';
import { HistoryStart } from './HistoryStart';
import { MessageActionsContext } from './MessageActionsContext';
import { MessageRow } from './MessageRow';

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

export function MessageList({ channel, rows, isReadOnly }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const channelId = channel.id;
  const hasOlder = useHistory(channelId).olderCursor !== null;
  const olderRequest = useAction(() => loadOlderMessages(channelId), {
    onError: null,
  });
  const {
    listRef,
    isNearBottom,
    highlightedId,
    handleScroll,
    handleLayout,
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
          getItemType={row => row.message.kind}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          onStartReached={() => hasOlder && olderRequest.run()}
          onStartReachedThreshold={1}
          onScroll={handleScroll}
          ListHeaderComponent={
            <HistoryStart
              channel={channel}
              hasOlder={hasOlder}
              olderRequest={olderRequest}
            />
          }
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        {!isNearBottom && (
          <IconButton
            variant="surface"
            icon="chevron-down"
            label={t('chat.history.scrollToLatest')}
            onPress={() => scrollToBottom()}
            style={styles.scrollButton}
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

const useStyles = createStyles(({ shadows }) => ({
  frame: { flex: 1 },
  content: { paddingBottom: spacing.ms },
  scrollButton: {
    ...shadows.raised,
    position: 'absolute',
    bottom: spacing.ms,
    end: spacing.md,
    borderRadius: radius.full,
  },
}));
