// These packages publish ES modules or Flow source, which Jest must compile.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@invertase',
  '@notifee',
  '@shopify/flash-list',
];

const SHARED_CONFIG = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/mockNativeModules.js',
    '<rootDir>/src/services/native/testing/mockDeviceLibraries.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setUpTests.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [
    { ...SHARED_CONFIG, displayName: 'ios', preset: 'jest-expo' },
    {
      ...SHARED_CONFIG,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/releaseApp.test.js'],
    },
  ],
  // A file's first render compiles React Native, which is slow on a cold cache.
  testTimeout: 60_000,
  maxWorkers: '100%',
};
