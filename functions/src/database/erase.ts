import type { CollectionName, RecordOf } from '../../../domain/collections';
import type { Query } from '../../../domain/query';
import type { Database, Transaction } from './types';

const RECORDS_PER_ROUND = 100;

/** Deletes all that a query finds. Each record goes in the same commit as its `undo`, so a rerun undoes nothing twice. */
export async function eraseAll<Name extends CollectionName>(
  db: Database,
  query: Query<Name>,
  undo?: (tx: Transaction, record: RecordOf<Name>) => Promise<void>,
): Promise<void> {
  const erase = (id: string) =>
    db.atomically(async (tx) => {
      const record = undo && (await tx.get(query.collection, id));
      if (record) await undo(tx, record);
      tx.delete(query.collection, id);
    });
  const round = await db.readFeed({ ...query, limit: RECORDS_PER_ROUND }, null);
  await Promise.all(round.map(({ id }) => erase(id)));
  if (round.length === RECORDS_PER_ROUND) await eraseAll(db, query, undo);
}
