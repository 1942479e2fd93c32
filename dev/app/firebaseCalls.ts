// Takes the place of the app's own file, so that Firebase stays in one chunk, as it is in a release.
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot } from 'firebase/firestore';
import type { PushMessage } from '../../domain/notices/push';
import type { FirebaseClient } from '../../src/api/client';
import { AUTH_URL, HOST, PORTS, PUSH_PROJECT_ID } from '../addresses';

export * from '../../src/api/firebaseCalls';

export function connectEmulators({ auth, firestore }: FirebaseClient): void {
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
}

const mailboxes = getFirestore(initializeApp({ projectId: PUSH_PROJECT_ID }, PUSH_PROJECT_ID));
connectFirestoreEmulator(mailboxes, HOST, PORTS.firestore, { mockUserToken: 'owner' });

export const watchMailbox = (channelId: string, onMessage: (message: PushMessage) => void) =>
  onSnapshot(collection(mailboxes, `localPush/${channelId}/messages`), (mail) => {
    for (const { doc } of mail.docChanges()) onMessage(doc.data() as PushMessage);
  });
