import { MINUTE, type Instant } from '../time';
import type { CallReason, StaffCall, Visit } from './records';

const ANSWERED_CALL_MS = 3 * MINUTE;

/** An answered call lapses by itself, so that a guest can ask again even if nobody cleared it. */
export const liveCalls = ({ calls }: Pick<Visit, 'calls'>, now: Instant): StaffCall[] =>
  calls.filter(({ answeredAt }) => answeredAt === null || now < answeredAt + ANSWERED_CALL_MS);

// Each returns the very same visit when there is nothing to change.

export function withCall(visit: Visit, reason: CallReason, now: Instant): Visit {
  const calls = liveCalls(visit, now);
  if (calls.some((call) => call.reason === reason)) return visit;
  return { ...visit, calls: [...calls, { reason, calledAt: now, answeredAt: null }] };
}

export function withCallAnswered(visit: Visit, reason: CallReason, now: Instant): Visit {
  const waiting = visit.calls.find((call) => call.reason === reason && call.answeredAt === null);
  if (!waiting) return visit;
  return {
    ...visit,
    calls: visit.calls.map((call) => (call === waiting ? { ...call, answeredAt: now } : call)),
  };
}

export function withoutCall(visit: Visit, reason: CallReason): Visit {
  const calls = visit.calls.filter((call) => call.reason !== reason);
  return calls.length === visit.calls.length ? visit : { ...visit, calls };
}
