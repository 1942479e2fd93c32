import { pay, paymentOptions } from './charges';
import { payAtCounter, recordPayment, refund, writeOff } from './counter';
import { dayReport, monthReport } from './reports';

export const tillHandlers = {
  paymentOptions,
  pay,
  payAtCounter,
  recordPayment,
  writeOff,
  refund,
  dayReport,
  monthReport,
};
