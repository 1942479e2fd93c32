import { whenLoaded } from '../utils/chunks';
import { FIREBASE } from './chunks';
import { noteFirebaseStarted } from './connection';

/** For a member's code and the screens that sign in, which never run before it has loaded. */
export function firebase() {
  const calls = FIREBASE.held();
  if (!calls) throw new Error('Firebase is used before it has loaded');
  return calls;
}

/** For someone who is signed in. Their requests wait for it, rather than go with no token. */
export async function loadFirebase(): Promise<void> {
  const loaded = whenLoaded(FIREBASE);
  noteFirebaseStarted({
    current: async () => (await loaded).idToken(),
    renew: async () => (await loaded).renewIdentity(),
  });
  await loaded;
}
