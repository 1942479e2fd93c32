import { SECOND } from '../../domain/time';
import type { Reader } from '../../functions/src/database';
import type { ReleaseSettings } from '../build/settings';

/** A deployed bar, as its operator can reach it. */
export interface Deployment {
  settings: ReleaseSettings;
  db: Reader;
  /** Where Firestore's REST API answers a stranger. */
  firestoreUrl: string;
  /** Reads one of Google's admin APIs as the operator. The emulators have none. */
  askGoogle: (<Answer>(api: string, path: string) => Promise<Answer>) | null;
}

export const NOT_EMULATED = Symbol('not emulated');

/** Resolves to what is wrong and how to mend it, or to null. */
export type Check = (deployment: Deployment) => Promise<string | null | typeof NOT_EMULATED>;

export const deploy = (part: string, { FIREBASE_PROJECT_ID }: ReleaseSettings): string =>
  `Run "npx firebase-tools deploy --only ${part} --project ${FIREBASE_PROJECT_ID}".`;

/** Long enough for a function that starts cold. Resolves to null if nothing answers. */
export const visit = (url: string, options?: RequestInit): Promise<Response | null> =>
  fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(30 * SECOND), ...options }).catch(() => null);
