// The app's own Metro configuration, with the development entry in place of the production one.
const { join } = require('node:path');
const config = require('../metro.config');

const PRODUCTION_ENTRY = join(config.projectRoot, 'index.js');
const SITE_FUNCTION = `${process.env.DEV_FUNCTIONS_URL}/site`;

const resolveAsUsual = config.resolver.resolveRequest;
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = (resolveAsUsual ?? context.resolveRequest)(context, name, platform);
  return resolved.filePath === PRODUCTION_ENTRY
    ? { ...resolved, filePath: join(__dirname, 'app/index.ts') }
    : resolved;
};

config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  request.url.startsWith('/photos/')
    ? response.writeHead(307, { location: SITE_FUNCTION + request.url }).end()
    : metro(request, response, next);

module.exports = config;
