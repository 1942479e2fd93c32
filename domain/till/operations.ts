import { string } from 'yup';
import { LOCALES } from '../language';
import { returns, type OperationTable } from '../operation';
import { MAX_REASON, soldOutIds } from '../orders/operations';
import { choice, flag, id, instant, list, plainDate, shape, text, whole } from '../schema';
import type { DayBooks } from './books';
import { COUNTER_METHODS, type Payment } from './records';
import { SALES_PERIODS, type SalesDay } from './sales';
import type { Bill } from './settlement';

export type TillRefusal =
  | 'order_not_served'
  | 'order_not_paid'
  | 'already_paid'
  | 'already_refunded'
  | 'already_written_off'
  | 'already_poured'
  | 'already_closed'
  | 'nothing_left'
  | 'bill_changed'
  | 'payment_pending'
  | 'payment_voided'
  | 'payment_refunded'
  | 'payment_corrected'
  | 'payment_shared'
  | 'paid_in_app'
  | 'refund_unavailable'
  | 'admin_corrects'
  | 'cash_changed'
  | 'too_late_to_reopen';

export type PayResult = { status: 'paid' } | { status: 'failed'; reason: 'no_gateway' | 'declined' };

export const MAX_BILL_ORDERS = 100;
export const MAX_TENDERS = 20;
const MAX_AMOUNT_JPY = 1_000_000_000;
const MAX_ADDRESSEE = 60;
/** Above any line's quantity, a large party's cover included. */
const MAX_LINE_QTY = 1000;

const orderIds = list(id(), 1, MAX_BILL_ORDERS);
const reason = text(1, MAX_REASON);
const timesSoFar = whole(0, Number.MAX_SAFE_INTEGER);
const yen = whole(0, MAX_AMOUNT_JPY);
const tenders = list(
  shape({ method: choice(COUNTER_METHODS), amountJpy: whole(1, MAX_AMOUNT_JPY) }),
  0,
  MAX_TENDERS,
);
const line = { orderId: id(), lineId: id(), reason };
/** `reinstatements` is the order's, as on the screen, so that a late repeat cannot undo what followed it. */
const writeOffInput = shape({ orderId: id(), reinstatements: timesSoFar.optional(), reason });
const addressee = text(0, MAX_ADDRESSEE);
const drawer = { floatJpy: yen, countedJpy: yen, note: text(0, MAX_REASON) };
const gatewayReference = text(1, 200);

export const addresseeForm = shape({ addressee });
export const drawerForm = shape(drawer);
export const discountForm = (mostJpy: number) => shape({ discountJpy: whole(0, mostJpy) });
export const gatewayReferenceForm = shape({ reference: gatewayReference });

export const tillOperations = {
  paymentOptions: { access: 'guest', input: shape({}), result: returns<{ inApp: boolean }>() },
  pay: { access: 'guest', input: shape({ orderId: id() }), result: returns<PayResult>() },
  payAtCounter: { access: 'guest', input: shape({ orderIds }), result: returns() },
  /** For a charge that the gateway never answered: `reference` is its own if the money was taken, or else null. */
  resolveCharge: {
    access: 'admin',
    input: shape({ orderId: id(), reference: gatewayReference.nullable(), reason }),
    result: returns<{ paid: boolean }>(),
  },

  /**
   * A repeat returns the payment as it was recorded. `leaving` ends the visits of those who then owe nothing, of the
   * payers and of their companions.
   */
  recordPayment: {
    access: 'staff',
    input: shape({
      paymentId: id(),
      orderIds,
      tenders,
      leaving: flag(),
      companionIds: list(id(), 0, MAX_BILL_ORDERS).optional(),
    }),
    result: returns<Payment>(),
  },
  /** A guest may see, and address, only a payment of their own orders. */
  paymentReceipt: { access: 'guest', input: shape({ paymentId: id() }), result: returns<Bill>() },
  addressReceipt: { access: 'guest', input: shape({ paymentId: id(), addressee }), result: returns() },

  /** `qty` is how many stay. */
  cutLine: {
    access: 'staff',
    input: shape({ ...line, qty: whole(0, MAX_LINE_QTY), soldOutIds: soldOutIds() }),
    result: returns(),
  },
  setComp: {
    access: 'staff',
    input: shape({ ...line, compedQty: whole(0, MAX_LINE_QTY) }),
    result: returns(),
  },
  setDiscount: { access: 'staff', input: shape({ orderIds, discountJpy: yen, reason }), result: returns() },
  /** `keepCover` first moves the order's cover to an order of its own. */
  writeOff: {
    access: 'staff',
    input: writeOffInput.shape({ keepCover: flag().optional() }),
    result: returns(),
  },
  refund: { access: 'admin', input: shape({ refundId: id(), orderId: id(), reason }), result: returns() },

  /** `revision` is the one that was on the screen, so that a late repeat cannot undo a newer correction. */
  correctPayment: {
    access: 'staff',
    input: shape({ paymentId: id(), revision: timesSoFar, tenders, reason }),
    result: returns(),
  },
  voidPayment: { access: 'staff', input: shape({ paymentId: id(), reason }), result: returns() },
  reinstateOrder: { access: 'staff', input: writeOffInput, result: returns() },

  /** With the cursor of its last reply, it brings only what has changed. */
  dayBooks: {
    access: 'staff',
    input: shape({ businessDay: plainDate(), cursor: instant().nullable() }),
    result: returns<DayBooks>(),
  },
  /** `cashExpectedJpy` is the figure that the drawer was counted against. */
  closeDay: {
    access: 'staff',
    input: shape({
      ...drawer,
      businessDay: plainDate(),
      cashExpectedJpy: whole(-MAX_AMOUNT_JPY, MAX_AMOUNT_JPY),
    }),
    result: returns(),
  },
  reopenDay: { access: 'admin', input: shape({ businessDay: plainDate() }), result: returns() },
  /** The latest days that are over, oldest first. */
  salesReport: {
    access: 'staff',
    input: shape({ days: whole(1, Math.max(...SALES_PERIODS)) }),
    result: returns<SalesDay[]>(),
  },
  monthReport: {
    access: 'staff',
    input: shape({
      month: string()
        .required()
        .matches(/^\d{4}-(0[1-9]|1[0-2])$/),
      locale: choice(LOCALES),
    }),
    result: returns<{ fileName: string; mimeType: string; base64: string }>(),
  },
} satisfies OperationTable;
