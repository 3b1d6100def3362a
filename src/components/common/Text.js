import { Text as NativeText } from 'react-native';

import { useTheme } from '../../constants/theme';
import { hasOppositeDirection } from '../../i18n/bidi';

// Titles are already large, so they grow less and a long word still fits its line.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.4, heading: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

// React Native mirrors `left` and `right` in a right-to-left layout.
const TEXT_ALIGN_BY_ALIGN = { start: 'left', center: 'center', end: 'right' };

/** A string in a script of the other direction keeps that direction, and still aligns to the start. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}) {
  const { colors, isRtl, typography } = useTheme();
  const isOpposite =
    typeof children === 'string' && hasOppositeDirection(children, isRtl);
  const isRtlText = isOpposite ? !isRtl : isRtl;
  const alignment = align ?? (isOpposite && 'start');
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isRtlText ? 'rtl' : 'ltr' },
        alignment && { textAlign: TEXT_ALIGN_BY_ALIGN[alignment] },
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
}
