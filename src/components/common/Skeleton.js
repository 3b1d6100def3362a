import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '../../constants/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.sm,
  style,
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([fadeTo(PULSE_MIN_OPACITY), fadeTo(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius,
          opacity,
          backgroundColor: colors.fillStrong,
        },
        style,
      ]}
    />
  );
}

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <Skeleton
        width={sizes.avatar}
        height={sizes.avatar}
        borderRadius={radius.full}
      />
      <View style={styles.lines}>
        <Skeleton width="45%" height={spacing.md} />
        <Skeleton width="80%" height={spacing.ms} />
      </View>
    </View>
  );
}

/** Avatar rows, or cards when `rowHeight` is given. */
export function SkeletonList({ rowCount = 6, rowHeight, style }) {
  return (
    <View style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) =>
        rowHeight ? (
          <Skeleton key={index} height={rowHeight} borderRadius={radius.lg} />
        ) : (
          <SkeletonRow key={index} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  lines: { flex: 1, gap: spacing.sm },
});
