import { pay, paymentOptions, resolveCharge } from './charges';
import { closeDay, reopenDay } from './closing';
import { correctPayment, reinstateOrder, voidPayment } from './corrections';
import { payAtCounter, recordPayment, refund, writeOff } from './counter';
import { addressReceipt, paymentReceipt } from './receipts';
import { cutLine, setComp, setDiscount } from './reductions';
import { dayBooks, monthReport, salesReport } from './reports';

export const tillHandlers = {
  paymentOptions,
  pay,
  payAtCounter,
  resolveCharge,
  recordPayment,
  paymentReceipt,
  addressReceipt,
  cutLine,
  setComp,
  setDiscount,
  writeOff,
  refund,
  correctPayment,
  voidPayment,
  reinstateOrder,
  dayBooks,
  closeDay,
  reopenDay,
  salesReport,
  monthReport,
};
