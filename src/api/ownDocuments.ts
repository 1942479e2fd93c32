import { arrayRemove, arrayUnion, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { CHANGED_AT, type CollectionName } from '../../domain/collections';
import type { Listing } from '../../domain/journal/records';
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

/** The fields that make a listing. They leave the rest of the list as the guest's other phones have made it. */
export const fieldsOfListing = ({ list, itemId, listed }: Listing): object => ({
  [list]: listed ? arrayUnion(itemId) : arrayRemove(itemId),
});
