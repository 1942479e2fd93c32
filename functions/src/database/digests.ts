import type { Instant } from '../../../domain/time';
import type { Database, Digest } from './types';

/** Keeps each digest for its lifetime. Callers share a read that is under way, and a failed one is not kept. */
export function rememberDigests(database: () => Database): Database['recall'] {
  const kept = new Map<object, { readAt: Instant; value: Promise<unknown> }>();
  return <Value>(digest: Digest<Value>, now: Instant) => {
    const earlier = kept.get(digest) as { readAt: Instant; value: Promise<Value> } | undefined;
    if (earlier && Math.abs(now - earlier.readAt) < digest.lifetime) return earlier.value;
    const value = digest.read(database());
    kept.set(digest, { readAt: now, value });
    value.catch(() => kept.delete(digest));
    return value;
  };
}
