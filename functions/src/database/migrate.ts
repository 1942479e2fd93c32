import { CURRENT, HEAD, type CollectionName } from '../../../domain/collections';
import { FORMAT } from '../../../domain/format';
import { formatOf, stampFormat, startEdition } from './format';
import type { Database, Transaction } from './types';

/** One pass over a collection, in the order of its ids. */
export interface MigrationStep {
  collection: CollectionName;
  recordsPerCommit: number;
  migrate: (tx: Transaction, id: string, record: object) => Promise<void> | void;
}

/** The steps that lead to a format from the one before it. */
export type StepsTo = (format: number) => MigrationStep[];

type PageReader = Pick<Database, 'readFeed'>;

/** Resolves to the last id done, or to null at the collection's end. */
async function migratePage(
  tx: Transaction,
  db: PageReader,
  { collection, recordsPerCommit: limit, migrate }: MigrationStep,
  lastId: string | null,
): Promise<string | null> {
  const after = lastId === null ? undefined : [lastId];
  const page = await db.readFeed({ collection, where: {}, sort: { __name__: 'asc' }, after, limit }, null);
  // Read again through the transaction, which notices an owner's write, and all at once, to spare round trips.
  await Promise.all(page.map(({ id }) => tx.get(collection, id)));
  for (const { id } of page) {
    const record = await tx.get(collection, id);
    if (record) await migrate(tx, id, record);
  }
  return page[limit - 1]?.id ?? null;
}

/**
 * Does one commit's worth of an upgrade, and resolves to true when none is left. The place reached is stored with the
 * records changed, so each is migrated once, however often this is interrupted and however many processes take part.
 */
export async function migrateFurther(tx: Transaction, db: PageReader, stepsTo: StepsTo): Promise<boolean> {
  const head = await tx.get(HEAD, CURRENT);
  const format = formatOf(head);
  if (format === FORMAT) return true;

  const reach = (step: number, lastId: string | null) =>
    tx.set(HEAD, CURRENT, { format, migrated: { step, lastId } });
  if (!head?.migrated) {
    // Phones are told first, in a commit of its own, and stop reading.
    startEdition(tx, { upgrading: true });
    reach(0, null);
    return false;
  }

  const { step, lastId } = head.migrated;
  const next = stepsTo(format + 1)[step];
  if (next) {
    const reached = await migratePage(tx, db, next, lastId);
    reach(reached === null ? step + 1 : step, reached);
  } else if (format + 1 < FORMAT) {
    tx.set(HEAD, CURRENT, { format: format + 1 });
  } else {
    stampFormat(tx);
  }
  return false;
}
