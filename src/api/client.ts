import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import type { AppConfig } from '../types/config';
import { authPersistence } from './authPersistence';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
}

let connected: FirebaseClient | undefined;

export function connect({ firebase, functionsUrl }: AppConfig): FirebaseClient {
  const app = initializeApp(firebase);
  connected = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // Home opens from the phone's storage, so Firestore's code need not run before it.
    get firestore() {
      return getFirestore(app);
    },
    functionsUrl,
  };
  return connected;
}

export function client(): FirebaseClient {
  if (!connected) throw new Error('connect() must run before anything uses Firebase');
  return connected;
}
