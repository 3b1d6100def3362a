import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Icon } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { COMMIT_WIDTH_RATIO } from '../swipeGesture';

const STAMPS = {
  like: { icon: 'hand-wave', color: 'onPrimary', direction: 1 },
  pass: { icon: 'close', color: 'pass', direction: -1 },
};

/** Fades in until the drag would commit. `progress * scale` is the drag in card widths. */
export function SwipeStamp({ action, progress, scale }) {
  const styles = useStyles();
  const { icon, color, direction } = STAMPS[action];

  const animatedStyle = useAnimatedStyle(() => {
    const commitRatio =
      (progress.get() * scale * direction) / COMMIT_WIDTH_RATIO;
    return {
      opacity: interpolate(commitRatio, [0.1, 1], [0, 1], Extrapolation.CLAMP),
      transform: [
        {
          scale: interpolate(
            commitRatio,
            [0, 1],
            [0.6, 1],
            Extrapolation.CLAMP,
          ),
        },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[action], animatedStyle]}
    >
      <Icon name={icon} size={sizes.artSm} color={color} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  stamp: {
    position: 'absolute',
    top: '14%',
    width: sizes.art,
    height: sizes.art,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    pointerEvents: 'none',
    ...shadows.raised,
  },
  like: { start: spacing.lg, backgroundColor: colors.primary },
  pass: { end: spacing.lg, backgroundColor: colors.surface },
}));
