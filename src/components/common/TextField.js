import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing, useTheme } from '../../constants/theme';
import { getFieldErrorMessage } from '../../utils/errors';
import { countGraphemes } from '../../utils/graphemes';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 120;

function GraphemeCounter({ value, limit }) {
  const { t } = useTranslation();
  const length = countGraphemes(value ?? '');
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textSecondary'}>
      {t('format.counter', { length, limit })}
    </Text>
  );
}

/** Text past `maxGraphemes` is flagged, not cut, so that a paste loses nothing. */
export function TextField({
  label,
  value,
  error,
  hint,
  maxGraphemes,
  multiline = false,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      counter={
        maxGraphemes && <GraphemeCounter value={value} limit={maxGraphemes} />
      }
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          value={value ?? ''}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

export function FormTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldErrorMessage(fieldState.error)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
});
