const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const { createTransformer } = require('babel-jest');
const nodeTransform = require('./nodeTransform');

/** These are large, and need only to become CommonJS. */
const PLAIN_PACKAGES = /node_modules\/(@?firebase|@reduxjs|react-redux|immer|@sentry\/(?!react-native))/;

const babelWith = (options) =>
  createTransformer({
    configFile: false,
    presets: [['babel-preset-expo', options]],
    caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
  });

const eager = babelWith({});
// As Metro builds it, a module runs when it is first used, so a test pays only for what it draws.
const lazy = babelWith({ lazyImports: () => true });

const TOOLS = [
  __filename,
  require.resolve('./nodeTransform'),
  ...['babel-preset-expo', 'react-native-worklets', 'esbuild'].map((name) =>
    require.resolve(`${name}/package.json`),
  ),
].reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha1'));

module.exports = {
  // It holds no absolute path, so that checkouts share the work.
  getCacheKey: (source, path, { config, instrument }) =>
    TOOLS.copy()
      .update(`${relative(config.rootDir, path)}\0${instrument}\0${source}`)
      .digest('hex'),

  process(source, path, options) {
    const transformer = PLAIN_PACKAGES.test(path)
      ? nodeTransform
      : /__tests__|jest|mock/i.test(relative(options.config.rootDir, path))
        ? eager
        : lazy;
    return transformer.process(source, path, { ...options, instrument: false });
  },
};
