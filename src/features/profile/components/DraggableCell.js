import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../../constants/theme';

export const DRAG_DELAY_MS = 250;
const DRAG_SCALE = 1.06;
const TIMING = { duration: durations.normal };

/** A grid cell that slides to `offset`, and follows the finger after a long press. */
export function DraggableCell({ offset, size, onDrag, onDrop, children }) {
  const [dragOrigin, setDragOrigin] = useState(null);
  const x = useSharedValue(offset.x);
  const y = useSharedValue(offset.y);
  const isDragging = dragOrigin !== null;

  useEffect(() => {
    if (!isDragging) {
      x.set(withTiming(offset.x, TIMING));
      y.set(withTiming(offset.y, TIMING));
    }
  }, [isDragging, offset.x, offset.y, x, y]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => setDragOrigin(offset))
    .onUpdate(({ translationX, translationY }) => {
      const origin = dragOrigin ?? offset;
      const position = {
        x: origin.x + translationX,
        y: origin.y + translationY,
      };
      x.set(position.x);
      y.set(position.y);
      onDrag(position);
    })
    .onEnd(() => {
      setDragOrigin(null);
      onDrop();
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: withTiming(isDragging ? DRAG_SCALE : 1, TIMING) },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[styles.cell, size, isDragging && styles.raised, animatedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, start: 0 },
  raised: { zIndex: 1 },
});
