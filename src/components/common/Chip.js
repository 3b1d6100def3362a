import { StyleSheet, View } from 'react-native';

import {
  opacity,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OUTLINED = {
  background: 'transparent',
  border: 'outline',
  text: 'text',
  icon: 'primary',
};
const FILLED = {
  background: 'primary',
  border: 'primary',
  text: 'onPrimary',
  icon: 'onPrimary',
};
const TINTED = {
  background: 'primaryTint',
  border: 'transparent',
  text: 'primary',
  icon: 'primary',
};
const VARIANTS = {
  outline: { unselected: OUTLINED, selected: FILLED },
  filter: { unselected: OUTLINED, selected: { ...TINTED, border: 'primary' } },
  tint: { unselected: TINTED, selected: FILLED },
  media: {
    unselected: {
      background: 'mediaChip',
      border: 'transparent',
      text: 'onMedia',
      icon: 'onMedia',
    },
    selected: FILLED,
  },
};
const SMALL_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

export function Chip({
  label,
  icon,
  selected,
  onPress,
  variant = 'outline',
  size = 'large',
  role = selected === undefined ? 'button' : 'checkbox',
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const palette = VARIANTS[variant][selected ? 'selected' : 'unselected'];
  const chipStyle = [
    styles.chip,
    styles[size],
    {
      backgroundColor: colors[palette.background],
      borderColor: colors[palette.border],
    },
    disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={sizes.iconSm} color={palette.icon} />}
      <Text variant="label" color={palette.text} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View style={chipStyle} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      hitSlop={size === 'small' ? SMALL_HIT_SLOP : 0}
      onPress={onPress}
      style={chipStyle}
      {...props}
    >
      {content}
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
  },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.chip, paddingHorizontal: spacing.ms },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
