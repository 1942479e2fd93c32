import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import compressedStatic from 'express-static-gzip';
import { servePhoto } from '../catalogue/photos';
import { servePage, type PageServices } from './page';

/** The build puts the browser app and the two association files here, beside the bundle. */
const PUBLIC_FOLDER = join(__dirname, 'public');
const FINGERPRINTED_FOLDERS = ['/_expo', '/assets'];

const SAFETY_HEADERS = {
  'Content-Security-Policy':
    "script-src 'self' 'wasm-unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'strict-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Google's build dates every file 1980, so by date and size a changed file can look unchanged. */
const UNTAGGED = { etag: false, lastModified: false, index: false };

/** Once for each script, or a deploy that lacks one would reload for ever. */
const RELOAD = `if (!sessionStorage.getItem(document.currentScript.src)) {
  sessionStorage.setItem(document.currentScript.src, 'gone');
  location.reload();
}`;

/** The bar's public site: label photos, and the app for a browser at every other address. */
export function createSite(servicesFor: (request: IncomingMessage) => PageServices, root = PUBLIC_FOLDER) {
  const site = express().disable('x-powered-by');
  site.use((_, response, next) => {
    response.set(SAFETY_HEADERS);
    next();
  });
  site.get('/photos/:photoId', (request, response, next) =>
    servePhoto(servicesFor(request).db)(request, response, next),
  );

  // Apple's file has no extension, yet must be served as JSON.
  const setHeaders = (response: express.Response) => void response.type('json');
  site.use('/.well-known', express.static(join(root, '.well-known'), { ...UNTAGGED, setHeaders }));
  for (const folder of FINGERPRINTED_FOLDERS) {
    const serveStatic = { immutable: true, maxAge: '1y' };
    site.use(folder, compressedStatic(join(root, folder), { enableBrotli: true, index: false, serveStatic }));
  }
  // A page from before a deploy asks for scripts that are gone. It gets the new page, and finds its cart in storage.
  site.get('/_expo/*script.js', (_, response) =>
    response.type('js').set('Cache-Control', 'no-store').send(RELOAD),
  );
  site.use(['/.well-known', ...FINGERPRINTED_FOLDERS], (_, response) => response.sendStatus(404));

  const page = servePage(servicesFor, join(root, 'index.html'));
  site.get(['/s/:key', '/sakes/:key', '/index.html'], page);
  site.use(express.static(root, { ...UNTAGGED, maxAge: '1d' }));
  site.get('/{*screen}', page);
  return site;
}
