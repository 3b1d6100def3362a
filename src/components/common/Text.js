import { Text as NativeText } from 'react-native';

import { useTheme } from '../../constants/theme';

// Titles are already large, so they grow less and a long word still fits its line.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.4, heading: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const { colors, isRtl, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
