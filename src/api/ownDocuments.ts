import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { CHANGED_AT, type CollectionName } from '../../domain/collections';
import type { Outcome } from '../../domain/operations';
import { client } from './client';
import { withDeadline } from './deadline';

// Firestore retries for as long as it takes, and rejects only what it will never accept.
const outcomeOf = (write: Promise<void>): Promise<Outcome<null>> =>
  write.then(
    () => ({ ok: true, result: null }),
    () => ({ ok: false, refusal: { code: 'forbidden' } }),
  );

/** Merges fields into one of the few documents that the rules let their owner write. */
export function writeOwnDocument(
  collection: CollectionName,
  id: string,
  fields: object,
): Promise<Outcome<null>> {
  const stamped = { ...fields, [CHANGED_AT]: serverTimestamp() };
  return withDeadline(outcomeOf(setDoc(doc(client().firestore, collection, id), stamped, { merge: true })));
}

export const deleteOwnDocument = (
  collection: CollectionName,
  id: string,
  deadlineMs: number,
): Promise<Outcome<null>> =>
  withDeadline(outcomeOf(deleteDoc(doc(client().firestore, collection, id))), deadlineMs);
