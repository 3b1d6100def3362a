import { Image, View } from 'react-native';

import { createStyles, radius, sizes } from '../../constants/theme';

const INNER_RING_RATIO = 0.74;
const IMAGE_RATIO = 0.5;

/** A piece of art inside two tinted circles. */
export function HaloArt({ source, size = sizes.artLg, style }) {
  const styles = useStyles();
  const getSquare = ratio => ({ width: size * ratio, height: size * ratio });
  return (
    <View
      aria-hidden
      style={[styles.circle, styles.outer, getSquare(1), style]}
    >
      <View style={[styles.circle, styles.inner, getSquare(INNER_RING_RATIO)]}>
        <Image source={source} style={getSquare(IMAGE_RATIO)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outer: { backgroundColor: colors.primaryTint },
  inner: { backgroundColor: colors.primaryTintStrong },
}));
