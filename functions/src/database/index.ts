import type { Firestore } from 'firebase-admin/firestore';
import { CURRENT, HEAD, type CollectionName, type RecordOf } from '../../../domain/collections';
import { toStoredDocument } from '../../../domain/documents';
import { FORMAT } from '../../../domain/format';
import type { Query } from '../../../domain/query';
import { refuse } from '../../../domain/refusal';
import { migrationTo } from '../migrations';
import { rememberDigests } from './digests';
import { onlyChanges, recordIn, toFirestoreQuery } from './documents';
import { formatOf, stampFormat } from './format';
import { guardedBy } from './guard';
import { migrateFurther, type StepsTo } from './migrate';
import { insist } from './patience';
import type { Database, Transaction } from './types';
import { WriteQueue } from './WriteQueue';

export type { Database, Digest, Reader, Transaction } from './types';

export function openDatabase(firestore: Firestore, stepsTo: StepsTo = migrationTo): Database {
  const queue = new WriteQueue(firestore);
  let upgraded = false;
  let migrating: Promise<boolean> | undefined;

  /** Asked at every write, since an old backup can be restored beneath a running server. */
  async function checkFormat(tx: Transaction): Promise<void> {
    const head = await tx.get(HEAD, CURRENT);
    if (!head) stampFormat(tx);
    upgraded = formatOf(head) === FORMAT;
    if (!upgraded) refuse('upgrading');
  }

  const fetchOne = (collection: CollectionName, id: string) =>
    insist(() => firestore.collection(collection).doc(id).get());

  const db: Database = {
    atomically: (work, deadline) => queue.run((tx) => guardedBy(checkFormat(tx), () => work(tx)), deadline),

    recall: rememberDigests(() => db),

    async upgrade(patienceMs = Infinity) {
      const deadline = Date.now() + patienceMs;
      while (!upgraded) {
        if (Date.now() > deadline) refuse('upgrading');
        migrating ??= queue
          .run((tx) => migrateFurther(tx, db, stepsTo))
          .finally(() => (migrating = undefined));
        upgraded = await migrating;
      }
    },

    async get<Name extends CollectionName>(collection: Name, id: string) {
      return recordIn(await fetchOne(collection, id)) as RecordOf<Name> | undefined;
    },

    async list<Name extends CollectionName>(query: Query<Name>) {
      const { docs } = await toFirestoreQuery(firestore, query).get();
      return docs.map(recordIn) as RecordOf<Name>[];
    },

    async readFeed(source, changedAfter, afterId) {
      if ('id' in source) {
        const snapshot = await fetchOne(source.collection, source.id);
        return snapshot.exists ? [toStoredDocument(snapshot)] : [];
      }
      const all = toFirestoreQuery(firestore, source);
      const query = changedAfter === null ? all : onlyChanges(all, changedAfter, afterId);
      return (await insist(() => query.get())).docs.map(toStoredDocument);
    },
  };
  return db;
}
