import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sizes, useTheme } from '../../constants/theme';

const PETAL_COUNT = 5;
const PETAL_DISTANCE = 26;
const PETAL_CENTERS = Array.from({ length: PETAL_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PETAL_COUNT;
  return {
    cx: PETAL_DISTANCE * Math.sin(angle),
    cy: -PETAL_DISTANCE * Math.cos(angle),
  };
});

export function PosyMark({ size = sizes.avatarSm, color = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-50 -52 100 100">
        {PETAL_CENTERS.map((center, index) => (
          <Circle
            key={index}
            {...center}
            r={22}
            fill={colors[color]}
            fillOpacity={0.82}
          />
        ))}
        <Circle r={12} fill={colors.gold} />
      </Svg>
    </View>
  );
}
