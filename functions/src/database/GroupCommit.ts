import DataLoader from 'dataloader';
import { FieldValue, Timestamp, type Firestore, type WriteResult } from 'firebase-admin/firestore';
import { freeze } from 'immer';
import { isBulletin } from '../../../domain/bulletins';
import { CHANGED_AT, CURRENT, type CollectionName, type RecordOf } from '../../../domain/collections';
import { toFields } from '../../../domain/documents';
import type { Head } from '../../../domain/format';
import type { Query } from '../../../domain/query';
import { toFirestoreQuery } from './documents';
import { collectionOf, copyOf, HEAD_PATH, isSameVersion, shapeOf, type Copy, type Memory } from './Memory';
import type { Transaction, Work } from './types';

/** Undefined stands for no document. */
type Content = object | undefined;

/** By document path. */
type Writes = Map<string, Content>;

export interface Staged<Result> {
  result: Result;
  effects: (() => Promise<unknown>)[];
}

const EDITION_PATH = `edition/${CURRENT}`;

const LEGAL_ID = /^(?!__.*__$|\.\.?$)[^/\p{Surrogate}]{1,1500}$/u;

/** Firestore would fail the whole group's read over one illegal id, and its library would retry that for seconds. */
function pathOf(collection: CollectionName, id: string): string {
  if (!LEGAL_ID.test(id)) throw new Error(`An illegal id in ${collection}`);
  return `${collection}/${id}`;
}

/** Several actions that share their reads and are stored by one conditional write. */
export class GroupCommit {
  /** It began from the remembered head, which another process may have replaced. */
  readonly presumes: boolean;
  /** Called when a read has to go to Firestore, in time for others to join it. */
  onMiss?: () => void;
  private readonly firestore: Firestore;
  private readonly memory: Memory;
  private readonly fetched = new Map<string, Promise<Content>>();
  private readonly loader = new DataLoader((paths: readonly string[]) => this.fetch(paths), {
    cacheMap: this.fetched,
  });
  private readonly queried = new Map<string, Promise<string[]>>();
  /** Each document as it was first read. */
  private readonly copies = new Map<string, Copy>();
  /** Taken to be absent, unread. Creating one fails if it is not. */
  private readonly guessed: string[] = [];
  private readonly writes: Writes = new Map();

  constructor(firestore: Firestore, memory: Memory) {
    this.firestore = firestore;
    this.memory = memory;
    const head = memory.held(HEAD_PATH);
    this.presumes = head !== undefined;
    if (head) this.take(HEAD_PATH, head);
  }

  /** Runs the work and drops its writes, only to have its reads fetched alongside the others'. */
  async rehearse(work: Work<unknown>): Promise<void> {
    await work(this.transaction(new Map(), []));
  }

  /** Runs the work on top of what is staged so far. If it throws, it stages nothing. */
  async stage<Result>(work: Work<Result>): Promise<Staged<Result>> {
    const own: Writes = new Map();
    const effects: Staged<Result>['effects'] = [];
    const result = await work(this.transaction(own, effects));
    own.forEach((record, path) => this.writes.set(path, record));
    return { result, effects };
  }

  get hasWrites(): boolean {
    return this.writes.size > 0;
  }

  /** Rewrites the edition if what is staged is news for every phone. */
  async stageBulletin(): Promise<void> {
    const isNews = [...this.writes].some(([path, record]) =>
      isBulletin(collectionOf(path), this.copies.get(path)?.record, record),
    );
    const edition = isNews && (await this.read(EDITION_PATH));
    if (edition) this.writes.set(EDITION_PATH, edition);
  }

  async readHead(): Promise<Copy> {
    await this.loader.load(HEAD_PATH);
    return this.copies.get(HEAD_PATH) as Copy;
  }

  /** Reads whatever was taken to be absent and is not about to be created. */
  async guessedRight(): Promise<boolean> {
    const unproven = this.guessed.filter((path) => !this.writes.get(path));
    return unproven.length === 0 || (await this.memory.fetch(unproven)).every(({ record }) => !record);
  }

  /** Whether what was remembered is still true, for a group that has no commit to show it. */
  async readTruly(): Promise<boolean> {
    if (!this.presumes) return true;
    const [head] = await this.memory.fetch([HEAD_PATH]);
    return isSameVersion(head as Copy, await this.readHead());
  }

  /** Also rewrites the head on condition that nobody else has, which puts all commits in one order and ends any turn. */
  async commit(marks: string[]): Promise<void> {
    const { turn, ...head }: Head = (await this.read(HEAD_PATH)) ?? {};
    const batch = this.firestore.batch();
    const sent = [...new Map(this.writes).set(HEAD_PATH, { ...head, marks })].map(([path, record]) => {
      const reference = this.firestore.doc(path);
      const read = this.copies.get(path);
      const data = {
        ...toFields(collectionOf(path), record ?? {}),
        [CHANGED_AT]: FieldValue.serverTimestamp(),
      };
      // Owners write a few documents without passing the head, so each one read carries its own condition too.
      if (!record) batch.delete(reference);
      else if (!read) batch.set(reference, data);
      else if (!read.updateTime) batch.create(reference, data);
      else batch.update(reference, { ...deletionsOf(read), ...data }, { lastUpdateTime: read.updateTime });
      return { path, record, data };
    });
    const results = await batch.commit();
    const written = sent.map(({ path, record, data }, index): [string, Copy] => {
      const { writeTime } = results[index] as WriteResult;
      return [path, { record, updateTime: record && writeTime, readTime: writeTime, ...shapeOf(data) }];
    });
    this.memory.learn(new Map(written), await this.readHead());
  }

  private transaction(own: Writes, effects: Staged<unknown>['effects']): Transaction {
    const read = (path: string) => (own.has(path) ? Promise.resolve(own.get(path)) : this.read(path));
    const get = <Name extends CollectionName>(collection: Name, id: string) =>
      read(pathOf(collection, id)) as Promise<RecordOf<Name> | undefined>;
    return {
      get,
      getIfRepeated: (collection, id) => {
        this.guessAbsent(pathOf(collection, id));
        return get(collection, id);
      },
      list: async <Name extends CollectionName>(query: Query<Name>) => {
        const stored = await this.pathsMatching(query);
        const written = [...this.writes.keys(), ...own.keys()].filter((path) =>
          path.startsWith(`${query.collection}/`),
        );
        const records = await Promise.all([...new Set([...stored, ...written])].map(read));
        return records.filter((record) => record && matches(record, query)) as RecordOf<Name>[];
      },
      set: (collection, id, record) => own.set(pathOf(collection, id), freeze(record, true)),
      delete: (collection, id) => own.set(pathOf(collection, id), undefined),
      afterCommit: (effect) => effects.push(effect),
    };
  }

  /** Hands out the promise that it already has: the Functions runtime tracks each new one, and a rush reads thousands. */
  private read(path: string): Promise<Content> {
    if (this.writes.has(path)) return Promise.resolve(this.writes.get(path));
    const held = this.presumes && !this.fetched.has(path) && this.memory.held(path);
    if (held) this.take(path, held);
    else if (!this.fetched.has(path)) this.onMiss?.();
    if (this.fetched.has(HEAD_PATH)) return this.fetched.get(path) ?? this.loader.load(path);
    return Promise.all([this.loader.load(HEAD_PATH), this.loader.load(path)]).then(([, record]) => record);
  }

  /** A second try has no memory to presume on, so it never guesses. */
  private guessAbsent(path: string): void {
    if (!this.presumes || this.fetched.has(path) || this.memory.held(path)) return;
    this.guessed.push(path);
    this.take(path, { readTime: Timestamp.now(), ...shapeOf() });
  }

  /** Nothing is read before the head, so a commit that the head allows saw no stale record. */
  private async fetch(paths: readonly string[]): Promise<Content[]> {
    if (!paths.includes(HEAD_PATH)) await this.loader.load(HEAD_PATH);
    const copies = await this.memory.fetch(paths);
    return paths.map((path, index) => this.take(path, copies[index] as Copy));
  }

  private async pathsMatching(query: Query): Promise<string[]> {
    if (Object.keys(query.sort).length > 0 || query.limit !== undefined) {
      throw new Error(`A transaction cannot sort or limit ${query.collection}`);
    }
    await this.loader.load(HEAD_PATH);
    const key = JSON.stringify(query);
    const paths = this.queried.get(key) ?? this.runQuery(query);
    this.queried.set(key, paths);
    return paths;
  }

  private async runQuery(query: Query): Promise<string[]> {
    this.onMiss?.();
    const { docs } = await toFirestoreQuery(this.firestore, query).get();
    docs.forEach((snapshot) => this.take(snapshot.ref.path, copyOf(snapshot)));
    return docs.map((snapshot) => snapshot.ref.path);
  }

  private take(path: string, copy: Copy): Content {
    if (!this.copies.has(path)) this.copies.set(path, copy);
    this.loader.prime(path, copy.record);
    return copy.record;
  }
}

/** Only an update can carry a condition, and by itself it would keep the fields that a record has lost. */
const deletionsOf = ({ fieldNames }: Copy) =>
  Object.fromEntries(fieldNames.map((field) => [field, FieldValue.delete()]));

const matches = (record: object, query: Query): boolean =>
  Object.entries(query.where).every(([field, value]) => [value].flat().includes(Reflect.get(record, field)));
