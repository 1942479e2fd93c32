// Serves a functions package as production does, with many requests in one process, but on loopback only.
const { http } = require('@google-cloud/functions-framework');
const { getTestServer } = require('@google-cloud/functions-framework/testing');

const [folder, port] = process.argv.slice(2);
const functions = require(folder);

http('all', (request, response) => {
  const [, name, ...rest] = request.url.split('/');
  request.url = `/${rest.join('/')}`;
  return Object.hasOwn(functions, name) ? functions[name](request, response) : response.sendStatus(404);
});

const server = getTestServer('all');
// A socket that the server closes as idle can meet a request on its way, and fail it.
server.keepAliveTimeout = 0;
server.listen(Number(port), '127.0.0.1', () => process.send(server.address().port));
process.on('disconnect', () => process.exit());
