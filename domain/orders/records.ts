import type { Temperature } from '../catalogue/vocabulary';
import type { Adjustment, Receipt } from '../till/records';
import type { Instant, PlainDate } from '../time';

export type OrderStatus = 'in_preparation' | 'ready' | 'served' | 'cancelled';
type PaymentStatus = 'unpaid' | 'paid' | 'failed' | 'refunded';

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

export interface OrderCollections {
  orders: Order;
  /** By business day. */
  orderCounters: { lastNumber: number };
}
