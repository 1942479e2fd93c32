import { MINUTE, type Instant } from '../time';
import { isActive, type CallReason, type StaffCall, type Visit } from './records';

const ANSWERED_CALL_MS = 3 * MINUTE;

/** The guest sees for a while that someone is coming. Then the call lapses by itself. */
export const liveCalls = ({ calls }: Pick<Visit, 'calls'>, now: Instant): StaffCall[] =>
  calls.filter(({ answeredAt }) => answeredAt === null || now < answeredAt + ANSWERED_CALL_MS);

export interface OpenCall extends StaffCall {
  visit: Visit;
}

/** The calls that nobody has answered, oldest first. */
export const openCallsOf = (visits: readonly Visit[], now: Instant): OpenCall[] =>
  visits
    .filter((visit) => isActive(visit, now))
    .flatMap((visit) => visit.calls.map((call) => ({ ...call, visit })))
    .filter((call) => call.answeredAt === null)
    .sort((a, b) => a.calledAt - b.calledAt);

const waitingCall = ({ calls }: Visit, reason: CallReason) =>
  calls.find((call) => call.reason === reason && call.answeredAt === null);

// Each returns the very same visit when there is nothing to change.

/** Staff no longer see a call that they have answered, so asking again raises it anew. */
export function withCall(visit: Visit, reason: CallReason, now: Instant): Visit {
  if (waitingCall(visit, reason)) return visit;
  const { calls } = withoutCall(visit, reason);
  return { ...visit, calls: [...calls, { reason, calledAt: now, answeredAt: null }] };
}

export function withCallAnswered(visit: Visit, reason: CallReason, now: Instant): Visit {
  const waiting = waitingCall(visit, reason);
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
