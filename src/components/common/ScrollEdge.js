import { useState } from 'react';
import { View } from 'react-native';

import { sizes, spacing, useTheme } from '../../constants/theme';

const SCROLL_THROTTLE_MS = 16;

/** Tells which edges of a scroll view cut through its content. Spread `scrollProps` on it. */
export function useScrollEdges() {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    // The content's last few points are padding.
    isOverflowing: contentHeight - viewportHeight > spacing.md,
    scrollProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
      onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
      scrollEventThrottle: SCROLL_THROTTLE_MS,
    },
  };
}

/** A divider that keeps its height while hidden, so that showing it moves nothing. */
export function ScrollEdge({ isVisible }) {
  const { colors } = useTheme();
  const backgroundColor = isVisible ? colors.divider : colors.transparent;
  return <View style={{ height: sizes.border, backgroundColor }} />;
}
