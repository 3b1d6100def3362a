import { useCallback, useEffect, useRef, useState } from 'react';

import { showError } from '../../../store/snackbarStore';
import { loadOlderMessages } from '../store/historyActions';
import { getHistory } from '../store/useHistoryStore';

const NEAR_BOTTOM_DISTANCE = 160;
const HIGHLIGHT_DURATION_MS = 1500;

/** The scroll behaviour of a chat: follow its end, and jump to a quoted message. */
export function useMessageScroll(channelId, rows) {
  const listRef = useRef(null);
  const [isNearBottom, setIsNearBottom] = useState(true);
  const [highlightedId, setHighlightedId] = useState(null);

  const scrollToBottom = useCallback(
    (animated = true) => listRef.current?.scrollToEnd({ animated }),
    [],
  );

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const distance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsNearBottom(distance < NEAR_BOTTOM_DISTANCE);
  }

  // The keyboard and a growing composer shorten the list without changing its data.
  function handleLayout() {
    if (isNearBottom) {
      scrollToBottom(false);
    }
  }

  const lastRow = rows.at(-1);
  const pendingKey = lastRow?.message.outboxEntry ? lastRow.key : null;
  useEffect(() => {
    if (pendingKey) {
      scrollToBottom();
    }
  }, [pendingKey, scrollToBottom]);

  const scrollToQuote = useCallback(
    async quote => {
      try {
        while (getHistory(channelId).olderCursor >= quote.sequence) {
          await loadOlderMessages(channelId);
        }
        setHighlightedId(quote.id);
      } catch (error) {
        showError(error);
      }
    },
    [channelId],
  );

  const highlightedIndex = rows.findIndex(
    row => row.message.id === highlightedId,
  );
  useEffect(() => {
    if (highlightedIndex === -1) {
      return undefined;
    }
    listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.5,
      animated: true,
    });
    const timer = setTimeout(
      () => setHighlightedId(null),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [highlightedIndex]);

  return {
    listRef,
    isNearBottom,
    highlightedId,
    handleScroll,
    handleLayout,
    scrollToBottom,
    scrollToQuote,
  };
}
