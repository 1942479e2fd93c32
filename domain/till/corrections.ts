import type { Order } from '../orders/records';
import { refuse } from '../refusal';
import { entryFor, reversed, type Booking, type NewEntry } from './entries';
import type { Adjustment, Payment, PaymentMethod, Receipt, Tender } from './records';
import { checkCovers, methodsOf, paymentEntries, type Bill, type Settlement } from './settlement';

// A correction never changes an entry. It adds a reversing one and, if needed, a new one.

/** The gateway's money really moved, so only a refund takes it back. */
export const isCorrectable = (methods: readonly PaymentMethod[]): boolean => !methods.includes('gateway');

function checkCorrectable(payment: Payment): void {
  if (payment.voided) refuse('payment_voided');
  if (!isCorrectable(methodsOf(payment))) refuse('paid_in_app');
}

const correcting = (order: Order, bill: Bill, stamp: Adjustment): NewEntry[] =>
  paymentEntries(order, bill, stamp).map((entry) => ({ ...entry, corrects: bill.payment.businessDay }));

export function withTenders(bill: Bill, tenders: Tender[], stamp: Adjustment): Settlement {
  checkCorrectable(bill.payment);
  checkCovers(tenders, bill.orders);
  const payment = { ...bill.payment, tenders, revision: bill.payment.revision + 1 };
  const bookings = bill.orders.map((order) => ({
    order: { ...order, receipt: order.receipt && { ...order.receipt, methods: methodsOf(payment) } },
    entries: [
      ...correcting(order, bill, stamp).map(reversed),
      ...correcting(order, { ...bill, payment }, stamp),
    ],
  }));
  return { payment, bookings };
}

function dueAgain(order: Order, { at }: Adjustment): Order {
  const { receipt, lines, discountJpy, subtotalJpy, taxRatePercent, taxJpy, totalJpy } = order;
  const charged = { lines, discountJpy, subtotalJpy, taxRatePercent, taxJpy, totalJpy };
  return {
    ...order,
    paymentStatus: 'unpaid',
    paymentRef: null,
    paidAt: null,
    counterRequestedAt: null,
    receipt: null,
    voidedReceipts: [...order.voidedReceipts, ...(receipt ? [{ ...receipt, voided: { at, charged } }] : [])],
    open: true,
  };
}

/** Its orders are due again, and keep their receipts, marked void. */
export function voided(bill: Bill, stamp: Adjustment): Settlement {
  checkCorrectable(bill.payment);
  if (bill.orders.some((order) => order.refund)) refuse('payment_refunded');
  const bookings = bill.orders.map((order) => ({
    order: dueAgain(order, stamp),
    entries: correcting(order, bill, stamp).map(reversed),
  }));
  return { payment: { ...bill.payment, voided: stamp }, bookings };
}

export const latestReceipt = (order: Order): Receipt | undefined =>
  order.receipt ?? order.voidedReceipts.at(-1);

/** The order as one of its receipts shows it. */
export const asReceipted = (order: Order, receipt: Receipt | undefined): Order =>
  receipt?.voided ? { ...order, ...receipt.voided.charged, refund: null } : order;

/** Takes a write-off back, so that the order is on its tab again and can be paid. */
export const reinstated = (order: Order, stamp: Adjustment): Booking => ({
  order: {
    ...order,
    writeOff: null,
    reinstatements: order.reinstatements + 1,
    counterRequestedAt: null,
    open: true,
  },
  entries: [reversed(entryFor(order, 'write_off', order, stamp))],
});
