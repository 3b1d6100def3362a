import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const MAX_TAP_DISTANCE = 32;

/** The offset that keeps the point at `focalOffset` from the centre still while the scale grows by `ratio`. */
function getZoomedOffset(offset, focalOffset, ratio) {
  'worklet';
  return focalOffset - (focalOffset - offset) * ratio;
}

/** Pinch or double-tap to zoom and drag to pan. Unzoomed, a vertical drag dismisses. */
export function ZoomView({ onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale`, and as near to the offset as leaves no gap at an edge. */
  function animateTo(targetScale, targetX, targetY) {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetX, -maxX, maxX)));
    offsetY.set(withTiming(clamp(targetY, -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      scale.set(newScale);
      offsetX.set(getZoomedOffset(offsetX.get(), focalX - width / 2, ratio));
      offsetY.set(getZoomedOffset(offsetY.get(), focalY - height / 2, ratio));
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      animateTo(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(event => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTo(
        targetScale,
        getZoomedOffset(0, event.x - width / 2, targetScale),
        getZoomedOffset(0, event.y - height / 2, targetScale),
      );
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View testID="zoom-content" style={[styles.frame, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
