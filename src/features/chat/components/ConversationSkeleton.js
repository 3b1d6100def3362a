import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';

const BUBBLES = [
  { width: '55%', isOwn: false },
  { width: '70%', isOwn: false },
  { width: '45%', isOwn: true },
  { width: '60%', isOwn: false },
  { width: '65%', isOwn: true },
];

export function ConversationSkeleton() {
  return (
    <View style={styles.list}>
      {BUBBLES.map(({ width, isOwn }) => (
        <View key={width} style={isOwn && styles.own}>
          <Skeleton
            width={width}
            height={sizes.touchTarget}
            borderRadius={radius.lg}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.ms,
    padding: spacing.md,
  },
  own: { alignItems: 'flex-end' },
});
