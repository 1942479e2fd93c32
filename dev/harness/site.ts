import { readFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import express, { type RequestHandler } from 'express';
import { PORT_OFFSET } from '../addresses';
import type { DevOverrides } from '../app/config';
import { listenOnLoopback } from '../ports';
import type { Bar } from './bar';
import { WEB_FOLDER } from './webBuild';

/** Serves the browser build for one bar, and passes its calls on to that bar's server. */
export async function serveApp(bar: Bar, folder = WEB_FOLDER): Promise<{ url: string; close: () => void }> {
  const toFunctions =
    (prefix: string): RequestHandler =>
    (request, response) => {
      const { url, headers } = bar.route();
      const options = { method: request.method, headers: { ...request.headers, ...headers } };
      const upstream = forward(url + prefix + request.url, options, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
      );
      request.pipe(upstream).on('error', () => response.destroy());
    };

  const app = express();
  const server = createServer(app);
  const url = `http://localhost:${await listenOnLoopback(server)}`;
  const overrides: DevOverrides = {
    projectId: bar.projectId,
    functionsUrl: `${url}/functions`,
    siteUrl: url,
    portOffset: PORT_OFFSET,
  };
  const page = readFileSync(`${folder}/index.html`, 'utf8').replace(
    '</head>',
    `<script>globalThis.MOKKIRI_DEV = ${JSON.stringify(overrides)}</script></head>`,
  );
  app.use('/functions', toFunctions(''));
  app.use('/photos', toFunctions('/site/photos'));
  app.use(express.static(folder, { index: false, maxAge: '1h' }));
  app.use((_, response) => response.send(page));
  bar.controls.siteUrl = url;

  return { url, close: () => server.close().closeAllConnections() };
}
