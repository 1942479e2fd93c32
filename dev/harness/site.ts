import { readFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import express, { type RequestHandler } from 'express';
import { PORT_OFFSET } from '../addresses';
import type { DevOverrides } from '../app/config';
import { listenOnLoopback } from '../ports';
import type { Bar } from './bar';
import { WEB_FOLDER } from './webBuild';

/** A page of the site that does not start the app. */
export const BLANK_PAGE = '/blank';

function siteOf(bar: Bar, url: string, folder: string) {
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
  return express()
    .use('/functions', toFunctions(''))
    .use('/photos', toFunctions('/site/photos'))
    .use(express.static(folder, { index: false, maxAge: '1h' }))
    .use(BLANK_PAGE, (_, response) => response.send('<!doctype html>'))
    .use((_, response) => response.send(page));
}

/** Serves the browser build for one bar at a time, and passes its calls on to that bar's server. */
export async function startSite(folder = WEB_FOLDER) {
  const server = createServer();
  const url = `http://localhost:${await listenOnLoopback(server)}`;
  return {
    url,
    host(bar: Bar): void {
      server.removeAllListeners('request').on('request', siteOf(bar, url, folder));
      bar.controls.siteUrl = url;
    },
    close: () => server.close().closeAllConnections(),
  };
}

export async function serveApp(bar: Bar, folder?: string) {
  const site = await startSite(folder);
  site.host(bar);
  return site;
}
