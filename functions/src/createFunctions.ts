import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { answer } from './core/answer';
import type { Services } from './core/services';
import { openDatabase } from './database';

const region = 'asia-northeast1';

/** Builds the deployed functions. An entry point may hand in a gateway, a push sender or any other service. */
export function createFunctions(adapters: Partial<Services> = {}) {
  const app = initializeApp();
  const services: Services = {
    db: openDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: Date.now,
    ...adapters,
  };
  return {
    // One function for every operation: a bar's traffic keeps one instance warm, where forty would each start cold.
    api: onCall({ region, concurrency: 250, cpu: 1, maxInstances: 3 }, (request) =>
      answer('api', request, services),
    ),
    imports: onCall({ region, memory: '1GiB', timeoutSeconds: 300, maxInstances: 2 }, (request) =>
      answer('imports', request, services),
    ),
  };
}
