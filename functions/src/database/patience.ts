import { SECOND } from '../../../domain/time';

/** Firestore answers in tens of milliseconds, but its library waits 60 to 300 seconds for a call that hangs. */
export const CALL_PATIENCE = 3 * SECOND;
const MAX_READ_PATIENCE = 4 * CALL_PATIENCE;

export class Stalled extends Error {}

/** Ends the wait, not the call: the library cannot cancel one. */
export async function within<Result>(patience: number, call: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stalled = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Stalled(`No answer within ${patience} ms`)), patience);
  });
  try {
    return await Promise.race([call, stalled]);
  } finally {
    clearTimeout(timer);
  }
}

/** Makes a small read again when it hangs or fails, and waits longer each time. */
export const insist = <Result>(read: () => Promise<Result>, patience = CALL_PATIENCE): Promise<Result> =>
  within(patience, read()).catch((error: unknown) => {
    if (patience >= MAX_READ_PATIENCE) throw error;
    return insist(read, patience + CALL_PATIENCE);
  });
