import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';

import { sizes, useTheme } from '../../constants/theme';

const DIRECTIONAL_ICON_PATTERN =
  /-(left|right)\b|^(send|undo|redo|reply|share|logout|login|exit|open-in-new)(-|$)/;

export function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  label,
  style,
}) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  const accessibilityProps = label
    ? { role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
      {...accessibilityProps}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
