import type { Outcome } from '../../domain/operations';
import { SECOND } from '../../domain/time';

export const DEADLINE_MS = 15 * SECOND;

/** Ends the wait, not the work: whatever is sent this way must be safe to send again. */
export async function withDeadline<Answer extends Outcome<unknown>>(
  work: Promise<Answer>,
  deadlineMs = DEADLINE_MS,
): Promise<Answer | Outcome<never>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timedOut = new Promise<Outcome<never>>((resolve) => {
    timer = setTimeout(() => resolve({ ok: false, refusal: { code: 'timeout' } }), deadlineMs);
  });
  try {
    return await Promise.race([work, timedOut]);
  } finally {
    clearTimeout(timer);
  }
}
