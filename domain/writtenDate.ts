import { toHalfWidth } from './text';
import { isPlainDate, type PlainDate } from './time';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
const ERA = /^(?:(令和?|r)|平成?|h)\.?\s*(\d+|元)/;
const TIME = /(t|\s)\d{1,2}[:時].*$/;

/** The orders in which three bare numbers may be meant. */
export const DATE_ORDERS = ['ymd', 'dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as people write it: 2027/1/8, 令和9年1月8日, 8 Jan 2027. The order matters only where the text leaves it open. */
export function readDate(written: string, order: DateOrder = 'ymd'): PlainDate | null {
  const text = toHalfWidth(written)
    .toLowerCase()
    .replace(TIME, '')
    .replace(ERA, (_, reiwa, year) => String((reiwa ? 2018 : 1988) + (Number(year) || 1)))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const yearLeads = first?.length === 4 || text.includes('年');
  const month = MONTHS.indexOf(MONTH_NAME.exec(text)?.[1] ?? '') + 1;
  if (numbers.length !== (month ? 2 : 3)) return null;

  const readings = { ymd: [first, second, third], dmy: [third, second, first], mdy: [third, first, second] };
  const named = yearLeads ? [first, month, second] : [second, month, first];
  const [year, ...rest] = month ? named : readings[yearLeads ? 'ymd' : order];
  const date = [
    String(year).replace(/^\d\d$/, '20$&'),
    ...rest.map((part) => String(part).padStart(2, '0')),
  ].join('-');
  return isPlainDate(date) ? date : null;
}
