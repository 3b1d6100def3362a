import { StyleSheet } from 'react-native';

import { opacity, spacing } from '../../constants/theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  hint,
  onPress,
  disabled = false,
  style,
}) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: value || placeholder }}
        disabled={disabled}
        onPress={onPress}
        style={[
          fieldStyles.box,
          error && fieldStyles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="primary" />}
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.ms },
  disabled: { opacity: opacity.disabled },
});
