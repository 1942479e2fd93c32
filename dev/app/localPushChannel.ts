import { initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot } from 'firebase/firestore';
import type { PushChannel, PushMessage } from '../../domain/notices/push';
import { newId } from '../../src/device/ids';
import { HOST, PORTS, PUSH_PROJECT_ID } from '../addresses';

/** Stands in for a push service: the development server drops messages in a mailbox on the emulator. */
export function createLocalPushChannel(): PushChannel {
  const firestore = getFirestore(initializeApp({ projectId: PUSH_PROJECT_ID }, PUSH_PROJECT_ID));
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, { mockUserToken: 'owner' });
  const listeners = new Set<(message: PushMessage) => void>();
  let closeMailbox: (() => void) | undefined;

  return {
    register() {
      const channelId = newId();
      closeMailbox?.();
      closeMailbox = onSnapshot(collection(firestore, `localPush/${channelId}/messages`), (mail) => {
        for (const { doc } of mail.docChanges())
          listeners.forEach((listener) => listener(doc.data() as PushMessage));
      });
      return Promise.resolve(channelId);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister() {
      closeMailbox?.();
      return Promise.resolve();
    },
  };
}
