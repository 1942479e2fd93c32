import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
} from 'firebase-admin/firestore';
import { CHANGED_AT } from '../../../domain/collections';
import { toStoredDocument } from '../../../domain/documents';
import { operatorFor, type Query } from '../../../domain/query';
import type { Instant } from '../../../domain/time';

export function toFirestoreQuery(firestore: Firestore, query: Query): FirestoreQuery {
  let built: FirestoreQuery = firestore.collection(query.collection);
  for (const [field, value] of Object.entries(query.where))
    built = built.where(field, operatorFor(value), value);
  for (const [field, direction] of Object.entries(query.sort)) built = built.orderBy(field, direction);
  if (query.holding) built = built.where(query.holding[0], 'array-contains', query.holding[1]);
  if (query.after) built = built.startAfter(...query.after);
  if (query.until) built = built.endAt(...query.until);
  return query.limit === undefined ? built : built.limit(query.limit);
}

/** What follows a feed's position, oldest first. */
export function onlyChanges(all: FirestoreQuery, cursor: Instant, afterId?: string): FirestoreQuery {
  const inOrder = all.orderBy(CHANGED_AT).orderBy('__name__');
  return afterId
    ? inOrder.startAfter(Timestamp.fromMillis(cursor + 1), afterId)
    : inOrder.startAfter(Timestamp.fromMillis(cursor));
}

export const recordIn = (snapshot: DocumentSnapshot): object | undefined =>
  snapshot.exists ? toStoredDocument(snapshot).record : undefined;
