import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import express, { type RequestHandler } from 'express';
import { createSite } from '../../functions/src/site';
import { compressLargeFiles } from '../../scripts/build/site';
import { PORT_OFFSET } from '../addresses';
import type { DevOverrides } from '../app/config';
import { listenOnLoopback } from '../ports';
import type { Bar } from './bar';
import { WEB_FOLDER } from './webBuild';

/** A page of the site that does not start the app. */
export const BLANK_PAGE = '/blank';

/** Answers with the app's files. The page must run `overrides` before the app. */
type Pages = (overrides: string, url: string) => RequestHandler;

const pageIn = (folder: string, script: string) =>
  readFileSync(`${folder}/index.html`, 'utf8').replace('</head>', `${script}</head>`);

const plainPages =
  (folder: string): Pages =>
  (overrides) => {
    const page = pageIn(folder, `<script>${overrides}</script>`);
    return express()
      .use(express.static(folder, { index: false, maxAge: '1h' }))
      .use(BLANK_PAGE, (_, response) => response.send('<!doctype html>'))
      .use((_, response) => response.send(page));
  };

function siteOf(bar: Bar, url: string, pages: Pages) {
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
  return express()
    .use('/functions', toFunctions(''))
    .use('/photos', toFunctions('/site/photos'))
    .use(pages(`globalThis.MOKKIRI_DEV = ${JSON.stringify(overrides)}`, url));
}

/** Serves the browser build for one bar at a time, and passes its calls on to that bar's server. */
export async function startSite(pages = plainPages(WEB_FOLDER)) {
  const server = createServer();
  const url = `http://localhost:${await listenOnLoopback(server)}`;
  return {
    url,
    host(bar: Bar): void {
      server.removeAllListeners('request').on('request', siteOf(bar, url, pages));
      bar.controls.siteUrl = url;
    },
    close: () => server.close().closeAllConnections(),
  };
}

export async function serveApp(bar: Bar, folder = WEB_FOLDER) {
  const site = await startSite(plainPages(folder));
  site.host(bar);
  return site;
}

/** Serves a copy of the build through the site function, as a release is served. */
export async function serveRelease(bar: Bar, { compressed = false } = {}) {
  const folder = mkdtempSync('.cache/site-');
  cpSync(WEB_FOLDER, folder, { recursive: true });
  if (compressed) await compressLargeFiles(folder);
  const site = await startSite((overrides, url) => {
    // The site's security policy allows no inline script.
    writeFileSync(`${folder}/assets/overrides.js`, overrides);
    writeFileSync(
      `${folder}/index.html`,
      pageIn(folder, '<script defer src="/assets/overrides.js"></script>'),
    );
    return createSite(() => ({ db: bar.db, clock: bar.now, site: { url, androidCertSha256: [] } }), folder);
  });
  site.host(bar);
  return {
    url: site.url,
    folder,
    close(): void {
      site.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
