import type { CollectionName, RecordOf } from '../../../domain/collections';
import type { StoredDocument } from '../../../domain/documents';
import type { FeedSource } from '../../../domain/feeds';
import type { Query } from '../../../domain/query';
import type { Instant } from '../../../domain/time';
import type { Lenience } from './assurance';

export interface Reader {
  get<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name> | undefined>;
  list<Name extends CollectionName>(query: Query<Name>): Promise<RecordOf<Name>[]>;
}

export interface FeedsReader extends Reader {
  readFeed(source: FeedSource, changedAfter: Instant | null, afterId?: string): Promise<StoredDocument[]>;
}

/**
 * Reads see this transaction's own writes, and reads started together cost one round trip.
 * Records are frozen: write changed copies. Queries may only match, not sort or limit.
 */
export interface Transaction extends Reader {
  /** The same as `get`, for an id that is almost always new. If the record is then set, it costs no read. */
  getIfRepeated: Reader['get'];
  /** Replaces the whole record. */
  set<Name extends CollectionName>(collection: Name, id: string, record: RecordOf<Name>): void;
  delete(collection: CollectionName, id: string): void;
  /** Runs once the writes are stored. A failure is logged and never fails the action. */
  afterCommit(effect: () => Promise<unknown>): void;
}

/** May run more than once, so it must touch nothing outside its transaction. */
export type Work<Result> = (tx: Transaction) => Promise<Result> | Result;

/** Something made of reads that may be a little out of date. */
export interface Digest<Value> {
  lifetime: number;
  read: (db: Database) => Promise<Value>;
}

export interface Database extends FeedsReader {
  /**
   * Stores all of the work's writes or none, as though nothing else ran at the same time. Once `Date.now()` has passed
   * the deadline, it sends nothing more and refuses with `timeout`.
   */
  atomically<Result>(work: Work<Result>, deadline?: number): Promise<Result>;
  recall<Value>(digest: Digest<Value>, now: Instant): Promise<Value>;
  /**
   * Reads from this process's memory, once a read of the head has shown that it is true. With a `lenience`, an earlier
   * read may do.
   */
  remembered(lenience?: Lenience): Promise<FeedsReader>;
  /**
   * Brings the records to today's format, before which nothing else can be written. Out of patience, it refuses with
   * `upgrading`; whoever asks next carries on from there.
   */
  upgrade(patienceMs?: number): Promise<void>;
}
