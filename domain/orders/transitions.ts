import { refuse } from '../refusal';
import type { Instant } from '../time';
import type { Order } from './records';

// A transition names its target, and returns the very same order if that has been reached already.

export function advanced(order: Order, to: 'ready' | 'served', now: Instant): Order {
  if (order.status === to || order.status === 'served') return order;
  if (order.status === 'cancelled') refuse('order_cancelled');
  if (order.writeOff) refuse('order_written_off');
  if (to === 'ready') return { ...order, status: 'ready', readyAt: now };
  if (order.status !== 'ready') refuse('order_not_ready');
  return { ...order, status: 'served', servedAt: now };
}

export const servedAtOnce = (order: Order, now: Instant): Order =>
  advanced(advanced(order, 'ready', now), 'served', now);

/** Only the bar's reasons are kept, so an order without one was cancelled by its guest. */
export function cancelled(order: Order, cancelReason: string | null, now: Instant): Order {
  if (order.status === 'cancelled') return order;
  if (order.status !== 'in_preparation') refuse('too_late_to_cancel');
  const guest = order.userId === null ? null : 'guest';
  const cancellationUnseenBy = cancelReason === null ? 'staff' : guest;
  return { ...order, status: 'cancelled', cancelReason, cancellationUnseenBy, cancelledAt: now, open: false };
}
