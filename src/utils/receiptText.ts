import type { TFunction } from 'i18next';
import type { Locale } from '../../domain/language';
import type { Order } from '../../domain/orders/records';
import type { Receipt } from '../../domain/till/records';
import { japanDate, type Instant } from '../../domain/time';
import { formatDateTime, formatYen } from './format';
import type { Fact } from './orderText';

const stamp = (label: string, at: Instant) => ({ label, date: japanDate(at).replaceAll('-', '.') });

/** A receipt's wording, shared by the screen and the PDF so that the two cannot disagree. */
export function describeReceipt(order: Order, receipt: Receipt, t: TFunction, locale: Locale) {
  const { name, address, contact, registrationNumber } = receipt.issuer;
  const { refund } = order;
  const facts: Fact[] = [
    { label: t('till.receipt.number'), value: receipt.number },
    { label: t('till.receipt.order'), value: String(order.number) },
    {
      label: t('till.receipt.servedAt'),
      value: formatDateTime(order.servedAt ?? order.createdAt, locale),
    },
    { label: t('till.receipt.paidAt'), value: formatDateTime(receipt.at, locale) },
    { label: t('till.receipt.method'), value: t(`common.paymentMethods.${receipt.method}`) },
  ];
  if (refund) {
    facts.push(
      { label: t('till.receipt.refundedAt'), value: formatDateTime(refund.at, locale) },
      { label: t('till.receipt.refundReason'), value: refund.reason },
    );
  }
  const registration = registrationNumber
    ? t('till.receipt.registration', { number: registrationNumber })
    : '';
  return {
    // Only a registered issuer may call its receipt a qualified invoice.
    kind: registrationNumber ? t('till.receipt.qualified') : null,
    issuer: name || t('common.appName'),
    issuerDetails: [address, contact, registration].filter(Boolean),
    facts,
    ratedTotal: {
      label: t('till.receipt.ratedTotal', { rate: order.taxRatePercent }),
      value: formatYen(order.totalJpy),
    },
    paidStamp: stamp(t('till.receipt.paidStamp'), receipt.at),
    refundStamp: refund && stamp(t('till.receipt.refundStamp'), refund.at),
  };
}
