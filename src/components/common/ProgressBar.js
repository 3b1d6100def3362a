import { View } from 'react-native';

import { createStyles, radius } from '../../constants/theme';

const BAR_HEIGHT = 6;

export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.fillStrong,
  },
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
