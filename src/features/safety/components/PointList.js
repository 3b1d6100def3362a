import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

/** Rows of `{icon, title?, text}`. */
export function PointList({ points, tone, style }) {
  return (
    <View style={[styles.list, style]}>
      {points.map(({ icon, title, text }) => (
        <View accessible key={icon} style={styles.point}>
          <IconTile name={icon} tone={tone} />
          <View style={styles.texts}>
            {title && <Text variant="bodyStrong">{title}</Text>}
            <Text
              variant={title ? 'small' : 'body'}
              color={title ? 'textSecondary' : 'text'}
            >
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.ms },
  texts: { flex: 1, justifyContent: 'center' },
});
