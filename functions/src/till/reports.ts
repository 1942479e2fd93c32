import { CURRENT, HEAD, type CollectionName, type RecordOf } from '../../../domain/collections';
import { ordersOfDay } from '../../../domain/orders/queries';
import type { Query } from '../../../domain/query';
import { inBookedOrder } from '../../../domain/till/entries';
import { allOrders, allTillEntries, tillEntriesByDay, tillEntriesOfDay } from '../../../domain/till/queries';
import type { DaySummary } from '../../../domain/till/records';
import type { SalesDay } from '../../../domain/till/sales';
import { addDays, HOUR, type Instant, type PlainDate } from '../../../domain/time';
import { procedure } from '../core/handler';
import { csvFile } from '../csv';
import type { Database } from '../database';
import { readOrders } from '../orders/store';
import { accountantRows } from './accountantRows';
import { freezeDay, readReport, readTill, unsignedStamp } from './books';

/** Further back, what has changed since could be more than the day itself. */
const OLDEST_CURSOR_MS = 12 * HOUR;

const summaryOf = async (db: Database, businessDay: PlainDate, now: Instant): Promise<DaySummary> =>
  (await db.get('daySummaries', businessDay)) ?? db.atomically((tx) => freezeDay(tx, businessDay, now));

async function wholeDay(db: Database, businessDay: PlainDate) {
  const [entries, placed] = await Promise.all([
    db.list(tillEntriesOfDay({ businessDay })),
    db.list(ordersOfDay({ businessDay })),
  ]);
  const placedIds = new Set(placed.map(({ id }) => id));
  const carriedOver = entries.map(({ orderId }) => orderId).filter((orderId) => !placedIds.has(orderId));
  return { entries, orders: [...placed, ...(await readOrders(db, carriedOver))] };
}

async function changesToDay(db: Database, businessDay: PlainDate, cursor: Instant) {
  const changed = async <Name extends CollectionName>(query: Query<Name>) =>
    (await db.readFeed(query, cursor)).map(({ record }) => record as RecordOf<Name>);
  const [entries, orders] = await Promise.all([changed(allTillEntries({})), changed(allOrders({}))]);
  return {
    entries: entries.filter((entry) => entry.businessDay === businessDay),
    orders: orders.filter((order) => order.businessDay <= businessDay),
  };
}

export const dayBooks = procedure('dayBooks', async ({ businessDay, cursor }, { db, now }) => {
  // The head is read first, so whatever is committed during the queries comes again next time.
  const [[head], today] = await Promise.all([
    db.readFeed({ collection: HEAD, id: CURRENT }, null),
    unsignedStamp(db, now),
  ]);
  const latest = head?.changedAt ?? 0;
  const follows = cursor !== null && latest - cursor < OLDEST_CURSOR_MS;
  const [records, summary] = await Promise.all([
    follows ? changesToDay(db, businessDay, cursor) : wholeDay(db, businessDay),
    businessDay < today.businessDay ? summaryOf(db, businessDay, now) : null,
  ]);
  return { businessDay, cursor: latest, ...records, summary };
});

export const salesReport = procedure('salesReport', async ({ days }, { db, now }) => {
  const today = await unsignedStamp(db, now);
  const dates = Array.from({ length: days }, (_, index) => addDays(today.businessDay, index - days));
  const stored = await Promise.all(dates.map((date) => db.get('daySummaries', date)));
  const sales: SalesDay[] = [];
  // Days that are not yet final are frozen one at a time, so that tonight's orders get their turn in between.
  for (const [index, date] of dates.entries()) {
    const known = stored[index];
    const summary =
      known?.lastNumber === null ? known : await db.atomically((tx) => freezeDay(tx, date, now));
    const { businessDay, net, byHour, sellers, poured } = await readReport(db, summary);
    sales.push({ businessDay, net, byHour, sellers, poured });
  }
  return sales;
});

export const monthReport = procedure('monthReport', async ({ month, locale }, { db }) => {
  // Days compare as text, so the 31st bounds a shorter month too.
  const [entries, till] = await Promise.all([
    db.list(tillEntriesByDay({}, { after: [`${month}-00`], until: [`${month}-31`] })),
    readTill(db),
  ]);
  return csvFile(`mokkiri-sales-${month}.csv`, accountantRows(inBookedOrder(entries), till, locale));
});
