import { PATIENCE } from '../../domain/operation';
import type { Outcome } from '../../domain/operations';

/** Ends the wait, not the work: whatever is sent this way must be safe to send again. */
export async function withDeadline<Answer extends Outcome<unknown>>(
  work: Promise<Answer>,
  deadlineMs = PATIENCE.api,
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
