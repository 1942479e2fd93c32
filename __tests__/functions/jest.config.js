module.exports = require('../support/nodeProject')(__dirname, { maxWorkers: 2 });
