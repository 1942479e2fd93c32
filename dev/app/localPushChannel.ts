import type { PushChannel, PushMessage } from '../../domain/notices/push';
import { newId } from '../../src/device/ids';
import { DEV_FIREBASE } from './chunks';

/** Stands in for a push service: the development server drops messages in a mailbox on the emulator. */
export function createLocalPushChannel(): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();
  let closeMailbox: (() => void) | undefined;

  return {
    async register() {
      const { watchMailbox } = await DEV_FIREBASE.load();
      const channelId = newId();
      closeMailbox?.();
      closeMailbox = watchMailbox(channelId, (message) => listeners.forEach((listener) => listener(message)));
      return channelId;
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
