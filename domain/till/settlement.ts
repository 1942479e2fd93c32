import type { Order } from '../orders/records';
import { canWriteOff, grandTotalOf, isPayable } from '../orders/tab';
import { refuse } from '../refusal';
import { entryFor, negated, referenceOf, type Booking, type NewEntry } from './entries';
import type { Adjustment, Payment, Receipt } from './records';
import { amountOf, mergedTenders, partsOf } from './tenders';

/** A payment with its orders, in the payment's own order. */
export interface Bill {
  payment: Payment;
  orders: Order[];
}

export interface Settlement {
  payment: Payment;
  bookings: Booking[];
}

export function checkOpen(order: Order): void {
  if (order.status === 'cancelled') refuse('order_cancelled');
  if (order.writeOff) refuse('order_written_off');
  if (order.receipt) refuse('already_paid', { number: order.number });
}

export function checkPayable(order: Order): void {
  checkOpen(order);
  if (!isPayable(order)) refuse('order_not_served');
}

export function checkCovers(tenders: Payment['tenders'], orders: readonly Order[]): void {
  if (amountOf(tenders) !== grandTotalOf(orders)) refuse('bill_changed');
}

export const methodsOf = ({ tenders }: Pick<Payment, 'tenders'>): Receipt['methods'] =>
  mergedTenders(tenders).map(({ method }) => method);

export const paymentEntries = (order: Order, { payment, orders }: Bill, stamp: Adjustment): NewEntry[] =>
  partsOf(order, orders, payment.tenders).map((part) => entryFor(order, 'payment', part, stamp));

interface Terms extends Pick<Payment, 'id' | 'tenders' | 'issuer'> {
  /** The gateway's reference. */
  paymentRef?: string;
}

/** Settles all of the orders or none. */
export function paid(due: readonly Order[], terms: Terms, { reason, ...stamp }: Adjustment): Settlement {
  const { id, tenders, paymentRef = id } = terms;
  due.forEach(checkPayable);
  checkCovers(tenders, due);
  const { name, address, contact, registrationNumber } = terms.issuer;
  const issuer = { name, address, contact, registrationNumber };
  const payment: Payment = {
    ...stamp,
    id,
    number: `P${due.map(referenceOf).sort()[0]}`,
    orderIds: due.map((order) => order.id),
    tenders,
    issuer,
    addressee: '',
    revision: 0,
    voided: null,
  };
  const orders = due.map((order): Order => {
    const receipt: Receipt = {
      ...stamp,
      number: referenceOf(order),
      paymentId: id,
      paymentNumber: payment.number,
      methods: methodsOf(payment),
      issuer,
      voided: null,
    };
    return { ...order, paymentStatus: 'paid', paymentRef, paidAt: stamp.at, receipt, open: false };
  });
  const bookings = orders.map((order) => ({
    order,
    entries: paymentEntries(order, { payment, orders }, { ...stamp, reason }),
  }));
  return { payment, bookings };
}

/** The status stays, and no stock or history changes: the sake was poured. */
export function writtenOff(order: Order, writeOff: Adjustment): Booking {
  checkOpen(order);
  if (!canWriteOff(order)) refuse('order_not_ready');
  return {
    order: { ...order, writeOff, open: false },
    entries: [entryFor(order, 'write_off', order, writeOff)],
  };
}

/** Takes one of the bill's orders. Its money goes back by the methods that it came by. */
export function refunded(order: Order, bill: Bill, refund: NonNullable<Order['refund']>): Booking {
  if (order.paymentStatus !== 'paid') refuse('order_not_paid');
  return {
    order: { ...order, paymentStatus: 'refunded', refund },
    entries: paymentEntries(order, bill, refund).map((entry) => ({
      ...entry,
      ...negated(entry),
      kind: 'refund',
    })),
  };
}
