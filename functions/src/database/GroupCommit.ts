import DataLoader from 'dataloader';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { freeze } from 'immer';
import { CHANGED_AT, type CollectionName, type RecordOf } from '../../../domain/collections';
import { toFields } from '../../../domain/documents';
import type { Head } from '../../../domain/format';
import type { Query } from '../../../domain/query';
import { recordIn, toFirestoreQuery } from './documents';
import type { Transaction, Work } from './types';
import { HEAD_PATH } from './Writer';

/** Undefined stands for no document. */
type Content = object | undefined;

/** By document path. */
type Writes = Map<string, Content>;

export interface Staged<Result> {
  result: Result;
  effects: (() => Promise<unknown>)[];
}

const LEGAL_ID = /^(?!__.*__$|\.\.?$)[^/\p{Surrogate}]{1,1500}$/u;

/** Firestore would fail the whole group's read over one illegal id, and its library would retry that for seconds. */
function pathOf(collection: CollectionName, id: string): string {
  if (!LEGAL_ID.test(id)) throw new Error(`An illegal id in ${collection}`);
  return `${collection}/${id}`;
}

/** Several actions that share their reads and are stored by one conditional write. */
export class GroupCommit {
  private readonly firestore: Firestore;
  private readonly fetched = new Map<string, Promise<Content>>();
  private readonly loader = new DataLoader((paths: readonly string[]) => this.fetch(paths), {
    cacheMap: this.fetched,
  });
  private readonly queried = new Map<string, Promise<string[]>>();
  /** Each document as it was first read. */
  private readonly snapshots = new Map<string, DocumentSnapshot>();
  private readonly writes: Writes = new Map();

  constructor(firestore: Firestore) {
    this.firestore = firestore;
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

  async readHead(): Promise<DocumentSnapshot> {
    await this.loader.load(HEAD_PATH);
    return this.snapshots.get(HEAD_PATH) as DocumentSnapshot;
  }

  /** Also rewrites the head on condition that nobody else has, which puts all commits in one order and ends any turn. */
  async commit(marks: string[]): Promise<void> {
    const { turn, ...head }: Head = (await this.read(HEAD_PATH)) ?? {};
    const batch = this.firestore.batch();
    for (const [path, record] of new Map(this.writes).set(HEAD_PATH, { ...head, marks })) {
      const reference = this.firestore.doc(path);
      const read = this.snapshots.get(path);
      const data = {
        ...toFields(reference.parent.id, record ?? {}),
        [CHANGED_AT]: FieldValue.serverTimestamp(),
      };
      // Owners write a few documents without passing the head, so each one read carries its own condition too.
      if (!record) batch.delete(reference);
      else if (!read) batch.set(reference, data);
      else if (!read.updateTime) batch.create(reference, data);
      else batch.update(reference, { ...deletionsOf(read), ...data }, { lastUpdateTime: read.updateTime });
    }
    await batch.commit();
  }

  private transaction(own: Writes, effects: Staged<unknown>['effects']): Transaction {
    const read = (path: string) => (own.has(path) ? Promise.resolve(own.get(path)) : this.read(path));
    return {
      get: <Name extends CollectionName>(collection: Name, id: string) =>
        read(pathOf(collection, id)) as Promise<RecordOf<Name> | undefined>,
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
    if (this.fetched.has(HEAD_PATH)) return this.fetched.get(path) ?? this.loader.load(path);
    return Promise.all([this.loader.load(HEAD_PATH), this.loader.load(path)]).then(([, record]) => record);
  }

  /** Nothing is read before the head, so a commit that the head allows saw no stale record. */
  private async fetch(paths: readonly string[]): Promise<Content[]> {
    if (!paths.includes(HEAD_PATH)) await this.loader.load(HEAD_PATH);
    const snapshots = await this.firestore.getAll(...paths.map((path) => this.firestore.doc(path)));
    return snapshots.map((snapshot) => this.remember(snapshot));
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
    const { docs } = await toFirestoreQuery(this.firestore, query).get();
    docs.forEach((snapshot) => this.loader.prime(snapshot.ref.path, this.remember(snapshot)));
    return docs.map((snapshot) => snapshot.ref.path);
  }

  private remember(snapshot: DocumentSnapshot): Content {
    if (!this.snapshots.has(snapshot.ref.path)) this.snapshots.set(snapshot.ref.path, snapshot);
    return freeze(recordIn(snapshot), true);
  }
}

/** Only an update can carry a condition, and by itself it would keep the fields that a record has lost. */
const deletionsOf = (snapshot: DocumentSnapshot) =>
  Object.fromEntries(Object.keys(snapshot.data() ?? {}).map((field) => [field, FieldValue.delete()]));

const matches = (record: object, query: Query): boolean =>
  Object.entries(query.where).every(([field, value]) => [value].flat().includes(Reflect.get(record, field)));
