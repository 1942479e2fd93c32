import type { Request } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { hasRole } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import type { Caller } from './access';

/** A whole bar shares one Wi-Fi address, so an address gets more than a person. */
export const CALLS_PER_MINUTE = { account: 300, address: 600 };

// Counted in memory: a count in Firestore would cost more than the calls it refuses.
const byAccount = new RateLimiterMemory({ points: CALLS_PER_MINUTE.account, duration: 60 });
const byAddress = new RateLimiterMemory({ points: CALLS_PER_MINUTE.address, duration: 60 });

/** Google's front end appends the address that it saw; anything before that is the caller's own claim. */
const addressOf = (request: Request): string =>
  request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';

export async function checkRate(caller: Caller | null, request: Request): Promise<void> {
  if (caller?.role && hasRole(caller.role, 'staff')) return;
  // Anyone can make Auth users without a profile, so those count by address too.
  const counted = caller?.role ? byAccount.consume(caller.userId) : byAddress.consume(addressOf(request));
  await counted.catch(() => refuse('rate_limited'));
}
