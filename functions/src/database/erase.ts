import type { CollectionName, RecordOf } from '../../../domain/collections';
import type { Query } from '../../../domain/query';
import type { Database, Transaction } from './types';

const RECORDS_PER_ROUND = 100;

/** Does the work for each record that a query finds, until it finds none: the work must take the record out of it. */
export async function drain(
  db: Database,
  query: Query,
  work: (tx: Transaction, id: string) => Promise<void>,
): Promise<void> {
  const round = await db.readFeed({ ...query, limit: RECORDS_PER_ROUND }, null);
  await Promise.all(round.map(({ id }) => db.atomically((tx) => work(tx, id))));
  if (round.length === RECORDS_PER_ROUND) await drain(db, query, work);
}

/** Deletes all that a query finds. Each record goes in the same commit as its `undo`, so a rerun undoes nothing twice. */
export const eraseAll = <Name extends CollectionName>(
  db: Database,
  query: Query<Name>,
  undo?: (tx: Transaction, record: RecordOf<Name>) => Promise<void>,
): Promise<void> =>
  drain(db, query, async (tx, id) => {
    const record = undo && (await tx.get(query.collection, id));
    if (record) await undo(tx, record);
    tx.delete(query.collection, id);
  });
