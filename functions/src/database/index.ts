import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { CHANGED_AT, type CollectionName, type RecordOf } from '../../../domain/collections';
import { toStoredDocument } from '../../../domain/documents';
import type { Query } from '../../../domain/query';
import { recordIn, toFirestoreQuery } from './documents';
import type { Database } from './types';
import { WriteQueue } from './WriteQueue';

export type { Database, Reader, Transaction } from './types';

export function openDatabase(firestore: Firestore): Database {
  const queue = new WriteQueue(firestore);
  return {
    atomically: (work) => queue.run(work),

    async get<Name extends CollectionName>(collection: Name, id: string) {
      return recordIn(await firestore.collection(collection).doc(id).get()) as RecordOf<Name> | undefined;
    },

    async list<Name extends CollectionName>(query: Query<Name>) {
      const { docs } = await toFirestoreQuery(firestore, query).get();
      return docs.map(recordIn) as RecordOf<Name>[];
    },

    async readFeed(source, changedAfter) {
      if ('id' in source) {
        const snapshot = await firestore.collection(source.collection).doc(source.id).get();
        return snapshot.exists ? [toStoredDocument(snapshot)] : [];
      }
      const all = toFirestoreQuery(firestore, source);
      const query =
        changedAfter === null ? all : all.where(CHANGED_AT, '>', Timestamp.fromMillis(changedAfter));
      return (await query.get()).docs.map(toStoredDocument);
    },
  };
}
