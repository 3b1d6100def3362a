import { View } from 'react-native';

import { Skeleton } from '../../../components/common';
import { createStyles, radius, spacing } from '../../../constants/theme';
import { SwipeButtons } from './SwipeButtons';

export function DeckSkeleton() {
  const styles = useStyles();

  return (
    <>
      <View style={styles.card}>
        <Skeleton height="100%" borderRadius={radius.lg} />
      </View>
      <SwipeButtons />
    </>
  );
}

const useStyles = createStyles(() => ({
  card: { flex: 1, marginHorizontal: spacing.md },
}));
