import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export const appOf = (projectId: string) =>
  getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);

/** The emulator keeps a separate database for each project id. */
export const firestoreOf = (projectId: string) => getFirestore(appOf(projectId));
