import type { BarSettings } from '../bar/records';
import type { Temperature } from '../catalogue/vocabulary';
import type { Instant, PlainDate } from '../time';

export type OrderStatus = 'in_preparation' | 'ready' | 'served' | 'cancelled';
type PaymentStatus = 'unpaid' | 'paid' | 'failed' | 'refunded';

/** What staff can record at the counter. */
export const COUNTER_METHODS = ['cash', 'card_terminal', 'e_money'] as const;
export type PaymentMethod = (typeof COUNTER_METHODS)[number] | 'gateway';

export const MAX_QTY = 5;
export const MAX_LINES = 20;

export interface OrderLine {
  id: string;
  orderId: string;
  menuItemId: string;
  sakeId: string;
  /** The sake's name when it was ordered, in both languages. */
  nameSnapshot: { nameJa: string; nameEn: string };
  servingMl: number;
  unitPriceJpy: number;
  qty: number;
  abv: number | null;
  temperature: Temperature | null;
}

export interface Totals {
  subtotalJpy: number;
  taxRatePercent: number;
  taxJpy: number;
  totalJpy: number;
}

/** Who did something to an order's money, and when. `by` is null for the gateway or a deleted account. */
export interface TillStamp {
  at: Instant;
  businessDay: PlainDate;
  by: string | null;
}

/** Frozen when the order is paid. */
export interface Receipt extends TillStamp {
  /** The order's business day and number, such as `20270108-042`. */
  number: string;
  method: PaymentMethod;
  issuer: Pick<BarSettings, 'name' | 'address' | 'contact' | 'registrationNumber'>;
}

export interface Adjustment extends TillStamp {
  reason: string;
}

export interface Order extends Totals {
  id: string;
  number: number;
  businessDay: PlainDate;
  /** Null for a walk-in, and once the guest has deleted their account. */
  userId: string | null;
  guestName: string | null;
  visitId: string;
  seat: string | null;
  walkIn: boolean;
  firstVisit: boolean;
  lines: OrderLine[];
  note: string;
  status: OrderStatus;
  paymentStatus: PaymentStatus;
  /** The gateway's reference, or the id that the phone gave a counter payment. */
  paymentRef: string | null;
  cancelReason: string | null;
  /** Still to be served or paid. Stored, so that the board is one query. */
  open: boolean;
  createdAt: Instant;
  readyAt: Instant | null;
  servedAt: Instant | null;
  cancelledAt: Instant | null;
  /** When the guest chose to pay at the counter. */
  counterRequestedAt: Instant | null;
  paidAt: Instant | null;
  receipt: Receipt | null;
  writeOff: Adjustment | null;
  refund: Adjustment | null;
}

/** A line of the till's journal, from which reports are added up. A refund's amounts are negative. */
export interface TillEntry extends TillStamp, Totals {
  id: string;
  kind: 'payment' | 'refund' | 'write_off';
  orderId: string;
  /** The order's business day and number, as on its receipt. */
  reference: string;
  /** Null for a write-off. */
  method: PaymentMethod | null;
  reason: string;
}

export interface OrderCollections {
  orders: Order;
  tillEntries: TillEntry;
  /** By order id: a charge whose answer is not yet recorded. Nothing else may settle the order meanwhile. */
  pendingCharges: { idempotencyKey: string };
  /** By business day. */
  orderCounters: { lastNumber: number };
}
