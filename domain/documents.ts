import { CHANGED_AT, type CollectionName } from './collections';
import type { Instant } from './time';

// How a record lies in a Firestore document, for the phone's library and the server's alike.

/**
 * These large records are queried by their owner at most, so each is kept as one JSON text. As nested fields they
 * would be several times the size on the wire, and slow for every order and every phone to decode.
 */
const STORED_AS_JSON: readonly string[] = [
  'menu',
  'catalogue',
  'readings',
  'scores',
  'journals',
  'reviewPacks',
  'communityPack',
  'reviewers',
] satisfies CollectionName[];

export interface StoredDocument {
  id: string;
  changedAt: Instant;
  record: object;
}

interface Snapshot {
  id: string;
  /** The stamp is null while an owner's own write is still on its way. */
  data(): { [CHANGED_AT]?: { toMillis(): number } | null; json?: string } | undefined;
}

export function toFields(collection: string, record: object): object {
  if (!STORED_AS_JSON.includes(collection)) return record;
  return { json: JSON.stringify(record), ...('userId' in record && { userId: record.userId }) };
}

export function toStoredDocument(snapshot: Snapshot): StoredDocument {
  const { [CHANGED_AT]: stamp, json, ...fields } = snapshot.data() ?? {};
  const record = json === undefined ? fields : (JSON.parse(json) as object);
  return { id: snapshot.id, changedAt: Math.floor(stamp?.toMillis() ?? 0), record };
}
