import type { Locale, Words } from '../../../domain/language';
import { movesMoney } from '../../../domain/till/entries';
import type { EntryKind, PaymentMethod, Till, TillEntry } from '../../../domain/till/records';
import { signatureOf, signerName } from '../../../domain/till/stamps';
import { japanDate, japanTime } from '../../../domain/time';
import type { Cell } from '../csv';

const KINDS: Record<EntryKind, Words> = {
  payment: { ja: '売上', en: 'Payment' },
  refund: { ja: '返金', en: 'Refund' },
  write_off: { ja: '損失処理', en: 'Write-off' },
  comp: { ja: 'サービス', en: 'On the house' },
  discount: { ja: '値引き', en: 'Discount' },
  taken_off: { ja: '一部キャンセル', en: 'Taken off' },
  charge_dropped: { ja: 'アプリ決済不成立', en: 'Charge not made' },
};

const REVERSED: Words = { ja: '取消', en: ' reversed' };

const METHODS: Record<PaymentMethod, Words> = {
  cash: { ja: '現金', en: 'Cash' },
  card_terminal: { ja: 'カード', en: 'Card' },
  e_money: { ja: '電子マネー', en: 'E-money' },
  gateway: { ja: 'アプリ決済', en: 'In the app' },
};

/** What moves no money has a column of its own, so that these add up to the net takings. */
const moved = (field: 'subtotalJpy' | 'taxJpy' | 'totalJpy') => (entry: TillEntry) =>
  movesMoney(entry) ? entry[field] : 0;

const totalIf =
  (...kinds: EntryKind[]) =>
  ({ kind, totalJpy }: TillEntry) =>
    kinds.includes(kind) ? totalJpy : 0;

/** A header, then one row for each entry. No guest is named. Accountants import this, so new columns go last. */
export function accountantRows(entries: readonly TillEntry[], till: Till, locale: Locale): Cell[][] {
  const columns: (Words & { cell: (entry: TillEntry) => Cell })[] = [
    { ja: '営業日', en: 'Business day', cell: ({ businessDay }) => businessDay },
    { ja: '日時', en: 'Time', cell: ({ at }) => `${japanDate(at)} ${japanTime(at)}` },
    {
      ja: '区分',
      en: 'Type',
      cell: ({ kind, reversal }) => KINDS[kind][locale] + (reversal ? REVERSED[locale] : ''),
    },
    { ja: '伝票番号', en: 'Number', cell: ({ reference }) => reference },
    { ja: '支払方法', en: 'Method', cell: ({ method }) => method && METHODS[method][locale] },
    { ja: '税抜金額', en: 'Subtotal', cell: moved('subtotalJpy') },
    { ja: '税率（%）', en: 'Tax rate (%)', cell: ({ taxRatePercent }) => taxRatePercent },
    { ja: '消費税', en: 'Tax', cell: moved('taxJpy') },
    { ja: '税込金額', en: 'Total', cell: moved('totalJpy') },
    { ja: '損失額（税込）', en: 'Written off', cell: totalIf('write_off') },
    { ja: '理由', en: 'Reason', cell: ({ reason }) => reason },
    { ja: '担当者', en: 'Recorded by', cell: (entry) => signerName(till, entry) ?? signatureOf(till, entry) },
    { ja: '担当者番号', en: 'Staff no.', cell: ({ by }) => by },
    { ja: '会計番号', en: 'Payment no.', cell: ({ paymentNumber }) => paymentNumber },
    { ja: 'サービス・値引き額（税込）', en: 'Given away', cell: totalIf('comp', 'discount') },
    { ja: '一部キャンセル額（税込）', en: 'Taken off', cell: totalIf('taken_off') },
  ];
  return [
    columns.map((column) => column[locale]),
    ...entries.map((entry) => columns.map(({ cell }) => cell(entry))),
  ];
}
