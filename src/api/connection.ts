import type { AppConfig } from '../types/config';
import type { FirebaseClient } from './client';

// Imports nothing of Firebase, which a visitor does without until they set about signing in.

export interface Connection extends AppConfig {
  /** Runs before anything uses Firebase. */
  prepareFirebase?: (client: FirebaseClient) => void;
}

/** All that a request needs of Auth. */
interface Tokens {
  current: () => Promise<string | undefined>;
  renew: () => Promise<unknown>;
}

let given: Connection | undefined;
let tokens: Tokens | undefined;
let announceStart: () => void;

export function connect(connection: Connection): void {
  given = connection;
}

export function connection(): Connection {
  if (!given) throw new Error('connect() must run before anything uses the server');
  return given;
}

export const firebaseStarted = new Promise<void>((resolve) => (announceStart = resolve));

export function noteFirebaseStarted(itsTokens: Tokens): void {
  tokens = itsTokens;
  announceStart();
}

/** Undefined until Firebase has started. */
export const authTokens = (): Tokens | undefined => tokens;
