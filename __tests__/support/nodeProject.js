/** The Jest configuration of a layer that runs in plain Node. */
module.exports = (rootDir, overrides) => ({
  rootDir,
  testRegex: '\\.test\\.ts$',
  transform: { '\\.ts$': require.resolve('./transform') },
  testTimeout: 120_000,
  ...overrides,
});
