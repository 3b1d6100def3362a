import { View } from 'react-native';

import {
  createStyles,
  opacity,
  radius,
  useTheme,
} from '../../../constants/theme';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;

/**
 * @param {{ amplitudes: number[], progress: number, color: string, remainingColor: string }} props
 *   `amplitudes` are 0..100, `progress` is 0..1, and the colours are token names
 */
export function Waveform({ amplitudes, progress, color, remainingColor }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {amplitudes.map((amplitude, index) => {
        const isPlayed = index < progress * amplitudes.length;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              !isPlayed && styles.remaining,
              {
                height: Math.max(BAR_WIDTH, (amplitude / 100) * MAX_BAR_HEIGHT),
                backgroundColor: colors[isPlayed ? color : remainingColor],
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full },
  remaining: { opacity: opacity.disabled },
}));
