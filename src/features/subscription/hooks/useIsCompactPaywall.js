import { useWindowDimensions } from 'react-native';

import { useIsNarrow } from '../../../hooks/useIsNarrow';

const SHORT_WINDOW_HEIGHT = 700;

/** Whether the full layout would push the purchase button or its terms below the viewport. */
export function useIsCompactPaywall() {
  const isNarrow = useIsNarrow();
  const { height } = useWindowDimensions();
  return isNarrow || height < SHORT_WINDOW_HEIGHT;
}
