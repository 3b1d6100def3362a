import { useCallback, useEffect, useRef, useState } from 'react';

import { showError } from '../../../store/snackbarStore';
import { loadOlderMessages } from '../store/historyActions';
import { getHistory } from '../store/useHistoryStore';

const NEAR_BOTTOM_DISTANCE = 160;
const END_TOLERANCE = 2;
const HIGHLIGHT_DURATION_MS = 1500;

/** The scroll behaviour of a chat: follow its end, and jump to a quoted message. */
export function useMessageScroll(channelId, rows) {
  const listRef = useRef(null);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const isFollowingEndRef = useRef(true);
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

    // The list also moves the offset by itself when rows resize, which is not her scrolling up.
    const { offset, contentHeight } = lastScrollRef.current;
    if (distance <= END_TOLERANCE) {
      isFollowingEndRef.current = true;
    } else if (
      contentOffset.y < offset &&
      contentSize.height === contentHeight
    ) {
      isFollowingEndRef.current = false;
    }
    lastScrollRef.current = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
    };
  }

  // A row grows without new data when its Plan card loads or the font changes.
  function handleContentSizeChange() {
    if (isFollowingEndRef.current && isNearBottom && highlightedId === null) {
      scrollToBottom();
    }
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
    row => row.message?.id === highlightedId,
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
    handleContentSizeChange,
    scrollToBottom,
    scrollToQuote,
  };
}
