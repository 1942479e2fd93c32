import type { TFunction } from 'i18next';
import type { Locale } from '../../domain/language';
import type { Order, Receipt } from '../../domain/orders/records';
import { japanDate, type Instant } from '../../domain/time';
import { formatDateTime, formatYen } from './format';
import type { Fact } from './orderText';

const stamp = (label: string, at: Instant) => ({ label, date: japanDate(at).replaceAll('-', '.') });

/** A receipt's wording, shared by the screen and the PDF so that the two cannot disagree. */
export function describeReceipt(order: Order, receipt: Receipt, t: TFunction, locale: Locale) {
  const { name, address, contact, registrationNumber } = receipt.issuer;
  const { refund } = order;
  const facts: Fact[] = [
    { label: t('ordering.receipt.number'), value: receipt.number },
    { label: t('ordering.receipt.order'), value: String(order.number) },
    {
      label: t('ordering.receipt.servedAt'),
      value: formatDateTime(order.servedAt ?? order.createdAt, locale),
    },
    { label: t('ordering.receipt.paidAt'), value: formatDateTime(receipt.at, locale) },
    { label: t('ordering.receipt.method'), value: t(`common.paymentMethods.${receipt.method}`) },
  ];
  if (refund) {
    facts.push(
      { label: t('ordering.receipt.refundedAt'), value: formatDateTime(refund.at, locale) },
      { label: t('ordering.receipt.refundReason'), value: refund.reason },
    );
  }
  const registration = registrationNumber
    ? t('ordering.receipt.registration', { number: registrationNumber })
    : '';
  return {
    // Only a registered issuer may call its receipt a qualified invoice.
    kind: registrationNumber ? t('ordering.receipt.qualified') : null,
    issuer: name || t('common.appName'),
    issuerDetails: [address, contact, registration].filter(Boolean),
    facts,
    ratedTotal: {
      label: t('ordering.receipt.ratedTotal', { rate: order.taxRatePercent }),
      value: formatYen(order.totalJpy),
    },
    paidStamp: stamp(t('ordering.receipt.paidStamp'), receipt.at),
    refundStamp: refund && stamp(t('ordering.receipt.refundStamp'), refund.at),
  };
}
