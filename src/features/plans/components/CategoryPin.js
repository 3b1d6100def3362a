import { View } from 'react-native';

import { CountBadge } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { CategoryArt } from './CategoryArt';

const TIP_SIZE = 12;
const BADGE_SIZE = 20;

export function CategoryPin({ category, count = 1, isSelected = false }) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.tip, isSelected && styles.selected]} />
      <View style={[styles.ring, isSelected && styles.selected]}>
        <CategoryArt
          category={category}
          size={isSelected ? sizes.headerButton : sizes.chip}
          borderRadius={radius.full}
        />
      </View>
      {count > 1 && (
        <CountBadge count={count} size={BADGE_SIZE} style={styles.count} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  // Android clips a marker to its bounds, so the badge and the tip stay inside the padding.
  pin: {
    alignItems: 'center',
    padding: spacing.xs,
    paddingBottom: TIP_SIZE / 2,
  },
  ring: {
    ...shadows.card,
    padding: sizes.borderThick + sizes.border,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  tip: {
    position: 'absolute',
    bottom: spacing.xxs,
    width: TIP_SIZE,
    height: TIP_SIZE,
    backgroundColor: colors.onMedia,
    transform: [{ rotate: '45deg' }],
  },
  selected: { backgroundColor: colors.brand },
  count: { position: 'absolute', top: 0, end: 0 },
}));
