import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

export function ListGroup({ title, footer, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {title && <SectionTitle style={styles.caption}>{title}</SectionTitle>}
      <View style={styles.rows}>{children}</View>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.md },
  rows: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));
