module.exports = require('../support/nodeProject')(__dirname, { testTimeout: 1_200_000 });
