import { Image, StyleSheet } from 'react-native';

import { radius, sizes, useTheme } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';

const IMAGE_RATIO = 0.6;
const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };

export function ArtTile({
  source,
  gradient = 'rose',
  size = sizes.art,
  borderRadius = radius.md,
  style,
}) {
  const { Gradient } = useServices();
  const { gradients } = useTheme();
  const imageSize = Math.round(size * IMAGE_RATIO);
  return (
    <Gradient
      colors={gradients[gradient]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.tile, { width: size, height: size, borderRadius }, style]}
    >
      <Image
        aria-hidden
        source={source}
        style={{ width: imageSize, height: imageSize }}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
