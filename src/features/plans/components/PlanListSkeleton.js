import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';

const CARD_COUNT = 5;

export function PlanListSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton
            width={sizes.art}
            height={sizes.art}
            borderRadius={radius.md}
          />
          <View style={styles.lines}>
            <Skeleton width="35%" height={spacing.ms} />
            <Skeleton width="85%" height={spacing.md} />
            <Skeleton width="55%" height={spacing.ms} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.ms, paddingHorizontal: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  lines: { flex: 1, gap: spacing.ms },
});
