import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import compressedStatic from 'express-static-gzip';
import { servePhoto } from './catalogue/photos';
import type { Reader } from './database';

/** The build puts the browser app and the two association files here, beside the bundle. */
const PUBLIC_FOLDER = join(__dirname, 'public');
const FINGERPRINTED_FOLDERS = ['/_expo', '/assets'];

const SAFETY_HEADERS = {
  'Content-Security-Policy':
    "script-src 'self' 'wasm-unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'strict-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** The bar's public site: label photos, and the app for a browser at every other address. */
export function createSite(readerFor: (request: IncomingMessage) => Reader) {
  const site = express().disable('x-powered-by');
  site.use((_, response, next) => {
    response.set(SAFETY_HEADERS);
    next();
  });
  site.get('/photos/:photoId', (request, response, next) =>
    servePhoto(readerFor(request))(request, response, next),
  );

  // Apple's file has no extension, yet must be served as JSON.
  const asJson = { setHeaders: (response: express.Response) => void response.type('json') };
  site.use('/.well-known', express.static(join(PUBLIC_FOLDER, '.well-known'), asJson));
  for (const folder of FINGERPRINTED_FOLDERS) {
    const serveStatic = { immutable: true, maxAge: '1y' };
    site.use(
      folder,
      compressedStatic(join(PUBLIC_FOLDER, folder), { enableBrotli: true, index: false, serveStatic }),
    );
  }
  site.use(['/.well-known', ...FINGERPRINTED_FOLDERS], (_, response) => response.sendStatus(404));

  site.use(express.static(PUBLIC_FOLDER, { index: false }));
  // Tagged by its content: Google's build dates every file 1980, so a new page of the same size would look unchanged.
  site.get('/{*screen}', async (_, response) => {
    const page = await readFile(join(PUBLIC_FOLDER, 'index.html'), 'utf8');
    response.set('Cache-Control', 'no-cache').send(page);
  });
  return site;
}
