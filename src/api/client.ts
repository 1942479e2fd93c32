import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { authPersistence } from './authPersistence';
import { connection, noteFirebaseStarted } from './connection';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
}

let started: FirebaseClient | undefined;

function start(): FirebaseClient {
  const { firebase, prepareFirebase } = connection();
  const app = initializeApp(firebase);
  const made = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // Home opens from the phone's storage, so Firestore's code need not run before it.
    get firestore() {
      return getFirestore(app);
    },
  };
  prepareFirebase?.(made);
  noteFirebaseStarted({ current: idToken, renew: renewIdentity });
  return made;
}

/** Starts Firebase when it is first needed. */
export const client = (): FirebaseClient => (started ??= start());

export async function idToken(): Promise<string | undefined> {
  const { auth } = client();
  await auth.authStateReady();
  return auth.currentUser?.getIdToken();
}

/** Fetches the account and its token anew, so that a changed role or a verified address shows. False if it could not. */
export async function renewIdentity(): Promise<boolean> {
  const user = client().auth.currentUser;
  try {
    await user?.reload();
    await user?.getIdToken(true);
    return true;
  } catch {
    return false;
  }
}
