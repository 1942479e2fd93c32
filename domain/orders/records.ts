import type { Temperature } from '../catalogue/vocabulary';
import type { Bilingual } from '../language';
import type { Portion, Pour } from '../menu/portions';
import type { Pricing } from '../menu/records';
import type { Adjustment, Receipt } from '../till/records';
import type { Instant, PlainDate } from '../time';

export type OrderStatus = 'in_preparation' | 'ready' | 'served' | 'cancelled';
type PaymentStatus = 'unpaid' | 'paid' | 'failed' | 'refunded';

export const MAX_QTY = 5;
export const MAX_LINES = 20;
/** The most glasses and dishes that one guest may be waiting for: as many as the largest order. */
export const MAX_UNSERVED = MAX_QTY * MAX_LINES;

interface OrderedPour extends Pour {
  nameSnapshot: Bilingual<'name'>;
  abv: number | null;
}

/** Keeps its portion as it was when ordered, so that a cancellation returns just what was drawn. */
export interface OrderLine extends Portion {
  id: string;
  orderId: string;
  /** Only a glass has one. Whatever concerns sake reads `pours`, which covers flights too. */
  sakeId: string | null;
  nameSnapshot: Bilingual<'name'>;
  pours: OrderedPour[];
  qty: number;
  /** How many of them are on the house. */
  compedQty: number;
  temperature: Temperature | null;
}

export interface Totals {
  subtotalJpy: number;
  taxRatePercent: number;
  taxJpy: number;
  totalJpy: number;
}

export interface Order extends Totals, Pricing {
  id: string;
  number: number;
  businessDay: PlainDate;
  /** Null for a walk-in, and once the guest has deleted their account. */
  userId: string | null;
  guestName: string | null;
  visitId: string;
  seat: string | null;
  walkIn: boolean;
  /** Staff took it down, for a walk-in or for a guest with the app. */
  spoken: boolean;
  firstVisit: boolean;
  lines: OrderLine[];
  /** Off the total, so it includes tax. */
  discountJpy: number;
  /** What staff took off it, for the guest to see. */
  takenOff: (Pick<OrderLine, 'nameSnapshot' | 'qty'> & { reason: string })[];
  note: string;
  status: OrderStatus;
  paymentStatus: PaymentStatus;
  /** The gateway's reference, or the id that the phone gave a counter payment. */
  paymentRef: string | null;
  cancelReason: string | null;
  /** The side that did not cancel it or take part of it off, until they have dismissed the news. */
  cancellationUnseenBy: 'guest' | 'staff' | null;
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
  voidedReceipts: Receipt[];
  writeOff: Adjustment | null;
  /** How often a write-off has been taken back. */
  reinstatements: number;
  refund: (Adjustment & { id: string }) | null;
}

export interface OrderCounter {
  lastNumber: number;
  /** How much guests have ordered that day, under keys too short to name anyone. */
  tallies?: Record<string, number>;
}

export interface OrderCollections {
  orders: Order;
  /** By business day. */
  orderCounters: OrderCounter;
}
