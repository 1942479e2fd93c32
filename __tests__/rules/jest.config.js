module.exports = require('../support/nodeProject')(__dirname);
