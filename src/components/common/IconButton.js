import { StyleSheet } from 'react-native';

import { opacity, radius, sizes, useTheme } from '../../constants/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { background: 'surface', foreground: 'primary', border: 'divider' },
  surface: { background: 'surface', foreground: 'primary' },
  plain: {
    background: 'transparent',
    foreground: 'textSecondary',
    isRound: true,
  },
  filled: { background: 'primary', foreground: 'onPrimary', isRound: true },
  tint: { background: 'primaryTint', foreground: 'primary', isRound: true },
};
const ICON_RATIO = 0.5;

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color,
  size = sizes.headerButton,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, foreground, isRound } = VARIANTS[variant];
  const iconColor = color ?? foreground;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.full : radius.md,
          backgroundColor: colors[background],
        },
        border && { borderWidth: sizes.border, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {loading ? (
        <Spinner aria-hidden color={iconColor} />
      ) : (
        <Icon
          name={icon}
          color={iconColor}
          size={Math.round(size * ICON_RATIO)}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
