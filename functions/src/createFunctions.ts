import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsOptions } from 'firebase-functions/https';
import type { IncomingMessage } from 'node:http';
import { API_INSTANCES, REGION as region } from '../../domain/deployment';
import type { Endpoint } from '../../domain/operation';
import { answer } from './core/answer';
import { sendText } from './core/sendText';
import type { Services } from './core/services';
import { openDatabase } from './database';
import { createSite } from './site';

/** Any origin may ask, since only the bearer token grants anything. Browsers then need not ask before each call. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
  'Access-Control-Max-Age': '7200',
};

/** Builds the deployed functions. An entry point may hand in a gateway, a push sender or any other service. */
export function createFunctions(adaptersFor: (request: IncomingMessage) => Partial<Services> = () => ({})) {
  const app = initializeApp();
  const standard: Services = {
    db: openDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: Date.now,
    site: {
      url: process.env.SITE_URL ?? '',
      androidCertSha256: process.env.ANDROID_CERT_SHA256?.split(/\s*,\s*/).filter(Boolean) ?? [],
    },
  };
  const servicesFor = (request: IncomingMessage): Services => ({ ...standard, ...adaptersFor(request) });

  // The callable protocol without `onCall`, whose decoder crashes on deep nesting before any check of ours can run.
  const callable = (endpoint: Endpoint, options: HttpsOptions) =>
    onRequest({ region, cors: false, ...options }, async (request, response) => {
      response.set({ ...CORS_HEADERS, 'Cache-Control': 'no-store' });
      // HEAD is a phone asking whether we can still be reached, which its cache must never answer.
      if (request.method === 'OPTIONS' || request.method === 'HEAD') response.sendStatus(204);
      else
        await sendText(
          response,
          'json',
          JSON.stringify({ result: await answer(endpoint, request, servicesFor(request)) }),
        );
    });

  return {
    // One function for every operation: a bar's traffic keeps one instance warm, where forty would each start cold.
    api: callable('api', { memory: '512MiB', cpu: 1, concurrency: 250, maxInstances: API_INSTANCES }),
    imports: callable('imports', { memory: '1GiB', timeoutSeconds: 300, maxInstances: 2 }),
    site: onRequest({ region, maxInstances: 2 }, createSite(servicesFor)),
  };
}
