// The app's own Metro configuration, with two files of dev/ in place of the production ones.
const { join } = require('node:path');
const config = require('../metro.config');

const STAND_INS = {
  [join(config.projectRoot, 'index.js')]: join(__dirname, 'app/index.ts'),
  [join(config.projectRoot, 'src/api/firebaseCalls.ts')]: join(__dirname, 'app/firebaseCalls.ts'),
};
const SITE_FUNCTION = `${process.env.DEV_FUNCTIONS_URL}/site`;

const resolveAsUsual = config.resolver.resolveRequest;
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = (resolveAsUsual ?? context.resolveRequest)(context, name, platform);
  const standIn = STAND_INS[resolved.filePath];
  return standIn && standIn !== context.originModulePath ? { ...resolved, filePath: standIn } : resolved;
};

config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  request.url.startsWith('/photos/')
    ? response.writeHead(307, { location: SITE_FUNCTION + request.url }).end()
    : metro(request, response, next);

module.exports = config;
