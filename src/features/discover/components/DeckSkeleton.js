import { View } from 'react-native';

import { Skeleton } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { SwipeButtons } from './SwipeButtons';

export function DeckSkeleton() {
  const styles = useStyles();

  return (
    <>
      <View style={styles.card}>
        <Skeleton height="100%" borderRadius={radius.lg} />
        <View style={styles.caption}>
          <Skeleton width="45%" height={spacing.lg} style={styles.line} />
          <Skeleton width="70%" height={spacing.md} style={styles.line} />
          <Skeleton
            width="85%"
            height={sizes.chip}
            borderRadius={radius.full}
            style={styles.line}
          />
        </View>
      </View>
      <SwipeButtons />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1, marginHorizontal: spacing.md },
  caption: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: spacing.md,
    gap: spacing.ms,
  },
  line: { backgroundColor: colors.fill },
}));
