import type { CollectionName, RecordOf } from './collections';

export type Scalar = string | number | boolean | null;

type FieldOf<Name extends CollectionName> = keyof RecordOf<Name> & string;

/** A field may be matched against a list of values, of which Firestore takes this many. */
export const MAX_ALTERNATIVES = 30;

type Matching<Fields> = { [Field in keyof Fields]: Fields[Field] | Fields[Field][] };

export interface QueryRange {
  /** Start after these values of the sort fields. */
  after?: readonly Scalar[];
  /** End at these values of the sort fields, inclusive. */
  until?: readonly Scalar[];
  /** Only records whose list of this name holds this value. Not for feeds or transactions. */
  holding?: [field: string, value: Scalar];
  limit?: number;
}

export interface Query<Name extends CollectionName = CollectionName> extends QueryRange {
  collection: Name;
  where: Readonly<Record<string, unknown>>;
  sort: Readonly<Record<string, 'asc' | 'desc' | undefined>>;
}

export const operatorFor = (value: unknown) => (Array.isArray(value) ? 'in' : '==');

/**
 * Queries are declared as data in each area's `queries.ts`. The phone and the server run the same declaration,
 * and a test checks every one against `firestore.indexes.json`, which the emulator does not enforce.
 */
export function defineQuery<Name extends CollectionName, Match extends FieldOf<Name> = never>(
  collection: Name,
  { match = [], sort = {} }: { match?: Match[]; sort?: Partial<Record<FieldOf<Name>, 'asc' | 'desc'>> },
) {
  const withValues = (where: Matching<Pick<RecordOf<Name>, Match>>, range?: QueryRange): Query<Name> => ({
    collection,
    where,
    sort,
    ...range,
  });
  return Object.assign(withValues, { shape: { collection, match, sort } });
}
