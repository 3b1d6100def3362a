import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether the window is narrow for its text size: a small phone, or large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
