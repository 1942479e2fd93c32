import { setTimeout as pause } from 'node:timers/promises';
import { Firestore, GrpcStatus, Query, WriteBatch } from 'firebase-admin/firestore';

type Call = () => Promise<unknown>;
export type Mishap = (call: Call) => Promise<unknown>;

const CALLS = {
  get: [Firestore.prototype, 'getAll'],
  query: [Query.prototype, 'get'],
  commit: [WriteBatch.prototype, 'commit'],
} as const;

export type CallKind = keyof typeof CALLS;

const wait = (ms: number) => pause(ms, null, { ref: false });
const reset = () => Promise.reject(Object.assign(new Error('Stream reset'), { code: GrpcStatus.INTERNAL }));

export const arrivesAfter =
  (ms: number): Mishap =>
  (call) =>
    wait(ms).then(call);
export const repliesAfter =
  (ms: number): Mishap =>
  (call) =>
    call().finally(() => wait(ms));
export const cutOnTheWay: Mishap = reset;
export const cutBeforeReply: Mishap = (call) => call().then(reset);
/** What the library does by itself when a connection drops before the reply. */
export const resent: Mishap = (call) => call().then(call);

/** Lets `fateOf` mistreat each of this process's calls to Firestore. Returns a function that mends the link. */
export function spoilLink(fateOf: (kind: CallKind) => Mishap | undefined): () => void {
  const repairs = Object.entries(CALLS).map(([kind, [prototype, method]]) => {
    const sound = Reflect.get(prototype, method) as (...args: unknown[]) => Promise<unknown>;
    Reflect.set(prototype, method, function (this: unknown, ...args: unknown[]) {
      const call = () => sound.apply(this, args);
      return fateOf(kind as CallKind)?.(call) ?? call();
    });
    return () => Reflect.set(prototype, method, sound);
  });
  return () => repairs.forEach((repair) => repair());
}
