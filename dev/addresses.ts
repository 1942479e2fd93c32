/** Firebase never lets a `demo-` project reach a real service. */
export const PROJECT_ID = 'demo-mokkiri';
/** The local push channel's mailboxes, kept apart from any bar's data. */
export const PUSH_PROJECT_ID = 'demo-mokkiri-push';

export const HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400, logging: 4500, metro: 8081 };

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FIRESTORE_URL = `http://${HOST}:${PORTS.firestore}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/asia-northeast1`;
/** By name, because passkeys refuse a bare IP address. */
export const APP_URL = `http://localhost:${PORTS.metro}`;

export const API_KEY = 'emulator-key';
