import { string } from 'yup';
import { seatName } from '../bar/forms';
import { TEMPERATURES } from '../catalogue/vocabulary';
import { LOCALES } from '../language';
import { returns, type OperationTable } from '../operation';
import { choice, id, list, plainDate, shape, text, whole } from '../schema';
import { COUNTER_METHODS, MAX_LINES, MAX_QTY, type Order } from './records';
import type { DayReport } from './report';

export type OrderRefusal =
  | 'sold_out'
  | 'price_changed'
  | 'temperature_unavailable'
  | 'ordering_paused'
  | 'order_cancelled'
  | 'order_written_off'
  | 'order_not_ready'
  | 'order_not_served'
  | 'order_not_paid'
  | 'too_late_to_cancel'
  | 'reason_required'
  | 'already_paid'
  | 'payment_pending'
  | 'refund_unavailable';

export interface Placement {
  order: Order;
  /** The id had been used already, and `order` is what was ordered then. */
  repeated: boolean;
}

export type PayResult = { status: 'paid' } | { status: 'failed'; reason: 'no_gateway' | 'declined' };

const MAX_ORDER_NOTE = 100;
const MAX_REASON = 200;
const MAX_TAB_ORDERS = 100;

export const orderNoteForm = shape({ note: text(0, MAX_ORDER_NOTE) });
export const reasonForm = shape({ reason: text(1, MAX_REASON) });

const cartLine = shape({
  sakeId: id(),
  menuItemId: id(),
  qty: whole(1, MAX_QTY),
  temperature: choice(TEMPERATURES).nullable(),
});
const cart = {
  orderId: id(),
  lines: list(cartLine, 1, MAX_LINES),
  note: text(0, MAX_ORDER_NOTE),
  expectedTotalJpy: whole(0, Number.MAX_SAFE_INTEGER),
};
const orderIds = list(id(), 1, MAX_TAB_ORDERS);
const orderWithReason = shape({ orderId: id(), reason: text(1, MAX_REASON) });

export const orderOperations = {
  placeOrder: { access: 'guest', input: shape(cart), result: returns<Placement>() },
  placeWalkInOrder: {
    access: 'staff',
    input: shape({ ...cart, seat: seatName().nullable() }),
    result: returns<Placement>(),
  },
  advanceOrder: {
    access: 'staff',
    input: shape({ orderId: id(), to: choice(['ready', 'served'] as const) }),
    result: returns(),
  },
  /** Staff must give a reason. A guest cancelling their own order sends an empty one. */
  cancelOrder: {
    access: 'guest',
    input: shape({ orderId: id(), reason: text(0, MAX_REASON) }),
    result: returns(),
  },
  paymentOptions: { access: 'guest', input: shape({}), result: returns<{ inApp: boolean }>() },
  pay: { access: 'guest', input: shape({ orderId: id() }), result: returns<PayResult>() },
  payAtCounter: { access: 'guest', input: shape({ orderIds }), result: returns() },
  recordPayment: {
    access: 'staff',
    input: shape({ paymentId: id(), orderIds, method: choice(COUNTER_METHODS) }),
    result: returns(),
  },
  writeOff: { access: 'staff', input: orderWithReason, result: returns() },
  refund: { access: 'admin', input: orderWithReason, result: returns() },
  dayReport: {
    access: 'staff',
    input: shape({ businessDay: plainDate() }),
    /** `orders` were placed, settled or refunded that day, newest first. `staffNames` is by a stamp's `by`. */
    result: returns<{ report: DayReport; orders: Order[]; staffNames: Record<string, string> }>(),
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
