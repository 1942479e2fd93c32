import type { TFunction } from 'i18next';
import type { Locale } from '../../domain/language';
import type { Order } from '../../domain/orders/records';
import { grandTotalOf } from '../../domain/orders/tab';
import { asReceipted } from '../../domain/till/corrections';
import type { Payment, Receipt, Tender } from '../../domain/till/records';
import type { Bill } from '../../domain/till/settlement';
import { amountOf, mergedTenders } from '../../domain/till/tenders';
import { japanDate, type Instant } from '../../domain/time';
import { formatDateTime, formatYen, joinFacts } from './format';
import { describeLine, describeTotals, listLines, type Fact } from './orderText';

// A receipt's wording, shared by the screen and the PDF so that the two cannot disagree.

const stamp = (label: string, at: Instant) => ({ label, date: japanDate(at).replaceAll('-', '.') });

/** With its amount beside each method, if there are several. */
export function describeTenders(tenders: readonly Tender[], t: TFunction): string {
  const methods = mergedTenders(tenders).map(({ method, amountJpy }, _, all) =>
    [t(`common.paymentMethods.${method}`), ...(all.length > 1 ? [formatYen(amountJpy)] : [])].join('\u00a0'),
  );
  return joinFacts(...methods) || t('till.payment.states.writtenOff');
}

function describeIssue({ number, at, issuer, voided }: Receipt | Payment, t: TFunction) {
  const { name, address, contact, registrationNumber } = issuer;
  const registration = registrationNumber
    ? t('till.receipt.registration', { number: registrationNumber })
    : '';
  return {
    number,
    // Only a registered issuer may call its receipt a qualified invoice.
    kind: registrationNumber && !voided ? t('till.receipt.qualified') : null,
    issuer: name || t('common.appName'),
    issuerDetails: [address, contact, registration].filter(Boolean),
    paidStamp: voided ? null : stamp(t('till.receipt.paidStamp'), at),
    voidStamp: voided && stamp(t('till.receipt.voidStamp'), voided.at),
  };
}

const ratedTotal = (rate: number | undefined, totalJpy: number, t: TFunction): Fact => ({
  label: t('till.receipt.ratedTotal', { rate }),
  value: formatYen(totalJpy),
});

export function describeReceipt(current: Order, receipt: Receipt, t: TFunction, locale: Locale) {
  const order = asReceipted(current, receipt);
  const { refund } = order;
  const methods = joinFacts(...receipt.methods.map((method) => t(`common.paymentMethods.${method}`)));
  const facts: Fact[] = [
    { label: t('till.receipt.number'), value: receipt.number },
    { label: t('till.receipt.order'), value: String(order.number) },
    { label: t('till.receipt.servedAt'), value: formatDateTime(order.servedAt ?? order.createdAt, locale) },
    { label: t('till.receipt.paidAt'), value: formatDateTime(receipt.at, locale) },
    { label: t('till.receipt.method'), value: methods || t('till.payment.states.writtenOff') },
    { label: t('till.receipt.payment'), value: receipt.paymentNumber },
  ];
  if (refund) {
    facts.push(
      { label: t('till.receipt.refundedAt'), value: formatDateTime(refund.at, locale) },
      { label: t('till.receipt.refundReason'), value: refund.reason },
    );
  }
  return {
    ...describeIssue(receipt, t),
    addressee: '',
    lines: order.lines.map((line) => describeLine(line, t, locale)),
    totals: describeTotals(order, t),
    ratedTotal: ratedTotal(order.taxRatePercent, order.totalJpy, t),
    facts,
    refundStamp: refund && stamp(t('till.receipt.refundStamp'), refund.at),
  };
}

export type ReceiptWords = ReturnType<typeof describeReceipt>;

/** Gives the rate and no sum of tax: each order's is rounded already, and an invoice may round only once. */
export function describePayment({ payment, ...bill }: Bill, t: TFunction, locale: Locale): ReceiptWords {
  const orders = bill.orders
    .map((order) =>
      asReceipted(
        order,
        order.voidedReceipts.find(({ paymentId }) => paymentId === payment.id),
      ),
    )
    .sort((a, b) => a.createdAt - b.createdAt || a.number - b.number);
  const totalJpy = amountOf(payment.tenders);
  const refunded = orders.filter((order) => order.refund);
  const facts: Fact[] = [
    { label: t('till.receipt.number'), value: payment.number },
    { label: t('till.receipt.paidAt'), value: formatDateTime(payment.at, locale) },
    { label: t('till.receipt.purpose'), value: t('till.receipt.foodAndDrink') },
    { label: t('till.receipt.method'), value: describeTenders(payment.tenders, t) },
  ];
  if (refunded.length > 0)
    facts.push({ label: t('till.receipt.refundedSince'), value: formatYen(grandTotalOf(refunded)) });
  const lastRefundAt = Math.max(...refunded.map((order) => order.refund?.at ?? 0));
  const refundLabel = t(
    refunded.length < orders.length ? 'till.receipt.partRefundStamp' : 'till.receipt.refundStamp',
  );
  return {
    ...describeIssue(payment, t),
    addressee: payment.addressee && t('till.receipt.to', { name: payment.addressee }),
    lines: orders.map((order) => ({
      id: order.id,
      name: joinFacts(
        t('orders.orderNumber', { number: order.number }),
        formatDateTime(order.servedAt ?? order.createdAt, locale),
      ),
      serving: listLines(order, locale),
      amount: formatYen(order.totalJpy),
    })),
    totals: { before: [], total: { label: t('orders.totals.total'), value: formatYen(totalJpy) }, after: [] },
    ratedTotal: ratedTotal(orders[0]?.taxRatePercent, totalJpy, t),
    facts,
    refundStamp: refunded.length > 0 ? stamp(refundLabel, lastRefundAt) : null,
  };
}
