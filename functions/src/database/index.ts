import type { Firestore } from 'firebase-admin/firestore';
import { CURRENT, HEAD, type CollectionName, type RecordOf } from '../../../domain/collections';
import { toStoredDocument } from '../../../domain/documents';
import { FORMAT } from '../../../domain/format';
import type { Query } from '../../../domain/query';
import { refuse } from '../../../domain/refusal';
import { migrationTo } from '../migrations';
import { assuranceOf } from './assurance';
import { rememberDigests } from './digests';
import { onlyChanges, recordIn, toFirestoreQuery } from './documents';
import { formatOf, stampFormat } from './format';
import { guardedBy } from './guard';
import { Memory } from './Memory';
import { migrateFurther, type StepsTo } from './migrate';
import { insist } from './patience';
import { rememberingReader } from './remembered';
import type { Database, FeedsReader, Transaction } from './types';
import { WriteQueue } from './WriteQueue';

export type { Database, Digest, FeedsReader, Reader, Transaction } from './types';

function firestoreReader(firestore: Firestore): FeedsReader {
  const fetchOne = (collection: CollectionName, id: string) =>
    insist(() => firestore.collection(collection).doc(id).get());

  return {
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
}

export function openDatabase(firestore: Firestore, stepsTo: StepsTo = migrationTo): Database {
  const memory = new Memory(firestore);
  const queue = new WriteQueue(firestore, memory);
  let upgraded = false;
  let migrating: Promise<boolean> | undefined;

  /** Asked at every write, since an old backup can be restored beneath a running server. */
  async function checkFormat(tx: Transaction): Promise<void> {
    const head = await tx.get(HEAD, CURRENT);
    if (!head) stampFormat(tx);
    upgraded = formatOf(head) === FORMAT;
    if (!upgraded) refuse('upgrading');
  }

  const fromFirestore = firestoreReader(firestore);
  const fromMemory = rememberingReader(memory, fromFirestore);
  // Through the queue, where it cannot cross one of our own commits, and costs nothing if it can share one.
  const assure = assuranceOf(memory, () => queue.run((tx) => tx.get(HEAD, CURRENT)));

  const db: Database = {
    ...fromFirestore,

    atomically: (work, deadline) => queue.run((tx) => guardedBy(checkFormat(tx), () => work(tx)), deadline),

    recall: rememberDigests(() => db),

    async remembered(lenience) {
      await assure(lenience);
      return fromMemory;
    },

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
  };
  return db;
}
