import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.card,
    padding: spacing.ms,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
