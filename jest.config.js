const support = (name) => `<rootDir>/__tests__/support/${name}`;

const project = (name, options) => ({
  displayName: name,
  // Watch mode follows imports only within these.
  roots: ['__tests__', 'dev', 'domain', 'functions/src', 'src'].map((folder) => `<rootDir>/${folder}`),
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.{ts,tsx}`],
  ...options,
});

const inNode = {
  // saxen is published only as an ES module, which Node can require and Jest cannot.
  transform: { '\\.ts$|/saxen/': support('jest/nodeTransform.js') },
  transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
};

const onEmulators = {
  ...inNode,
  globalSetup: support('jest/startEmulators.ts'),
  globalTeardown: support('jest/stopEmulators.ts'),
};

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

const asPhone = {
  // It names the folder of transformed files, which would otherwise differ for each checkout.
  id: 'mokkiri-app',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.m?[jt]sx?$': support('jest/appTransform.js') },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [support('nativeMocks.js'), support('jest/appSetup.js')],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '800MB',
  projects: [
    project('domain', inNode),
    project('app', asPhone),
    project('native', inNode),
    project('rules', onEmulators),
    project('functions', onEmulators),
    project('dev', { ...inNode, setupFiles: [support('jest/secondBar.js')] }),
    project('release', onEmulators),
    project('webkit', onEmulators),
  ],
};
