import { string } from 'yup';
import { LOCALES } from '../language';
import { returns, type OperationTable } from '../operation';
import { MAX_REASON } from '../orders/operations';
import type { Order } from '../orders/records';
import { choice, id, list, plainDate, shape, text } from '../schema';
import { COUNTER_METHODS } from './records';
import type { DayReport } from './report';

export type TillRefusal =
  'order_not_served' | 'order_not_paid' | 'already_paid' | 'payment_pending' | 'refund_unavailable';

export type PayResult = { status: 'paid' } | { status: 'failed'; reason: 'no_gateway' | 'declined' };

const MAX_TAB_ORDERS = 100;

const orderIds = list(id(), 1, MAX_TAB_ORDERS);
const orderWithReason = shape({ orderId: id(), reason: text(1, MAX_REASON) });

export const tillOperations = {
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
