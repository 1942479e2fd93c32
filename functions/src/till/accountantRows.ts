import type { Locale, Words } from '../../../domain/language';
import type { PaymentMethod, TillEntry } from '../../../domain/till/records';
import { japanDate, japanTime } from '../../../domain/time';
import type { Cell } from '../csv';

const KINDS: Record<TillEntry['kind'], Words> = {
  payment: { ja: '売上', en: 'Payment' },
  refund: { ja: '返金', en: 'Refund' },
  write_off: { ja: '損失処理', en: 'Write-off' },
};

const METHODS: Record<PaymentMethod, Words> = {
  cash: { ja: '現金', en: 'Cash' },
  card_terminal: { ja: 'カード', en: 'Card' },
  e_money: { ja: '電子マネー', en: 'E-money' },
  gateway: { ja: 'アプリ決済', en: 'In the app' },
};

/** A write-off moves no money, so it has a column of its own and the others add up to the net takings. */
const moved = (field: 'subtotalJpy' | 'taxJpy' | 'totalJpy') => (entry: TillEntry) =>
  entry.kind === 'write_off' ? 0 : entry[field];

/** A header, then one row for each payment, refund and write-off. No guest is named. */
export function accountantRows(
  entries: readonly TillEntry[],
  staffNames: Record<string, string>,
  locale: Locale,
): Cell[][] {
  const columns: (Words & { cell: (entry: TillEntry) => Cell })[] = [
    { ja: '営業日', en: 'Business day', cell: ({ businessDay }) => businessDay },
    { ja: '日時', en: 'Time', cell: ({ at }) => `${japanDate(at)} ${japanTime(at)}` },
    { ja: '区分', en: 'Type', cell: ({ kind }) => KINDS[kind][locale] },
    { ja: '伝票番号', en: 'Number', cell: ({ reference }) => reference },
    { ja: '支払方法', en: 'Method', cell: ({ method }) => method && METHODS[method][locale] },
    { ja: '税抜金額', en: 'Subtotal', cell: moved('subtotalJpy') },
    { ja: '税率（%）', en: 'Tax rate (%)', cell: ({ taxRatePercent }) => taxRatePercent },
    { ja: '消費税', en: 'Tax', cell: moved('taxJpy') },
    { ja: '税込金額', en: 'Total', cell: moved('totalJpy') },
    {
      ja: '損失額（税込）',
      en: 'Written off',
      cell: ({ kind, totalJpy }) => (kind === 'write_off' ? totalJpy : 0),
    },
    { ja: '理由', en: 'Reason', cell: ({ reason }) => reason },
    { ja: '担当者', en: 'Recorded by', cell: ({ by }) => (by && staffNames[by]) ?? null },
  ];
  return [
    columns.map((column) => column[locale]),
    ...entries.map((entry) => columns.map(({ cell }) => cell(entry))),
  ];
}
