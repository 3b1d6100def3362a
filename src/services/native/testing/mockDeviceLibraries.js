// Jest setup for the libraries behind the adapters. A library's own mock is used where it has one.

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { ALL: 'ALL' },
  },
}));

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));

jest.mock('react-native-nitro-sound', () => {
  const methodNames = [
    'addPlaybackEndListener',
    'addPlayBackListener',
    'addRecordBackListener',
    'pausePlayer',
    'removePlaybackEndListener',
    'removePlayBackListener',
    'removeRecordBackListener',
    'resumePlayer',
    'setSubscriptionDuration',
    'startPlayer',
    'startRecorder',
    'stopPlayer',
    'stopRecorder',
  ];
  return {
    Sound: Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
  };
});

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const animateToRegion = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return createElement(View, props);
  }
  return { __esModule: true, default: MapView, Marker: View, animateToRegion };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
