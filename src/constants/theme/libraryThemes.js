import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export function createPaperTheme({ colors, fonts, isDark }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontWeight: 'normal', letterSpacing: 0, ...fonts.bold },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.fillStrong,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.fieldBorder,
      outlineVariant: colors.divider,
      error: colors.danger,
      onError: colors.onDanger,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ colors, isDark }) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
}
