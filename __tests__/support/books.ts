import Papa from 'papaparse';
import type { Bar, Member } from '../../dev/harness';
import { place, serve } from '../../dev/harness/service';
import type { Locale } from '../../domain/language';
import { japanInstant } from '../../domain/time';

/** Ways to fill and read the books of a bar that is opened later, in `beforeAll`. */
export function booksOf(opened: () => { bar: Bar; admin: Member }) {
  const at = (date: string, time: string) =>
    opened().bar.setClock(japanInstant(date, time), { frozen: true });
  const csvOf = async (month: string, locale: Locale = 'en') =>
    Buffer.from((await opened().admin.ok('monthReport', { month, locale })).base64, 'base64').toString();
  const rowsOf = async (month: string) =>
    Papa.parse<Record<string, string>>(await csvOf(month), { header: true }).data;

  async function drink(guest: Member, ...prices: number[]) {
    const { bar, admin } = opened();
    const { offer } = await bar.addSake({ items: prices.map((priceJpy) => ({ priceJpy })) });
    return serve(admin, await place(guest, ...offer.items));
  }

  return { at, csvOf, rowsOf, drink };
}
