import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../constants/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The label above a field, and its error, hint and counter below. */
export function FieldFrame({ label, error, hint, counter, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      {/* The control carries the same label for screen readers. */}
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <ErrorText>{error}</ErrorText>
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

export const useFieldStyles = createStyles(
  ({ colors, fonts, isRtl, typography }) => ({
    frame: { gap: spacing.sm },
    footer: { flexDirection: 'row', gap: spacing.md },
    message: { flex: 1 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.ms,
      minHeight: sizes.button,
      paddingHorizontal: spacing.md,
      borderRadius: radius.md,
      borderWidth: sizes.border,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.danger}`,
    },
    // A lineHeight would misalign a single-line input on iOS.
    input: {
      ...fonts.regular,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.ms,
      fontSize: typography.body.fontSize,
      color: colors.text,
      textAlign: isRtl ? 'right' : 'left',
    },
  }),
);
