import { Image, View } from 'react-native';

import { Button, Text } from '../../../components/common';
import { createStyles, sizes, spacing } from '../../../constants/theme';

/** Takes the place of the offer when there is nothing to buy. */
export function PaywallStatus({ art, title, message, note, action }) {
  const styles = useStyles();

  return (
    <View style={styles.status}>
      <View aria-live="polite" style={styles.summary}>
        <Image source={art} style={styles.art} aria-hidden />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {note && (
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      )}
      <Button {...action} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  status: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  art: { width: sizes.art, height: sizes.art, marginBottom: spacing.sm },
}));
