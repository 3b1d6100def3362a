export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  ms: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 40,
};

export const radius = { xs: 4, sm: 12, md: 16, lg: 24, xl: 32, full: 999 };

export const sizes = {
  button: 56,
  headerButton: 48,
  touchTarget: 44,
  chip: 36,
  border: 1,
  borderThick: 2,
  iconXs: 14,
  iconSm: 18,
  icon: 24,
  iconLg: 32,
  avatarXs: 28,
  avatarSm: 40,
  avatar: 56,
  avatarLg: 72,
  avatarXl: 112,
  artSm: 56,
  art: 96,
  artLg: 160,
};

export const opacity = { disabled: 0.45 };

export const durations = { fast: 150, normal: 250 };
