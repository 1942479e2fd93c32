import {
  collection,
  doc,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type QueryConstraint,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { CHANGED_AT } from '../../domain/collections';
import { toStoredDocument, type StoredDocument } from '../../domain/documents';
import type { FeedSource } from '../../domain/feeds';
import { operatorFor, type Query } from '../../domain/query';
import type { Instant } from '../../domain/time';
import { client } from './client';

interface FeedObserver {
  onDocuments: (documents: StoredDocument[]) => void;
  /** The connection is down. The listener stays, and delivers again when it is back. */
  onDropped: () => void;
  /** The listener has ended for good. */
  onEnded: () => void;
}

function constraintsOf(source: Query, changedAfter: Instant | null): QueryConstraint[] {
  return [
    ...Object.entries(source.where).map(([field, value]) => where(field, operatorFor(value), value)),
    ...(changedAfter === null ? [] : [where(CHANGED_AT, '>', Timestamp.fromMillis(changedAfter))]),
    ...Object.entries(source.sort).map(([field, direction]) => orderBy(field, direction)),
    ...(source.after ? [startAfter(...source.after)] : []),
    ...(source.until ? [endAt(...source.until)] : []),
    ...(source.limit === undefined ? [] : [limit(source.limit)]),
  ];
}

export function listen(source: FeedSource, changedAfter: Instant | null, observer: FeedObserver): () => void {
  const { firestore } = client();
  // A lost connection is no error: it shows only as `fromCache`, perhaps on a snapshot that looks empty.
  const options = { includeMetadataChanges: true };
  const deliver = ({ fromCache }: SnapshotMetadata, snapshots: DocumentSnapshot[]) =>
    fromCache
      ? observer.onDropped()
      : observer.onDocuments(snapshots.filter((snapshot) => snapshot.exists()).map(toStoredDocument));

  if ('id' in source) {
    const reference = doc(firestore, source.collection, source.id);
    return onSnapshot(
      reference,
      options,
      (snapshot) => deliver(snapshot.metadata, [snapshot]),
      observer.onEnded,
    );
  }
  const matching = query(collection(firestore, source.collection), ...constraintsOf(source, changedAfter));
  return onSnapshot(matching, options, ({ metadata, docs }) => deliver(metadata, docs), observer.onEnded);
}
