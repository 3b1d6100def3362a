import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, gradients, lightColors, shadows } from './palettes';
import { createTypography } from './typography';

export function createTheme({ isDark, isRtl, language }) {
  return {
    isDark,
    isRtl,
    colors: isDark ? darkColors : lightColors,
    gradients,
    shadows,
    ...createTypography(language),
  };
}

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives `getStyles(theme)`, built once per theme. */
export function createStyles(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
