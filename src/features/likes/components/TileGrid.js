import { View } from 'react-native';

import { createStyles, spacing } from '../../../constants/theme';

const TILE_ASPECT_RATIO = 0.69;
export const TILE_MARGIN = spacing.ms / 2;

/** Lays out a few tiles in two columns. */
export function TileGrid({ tileCount, renderTile }) {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {Array.from({ length: tileCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.tile}>{renderTile(index)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md - TILE_MARGIN,
  },
  cell: { width: '50%', padding: TILE_MARGIN },
  tile: { aspectRatio: TILE_ASPECT_RATIO },
}));
