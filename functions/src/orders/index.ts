import { pay, paymentOptions } from './charges';
import { payAtCounter, recordPayment, refund, writeOff } from './counter';
import { placeOrder, placeWalkInOrder } from './place';
import { dayReport, monthReport } from './reports';
import { advanceOrder, cancelOrder } from './transitions';

export const orderHandlers = {
  placeOrder,
  placeWalkInOrder,
  advanceOrder,
  cancelOrder,
  paymentOptions,
  pay,
  payAtCounter,
  recordPayment,
  writeOff,
  refund,
  dayReport,
  monthReport,
};
