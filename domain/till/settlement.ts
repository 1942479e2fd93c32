import type { Order } from '../orders/records';
import { canWriteOff, isPayable } from '../orders/tab';
import { refuse } from '../refusal';
import type { Adjustment, PaymentMethod, Receipt, TillEntry, TillStamp } from './records';

/** A change to an order's money, with the line that it adds to the till's books. */
export interface Settlement {
  order: Order;
  entry: TillEntry;
}

interface Payment {
  method: PaymentMethod;
  paymentRef: string;
  issuer: Receipt['issuer'];
}

const referenceOf = ({ businessDay, number }: Order): string =>
  `${businessDay.replace(/-/g, '')}-${String(number).padStart(3, '0')}`;

function settlement(order: Order, kind: TillEntry['kind'], stamp: Adjustment): Settlement {
  // Subtracting from zero, because negating ¥0 of tax would store −0.
  const signed = (amountJpy: number) => (kind === 'refund' ? 0 - amountJpy : amountJpy);
  return {
    order,
    entry: {
      ...stamp,
      id: `${order.id}-${kind}`,
      kind,
      orderId: order.id,
      reference: referenceOf(order),
      method: order.receipt?.method ?? null,
      subtotalJpy: signed(order.subtotalJpy),
      taxRatePercent: order.taxRatePercent,
      taxJpy: signed(order.taxJpy),
      totalJpy: signed(order.totalJpy),
    },
  };
}

function checkOpen(order: Order): void {
  if (order.status === 'cancelled') refuse('order_cancelled');
  if (order.writeOff) refuse('order_written_off');
  if (order.receipt) refuse('already_paid', { number: order.number });
}

export function checkPayable(order: Order): void {
  checkOpen(order);
  if (!isPayable(order)) refuse('order_not_served');
}

export function paid(order: Order, { method, paymentRef, issuer }: Payment, stamp: TillStamp): Settlement {
  checkPayable(order);
  const { name, address, contact, registrationNumber } = issuer;
  const receipt: Receipt = {
    ...stamp,
    number: referenceOf(order),
    method,
    issuer: { name, address, contact, registrationNumber },
  };
  const next: Order = { ...order, paymentStatus: 'paid', paymentRef, paidAt: stamp.at, receipt, open: false };
  return settlement(next, 'payment', { ...stamp, reason: '' });
}

/** The status stays, and no stock or history changes: the sake was poured. */
export function writtenOff(order: Order, writeOff: Adjustment): Settlement {
  checkOpen(order);
  if (!canWriteOff(order)) refuse('order_not_ready');
  return settlement({ ...order, writeOff, open: false }, 'write_off', writeOff);
}

export function refunded(order: Order, refund: Adjustment): Settlement {
  if (order.paymentStatus !== 'paid') refuse('order_not_paid');
  return settlement({ ...order, paymentStatus: 'refunded', refund }, 'refund', refund);
}
