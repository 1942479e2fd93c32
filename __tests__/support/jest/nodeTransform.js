const { transformSync } = require('esbuild');

// Tests that run in plain Node need only their types stripped, which esbuild does far faster than Babel.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
      banner: '"use strict";',
    }),
};
