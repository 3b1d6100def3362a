/** Font family to file. The native projects embed these files; the preview loads them at startup. */
export const FONT_FILES = {
  'NunitoSans-Regular': require('./NunitoSans-Regular.ttf'),
  'NunitoSans-SemiBold': require('./NunitoSans-SemiBold.ttf'),
  'NunitoSans-Bold': require('./NunitoSans-Bold.ttf'),
  'NunitoSans-ExtraBold': require('./NunitoSans-ExtraBold.ttf'),
};
