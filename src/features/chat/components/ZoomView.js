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

/** Pinch or double-tap to zoom and drag to pan. Unzoomed, a vertical drag dismisses. */
export function ZoomView({ onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveIntoBounds(targetScale) {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => moveIntoBounds(scale.get()));

  const pan = Gesture.Pan()
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      moveIntoBounds(scale.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      moveIntoBounds(targetScale);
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
        <Animated.View style={[styles.frame, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
