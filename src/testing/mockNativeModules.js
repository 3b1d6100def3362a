jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
  ]),
  getTimeZone: jest.fn(() => 'Europe/Lisbon'),
  uses24HourClock: jest.fn(() => true),
}));

// Jest has no layout, so FlashList would measure zero and render no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

// The preset's Modal never calls onDismiss, which iOS does after it hides.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  function Modal({ visible = true, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible) {
        onDismiss?.();
      }
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// React Native's own test mode: each Animated animation ends at once.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true,
});
