export type PushTarget = { kind: 'order' | 'notice' | 'event' | 'menu' | 'board'; id: string };

export interface PushMessage {
  /** The same for one event however it arrives, so that the guest is told once. */
  key: string;
  title: string;
  body: string;
  target: PushTarget;
  /** Whom the server sent it to. A phone that has changed hands since does not show it. */
  userId?: string;
}

/** The phone's end of a push service. None ships; an entry point hands one in. */
export interface PushChannel {
  /** Resolves to the `channelId` at which this phone can be reached. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** The server's end of the same service. */
export interface PushSender {
  send(channelId: string, message: PushMessage): Promise<void>;
}
