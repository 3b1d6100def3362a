import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { CODE_LENGTH, parseCode } from '../parseCode';

const CELL_HEIGHT = 62;
const MAX_FONT_SCALE = 1.3;
// iOS delivers no touch to a view whose opacity is 0.01 or less.
const HIDDEN_INPUT_OPACITY = 0.02;

/** One hidden input over six cells, so that paste, autofill and backspace are the phone's own. */
export function CodeInput({ value, onChange, isInvalid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index < value.length && styles.filled,
              isFocused && index === value.length && styles.focused,
            ]}
          >
            <Text
              variant="title"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={text => onChange(parseCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isRtl }) => ({
  // A number reads left to right in every language.
  cells: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: CELL_HEIGHT,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
  invalid: { borderColor: colors.danger },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  focused: { borderWidth: sizes.borderThick, borderColor: colors.primary },
  input: { opacity: HIDDEN_INPUT_OPACITY, color: colors.transparent },
}));
