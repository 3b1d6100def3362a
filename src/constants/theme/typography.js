const BUNDLED_FONTS = {
  regular: { fontFamily: 'NunitoSans-Regular' },
  semiBold: { fontFamily: 'NunitoSans-SemiBold' },
  bold: { fontFamily: 'NunitoSans-Bold' },
  extraBold: { fontFamily: 'NunitoSans-ExtraBold' },
};

const SYSTEM_FONTS = {
  regular: { fontWeight: '400' },
  semiBold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  extraBold: { fontWeight: '800' },
};

// Nunito Sans lacks these scripts, and their glyphs need taller lines.
const SYSTEM_FONT_LANGUAGES = ['ar', 'hi', 'ja', 'ko'];
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

export function createTypography(language) {
  const usesSystemFont = SYSTEM_FONT_LANGUAGES.includes(language);
  const fonts = usesSystemFont ? SYSTEM_FONTS : BUNDLED_FONTS;
  const createVariant = (font, fontSize, lineHeight) => ({
    ...font,
    fontSize,
    lineHeight: usesSystemFont
      ? Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO)
      : lineHeight,
  });

  const typography = {
    display: createVariant(fonts.extraBold, 32, 40),
    title: createVariant(fonts.extraBold, 28, 36),
    heading: createVariant(fonts.extraBold, 24, 31),
    subheading: createVariant(fonts.extraBold, 20, 27),
    item: createVariant(fonts.bold, 17, 23),
    body: createVariant(fonts.regular, 16, 22),
    bodyStrong: createVariant(fonts.bold, 16, 22),
    label: createVariant(fonts.semiBold, 15, 20),
    small: createVariant(fonts.regular, 14, 20),
    smallStrong: createVariant(fonts.bold, 14, 20),
    caption: createVariant(fonts.regular, 13, 18),
    captionStrong: createVariant(fonts.bold, 13, 18),
    overline: {
      ...createVariant(fonts.bold, 13, 18),
      textTransform: 'uppercase',
      // Letter spacing would break the joins of Arabic and Devanagari.
      letterSpacing: usesSystemFont ? 0 : 0.4,
    },
    micro: createVariant(fonts.bold, 11, 15),
  };
  return { fonts, typography };
}
