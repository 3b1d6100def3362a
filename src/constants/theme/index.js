export { createStyles, useTheme } from './ThemeContext';
export { durations, opacity, radius, sizes, spacing } from './tokens';
