import { MINUTE, type Instant } from '../time';
import { liveCalls } from '../visits/calls';
import { isActive, type StaffCall, type Visit } from '../visits/records';
import type { Order } from './records';

export const LANES = ['in_preparation', 'ready', 'served'] as const;
export type Lane = (typeof LANES)[number];

const SLOW_MINUTES = 5;
const LATE_MINUTES = 8;

export type Urgency = 'calm' | 'slow' | 'late';

export const minutesSince = (since: Instant, now: Instant): number =>
  Math.max(0, Math.floor((now - since) / MINUTE));

/** When an order came into its present column. */
export const waitingSince = (order: Order): Instant => order.servedAt ?? order.readyAt ?? order.createdAt;

/** A served order waits only for the guest to finish, so it is never late. */
export function urgencyOf(order: Order, now: Instant): Urgency {
  const minutes = minutesSince(waitingSince(order), now);
  if (order.status === 'served' || minutes < SLOW_MINUTES) return 'calm';
  return minutes < LATE_MINUTES ? 'slow' : 'late';
}

export const wantsToPay = (order: Order): boolean =>
  order.status === 'served' && (order.counterRequestedAt !== null || order.paymentStatus === 'failed');

/** Oldest first, except that a guest who is trying to pay goes ahead of those still drinking. */
export function lanesOf(orders: readonly Order[]): Record<Lane, Order[]> {
  const queue = [...orders].sort(
    (a, b) =>
      Number(wantsToPay(b)) - Number(wantsToPay(a)) ||
      waitingSince(a) - waitingSince(b) ||
      a.number - b.number,
  );
  const lane = (status: Lane) => queue.filter((order) => order.status === status);
  return { in_preparation: lane('in_preparation'), ready: lane('ready'), served: lane('served') };
}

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
