/** The Jest configuration of a layer that runs in plain Node. */
module.exports = (rootDir, overrides) => ({
  rootDir,
  testRegex: '\\.test\\.ts$',
  // saxen is published only as an ES module, which Node can require and Jest cannot.
  transform: { '\\.ts$|/saxen/': require.resolve('./transform') },
  transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
  testTimeout: 120_000,
  ...overrides,
});
