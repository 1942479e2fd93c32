import { arrayRemove, arrayUnion, doc, serverTimestamp, setDoc, type SetOptions } from 'firebase/firestore';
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
  paths?: string[],
): Promise<Outcome<null>> {
  const write = (options: SetOptions) =>
    setDoc(doc(client().firestore, collection, id), { ...fields, [CHANGED_AT]: serverTimestamp() }, options);
  const whole = () => write({ merge: true });
  // The rules take no part of something that another phone has deleted, so the edit brings it back whole.
  return withDeadline(
    outcomeOf(paths ? write({ mergeFields: [...paths, CHANGED_AT] }).catch(whole) : whole()),
  );
}

/** The fields that make a listing. They leave the rest of the list as the guest's other phones have made it. */
export const fieldsOfListing = ({ list, itemId, listed }: Listing): object => ({
  [list]: listed ? arrayUnion(itemId) : arrayRemove(itemId),
});
