const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@notifee',
  'firebase',
  '@firebase',
  '@reduxjs',
  'react-redux',
  'immer',
];

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/app', '<rootDir>/src', '<rootDir>/domain'],
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testRegex: '\\.test\\.tsx?$',
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeMocks.js'],
};
