import { MINUTE, type Instant } from '../time';
import { isActive, type CallReason, type StaffCall, type Visit } from './records';

const ANSWERED_CALL_MS = 3 * MINUTE;

/** An answered call lapses by itself, so that a guest can ask again even if nobody cleared it. */
export const liveCalls = ({ calls }: Pick<Visit, 'calls'>, now: Instant): StaffCall[] =>
  calls.filter(({ answeredAt }) => answeredAt === null || now < answeredAt + ANSWERED_CALL_MS);

export interface OpenCall extends StaffCall {
  id: string;
  visit: Visit;
}

/** Oldest first. Answering a call does not move it, so a second tap never lands on another. */
export const openCallsOf = (visits: readonly Visit[], now: Instant): OpenCall[] =>
  visits
    .filter((visit) => isActive(visit, now))
    .flatMap((visit) =>
      liveCalls(visit, now).map((call) => ({
        ...call,
        id: `${visit.id}/${call.reason}/${call.calledAt}`,
        visit,
      })),
    )
    .sort((a, b) => a.calledAt - b.calledAt);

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
