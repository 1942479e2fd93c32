import type { Locale } from '../../domain/language';
import { japanDate, japanTime, weekdayOf, type Instant, type PlainDate } from '../../domain/time';

// Written out because Hermes's Intl differs between iOS and Android. Times are Japan's, wherever the phone is.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = { ja: [...'日月火水木金土'], en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] };

export const formatNumber = (whole: number): string => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (amountJpy: number): string =>
  `${amountJpy < 0 ? '−' : ''}¥${formatNumber(Math.abs(amountJpy))}`;

/** Takes `YYYY-MM` or a whole date. */
export function formatMonth(date: string, locale: Locale): string {
  const [year, month = 1] = date.split('-').map(Number);
  return locale === 'ja' ? `${year}年${month}月` : `${MONTHS[month - 1]} ${year}`;
}

export function formatDate(date: PlainDate, locale: Locale): string {
  const day = Number(date.slice(8));
  return locale === 'ja' ? `${formatMonth(date, locale)}${day}日` : `${day} ${formatMonth(date, locale)}`;
}

export function formatDateWithWeekday(date: PlainDate, locale: Locale): string {
  const weekday = WEEKDAYS[locale][weekdayOf(date)];
  return locale === 'ja'
    ? `${formatDate(date, locale)}（${weekday}）`
    : `${weekday} ${formatDate(date, locale)}`;
}

/** With no year, for a chart. */
export function formatShortDate(date: PlainDate, locale: Locale): string {
  const [, month = 1, day] = date.split('-').map(Number);
  const weekday = WEEKDAYS[locale][weekdayOf(date)];
  return locale === 'ja' ? `${month}/${day}（${weekday}）` : `${weekday} ${day} ${MONTHS[month - 1]}`;
}

export const formatDateTime = (instant: Instant, locale: Locale): string =>
  `${formatDate(japanDate(instant), locale)} ${japanTime(instant)}`;

/** Joins the facts that exist with a middle dot. */
export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');
