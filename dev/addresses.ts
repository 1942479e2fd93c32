import { REGION } from '../domain/deployment';

/** Firebase never lets a `demo-` project reach a real service. */
export const PROJECT_ID = 'demo-mokkiri';
/** The local push channel's mailboxes, kept apart from any bar's data. */
export const PUSH_PROJECT_ID = 'demo-mokkiri-push';

/** From `--port-offset`. Expo hands the variable on to the app; a test's page carries its own. */
export const PORT_OFFSET =
  globalThis.MOKKIRI_DEV?.portOffset ?? Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const HOST = '127.0.0.1';
export const PORTS = {
  auth: 9099 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
  hub: 4400 + PORT_OFFSET,
  // The CLI opens these unasked. Its own numbers are whole hundreds from Auth's, where a second bar would meet them.
  logging: 14_281 + PORT_OFFSET,
  websocket: 14_517 + PORT_OFFSET,
  eventarc: 14_734 + PORT_OFFSET,
  tasks: 14_963 + PORT_OFFSET,
};

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FIRESTORE_URL = `http://${HOST}:${PORTS.firestore}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
export const HUB_URL = `http://${HOST}:${PORTS.hub}`;
/** By name, because passkeys refuse a bare IP address. */
export const APP_URL = `http://localhost:${PORTS.metro}`;

export const API_KEY = 'emulator-key';
