import { ordersOfDay } from '../../../domain/orders/queries';
import { tillEntriesByDay } from '../../../domain/till/queries';
import type { TillStamp } from '../../../domain/till/records';
import { dayReportOf } from '../../../domain/till/report';
import { addDays, type PlainDate } from '../../../domain/time';
import { procedure } from '../core/handler';
import { csvFile } from '../csv';
import type { Reader } from '../database';
import { readOrders } from '../orders/store';
import { accountantRows } from './accountantRows';

const entriesBetween = (db: Reader, first: PlainDate, last: PlainDate) =>
  db.list(tillEntriesByDay({}, { after: [addDays(first, -1)], until: [last] }));

async function namesOn(db: Reader, stamps: readonly (TillStamp | null)[]): Promise<Record<string, string>> {
  const userIds = new Set(stamps.flatMap((stamp) => stamp?.by ?? []));
  const users = await Promise.all([...userIds].map((userId) => db.get('users', userId)));
  return Object.fromEntries(users.flatMap((user) => (user ? [[user.id, user.displayName]] : [])));
}

export const dayReport = procedure('dayReport', async ({ businessDay }, { db }) => {
  const [entries, placed] = await Promise.all([
    entriesBetween(db, businessDay, businessDay),
    db.list(ordersOfDay({ businessDay })),
  ]);
  const placedIds = new Set(placed.map(({ id }) => id));
  const carriedOver = entries.map(({ orderId }) => orderId).filter((orderId) => !placedIds.has(orderId));
  const orders = [...placed, ...(await readOrders(db, carriedOver))];
  const stamps = orders.flatMap(({ receipt, writeOff, refund }) => [receipt, writeOff, refund]);
  return {
    report: dayReportOf(businessDay, entries, placed),
    orders: orders.sort((a, b) => b.businessDay.localeCompare(a.businessDay) || b.number - a.number),
    staffNames: await namesOn(db, stamps),
  };
});

export const monthReport = procedure('monthReport', async ({ month, locale }, { db }) => {
  // Days compare as text, so the 31st bounds a shorter month too.
  const entries = await entriesBetween(db, `${month}-01`, `${month}-31`);
  entries.sort((a, b) => a.at - b.at || a.reference.localeCompare(b.reference));
  return csvFile(`mokkiri-sales-${month}.csv`, accountantRows(entries, await namesOn(db, entries), locale));
});
