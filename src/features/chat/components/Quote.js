import { View } from 'react-native';

import { Text } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { summarizeQuote } from '../model/messageText';

/** A quoted message, above a reply or in the composer. */
export function Quote({ quote, heading }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <View style={styles.rule} />
      <View style={styles.lines}>
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {heading}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {summarizeQuote(quote)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  rule: {
    width: sizes.borderThick + sizes.border,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  lines: { flexShrink: 1 },
}));
