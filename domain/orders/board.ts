import { putFirst } from '../lists';
import { MINUTE, type Instant } from '../time';
import type { Party } from '../visits/parties';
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

export function urgencyOf(order: Order, now: Instant): Urgency {
  const minutes = minutesSince(waitingSince(order), now);
  if (minutes < SLOW_MINUTES) return 'calm';
  return minutes < LATE_MINUTES ? 'slow' : 'late';
}

export const wantsToPay = (order: Order): boolean =>
  order.status === 'served' && (order.counterRequestedAt !== null || order.paymentStatus === 'failed');

/** Those with something due. A guest who is trying to pay goes ahead of those still drinking. */
export const partiesToPay = (parties: readonly Party[]): Party[] =>
  putFirst(
    parties.filter(({ tab }) => tab.payable.length > 0),
    ({ tab }) => tab.payable.some(wantsToPay),
  );

/** Oldest first. */
export function lanesOf(orders: readonly Order[]): Record<Lane, Order[]> {
  const queue = [...orders].sort((a, b) => waitingSince(a) - waitingSince(b) || a.number - b.number);
  const lane = (status: Lane) => queue.filter((order) => order.status === status);
  return { in_preparation: lane('in_preparation'), ready: lane('ready'), served: lane('served') };
}
