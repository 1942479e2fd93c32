import type { BarSettings } from '../bar/records';
import type { Totals } from '../orders/records';
import type { Instant, PlainDate } from '../time';

/** What staff can record at the counter. */
export const COUNTER_METHODS = ['cash', 'card_terminal', 'e_money'] as const;
export type PaymentMethod = (typeof COUNTER_METHODS)[number] | 'gateway';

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

/** A line of the till's books, from which reports are added up. A refund's amounts are negative. */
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

export interface TillCollections {
  tillEntries: TillEntry;
  /** By order id: a charge whose answer is not yet recorded. Nothing else may settle the order meanwhile. */
  pendingCharges: { idempotencyKey: string };
}
