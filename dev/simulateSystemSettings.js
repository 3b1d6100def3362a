/** Reports the simulated layout direction and text size through React Native's APIs, as a phone does. */
import { Dimensions, I18nManager } from 'react-native';

const LARGE_FONT_SCALE = 2;

function getFontScale() {
  return document.documentElement.classList.contains('large-text')
    ? LARGE_FONT_SCALE
    : 1;
}

export function simulateSystemSettings(system) {
  Object.defineProperty(I18nManager, 'isRTL', { get: () => system.isRtl });
  I18nManager.getConstants = () => ({ isRTL: system.isRtl });

  // react-native-web builds a new window object on each resize, and this listener runs first.
  const applyFontScale = ({ window: dimensions }) => {
    dimensions.fontScale = getFontScale();
  };
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale({ window: Dimensions.get('window') });
  new MutationObserver(() =>
    window.visualViewport.dispatchEvent(new Event('resize')),
  ).observe(document.documentElement, {
    attributeFilter: ['class'],
  });
}
