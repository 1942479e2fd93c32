import type { BarSettings } from '../bar/records';
import type { Order, Totals } from '../orders/records';
import type { Instant, PlainDate } from '../time';
import type { DayReport } from './report';

/** What staff can record at the counter. */
export const COUNTER_METHODS = ['cash', 'card_terminal', 'e_money'] as const;
export type CounterMethod = (typeof COUNTER_METHODS)[number];

export const PAYMENT_METHODS = [...COUNTER_METHODS, 'gateway'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** What was paid in one way. */
export interface Tender<Method = PaymentMethod> {
  method: Method;
  amountJpy: number;
}

/** Who did something to the money, and when. */
export interface TillStamp {
  at: Instant;
  businessDay: PlainDate;
  /** A staff number, or null when no member of staff had a hand in it. */
  by: number | null;
}

export interface Adjustment extends TillStamp {
  reason: string;
}

export type Issuer = Pick<BarSettings, 'name' | 'address' | 'contact' | 'registrationNumber'>;

/** Settles one or more orders, of any parties, by one or more methods. */
export interface Payment extends TillStamp {
  id: string;
  /** Named after one of its orders' receipts, such as `P20270108-042`. */
  number: string;
  orderIds: string[];
  /** None when there was nothing to pay. */
  tenders: Tender[];
  issuer: Issuer;
  addressee: string;
  /** How often its methods have been corrected. */
  revision: number;
  voided: Adjustment | null;
}

/** An order's own, frozen when it is paid. Its guest can read it, so it says nothing of anyone else's share. */
export interface Receipt extends TillStamp {
  /** The order's business day and number, such as `20270108-042`. One that replaces a voided one ends in `-2`. */
  number: string;
  paymentId: string;
  paymentNumber: string;
  methods: PaymentMethod[];
  issuer: Issuer;
  /** Keeps what it charged, since the order can be repriced once it is due again. */
  voided: { at: Instant; charged: Totals & Pick<Order, 'lines' | 'discountJpy'> } | null;
}

export type EntryKind =
  'payment' | 'refund' | 'write_off' | 'comp' | 'discount' | 'taken_off' | 'charge_dropped';

/**
 * A line of the till's books, for one order and one method. Reports are added up from these, and none is ever changed.
 * A refund's amounts are negative, and so are a reversal's.
 */
export interface TillEntry extends Adjustment, Totals {
  id: string;
  /** Orders the entries of one instant. */
  serial: number;
  kind: EntryKind;
  /** It takes back an earlier entry of its kind. */
  reversal: boolean;
  /** The business day of the payment that it corrects. */
  corrects: PlainDate | null;
  orderId: string;
  /** The number on the order's receipt. */
  reference: string;
  paymentNumber: string | null;
  method: PaymentMethod | null;
}

export interface Signer {
  /** Null once the account is deleted. */
  userId: string | null;
  /** Each name that they have signed under, oldest first. */
  names: { since: Instant; name: string }[];
}

/** Rewritten with every entry, so staff phones watch it to know when their figures are old. */
export interface Till {
  lastSerial: number;
  /** No more money counts on this day or any before it. */
  frozenThrough: PlainDate | null;
  /** As at the last closing. */
  floatJpy: number | null;
  /** A staff number is a place in this list, from 1. */
  signers: Signer[];
}

export const EMPTY_TILL: Till = { lastSerial: 0, frozenThrough: null, floatJpy: null, signers: [] };

export interface DrawerCount extends TillStamp {
  floatJpy: number;
  countedJpy: number;
  note: string;
}

/** A day's figures once it is over. */
export interface DaySummary {
  report: DayReport;
  frozenAt: Instant;
  /** The last order that its sales count, while more may follow. Null once the cut-off has fixed them. */
  lastNumber: number | null;
  /** The last one stands. None if nobody closed the day. */
  counts: DrawerCount[];
}

export interface TillCollections {
  till: Till;
  tillEntries: TillEntry;
  payments: Payment;
  /** By business day. */
  daySummaries: DaySummary;
  /** By order id: a charge whose answer is not yet recorded. Nothing else may settle the order meanwhile. */
  pendingCharges: { idempotencyKey: string };
}
