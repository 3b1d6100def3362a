import { StyleSheet } from 'react-native';

import {
  opacity,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  outline: { background: 'transparent', foreground: 'text', border: 'outline' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  premium: { background: 'brand', foreground: 'onMedia' },
};
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

// Paper's Button truncates its label to one line, which large text and German overflow.
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  color,
  iconColor,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const { Gradient } = useServices();
  const { colors, gradients } = useTheme();
  const { background, border, foreground } = VARIANTS[variant];
  const labelColor = color ?? foreground;
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        border && { borderWidth: sizes.border, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'premium' && (
        <Gradient
          colors={gradients.premium}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={StyleSheet.absoluteFill}
        />
      )}
      {loading && <Spinner aria-hidden color={labelColor} />}
      {icon && !loading && (
        <Icon
          name={icon}
          color={iconColor ?? labelColor}
          size={isLarge ? sizes.icon : sizes.iconSm}
        />
      )}
      <Text
        variant={isLarge ? 'item' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
