import type { CollectionName } from '../../../domain/collections';
import type { MigrationStep } from '../database/migrate';

/** A transaction without today's types: a migration declares the shapes of its own time, which do not drift. */
export interface Records {
  get(collection: string, id: string): Promise<object | undefined>;
  list(query: { collection: string; where: object; sort: object }): Promise<object[]>;
  set(collection: string, id: string, record: object): void;
  delete(collection: string, id: string): void;
}

/** A step that replaces each record with what `change` returns, or leaves it if that is nothing. */
export const eachRecord = <Old>(
  collection: string,
  change: (old: Old, context: { id: string; tx: Records }) => Promise<object | void> | object | void,
): MigrationStep => ({
  collection: collection as CollectionName,
  recordsPerCommit: 100,
  async migrate(tx: Records, id, record) {
    const changed = await change(record as Old, { id, tx });
    if (changed) tx.set(collection, id, changed);
  },
});
