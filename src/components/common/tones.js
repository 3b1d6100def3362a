/** Colour token names for each `tone` of a badge, banner or icon tile. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'fillStrong' },
  premium: { foreground: 'warning', background: 'warningTintStrong' },
};
