import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../../components/common';
import {
  createStyles,
  durations,
  spacing,
  useTheme,
} from '../../../../constants/theme';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;

/** Replies on a swipe towards the start edge; the other direction is the system's back gesture. */
export function SwipeToReply({ enabled, onReply, children }) {
  const styles = useStyles();
  const direction = useTheme().isRtl ? 1 : -1;
  const distance = useSharedValue(0);

  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(direction * ACTIVATION_DISTANCE)
    .failOffsetX(-direction * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event =>
      distance.set(clamp(event.translationX * direction, 0, REPLY_DISTANCE)),
    )
    .onEnd(() => {
      if (distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0, { duration: durations.fast }));
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * direction }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: distance.get() / REPLY_DISTANCE,
  }));

  return (
    <View>
      <Animated.View style={[styles.icon, iconStyle]}>
        <Icon name="reply" color="primary" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(() => ({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: spacing.xs,
    justifyContent: 'center',
  },
}));
