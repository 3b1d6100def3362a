import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  createStyles,
  durations,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../constants/theme';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL =
  TRACK_WIDTH - THUMB_SIZE - 2 * (sizes.borderThick + spacing.xxs);
const OFF_THUMB_SCALE = 0.7;

function SwitchIndicator({ isOn }) {
  const { isRtl } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const onOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          {
            transform: [
              { translateX: isOn ? onOffset : 0 },
              { scale: isOn ? 1 : OFF_THUMB_SCALE },
            ],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durations.fast,
          },
        ]}
      />
    </View>
  );
}

// The whole row is the control: a native Switch inside it would be a second one.
export function SwitchRow({ title, subtitle, value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radius.full,
    borderWidth: sizes.borderThick,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.fill,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.fieldBorder,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
