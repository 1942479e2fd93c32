import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { CHANGED_AT, type CollectionName } from '../../domain/collections';
import type { Outcome } from '../../domain/operations';
import { client } from './client';
import { withDeadline } from './deadline';

/** Merges fields into one of the few documents that the rules let their owner write. */
export function writeOwnDocument(
  collection: CollectionName,
  id: string,
  fields: object,
): Promise<Outcome<null>> {
  const stamped = { ...fields, [CHANGED_AT]: serverTimestamp() };
  // Firestore retries for as long as it takes, and rejects only what it will never accept.
  const written = setDoc(doc(client().firestore, collection, id), stamped, { merge: true }).then(
    (): Outcome<null> => ({ ok: true, result: null }),
    (): Outcome<null> => ({ ok: false, refusal: { code: 'forbidden' } }),
  );
  return withDeadline(written);
}
