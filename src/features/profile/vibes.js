export const VIBE_ICONS = {
  chill: 'weather-sunset',
  adventurous: 'compass-outline',
  creative: 'palette-outline',
  social: 'account-group-outline',
  cosy: 'sofa-outline',
  active: 'lightning-bolt-outline',
  curious: 'lightbulb-on-outline',
  driven: 'rocket-launch-outline',
};
