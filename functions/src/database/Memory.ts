import { EventEmitter } from 'node:events';
import type { DocumentSnapshot, Firestore, Timestamp } from 'firebase-admin/firestore';
import { freeze } from 'immer';
import { CURRENT, HEAD, type CollectionName } from '../../../domain/collections';
import { recordIn } from './documents';

export const HEAD_PATH = `${HEAD}/${CURRENT}`;

/** A document as it was read or written. One that does not exist has no record and no `updateTime`. */
export interface Copy {
  record?: object;
  updateTime?: Timestamp;
  readTime: Timestamp;
  fieldNames: string[];
  size: number;
}

/** In characters of JSON: about twice what a busy night reads. Past it, the memory starts afresh. */
const MAX_SIZE = 16_000_000;

/** Their owners write these without passing the head. */
export const NEVER_KEPT: readonly string[] = ['lists', 'notebooks'] satisfies CollectionName[];

export const collectionOf = (path: string): string => path.slice(0, path.indexOf('/'));

export const shapeOf = (fields: object = {}): Pick<Copy, 'fieldNames' | 'size'> => ({
  fieldNames: Object.keys(fields),
  size: ('json' in fields ? String(fields.json) : JSON.stringify(fields)).length,
});

export const copyOf = (snapshot: DocumentSnapshot): Copy => ({
  record: freeze(recordIn(snapshot), true),
  updateTime: snapshot.updateTime,
  readTime: snapshot.readTime,
  ...shapeOf(snapshot.data()),
});

export const isSameVersion = (copy: Copy, other: Copy): boolean =>
  copy.updateTime?.valueOf() === other.updateTime?.valueOf();

/**
 * The documents that this process has read and written. All are true for as long as the head is the one held here,
 * which the next commit, or one read, shows. Only a user's language and switches can change behind its back.
 */
export class Memory extends EventEmitter<{ written: [path: string, record?: object]; forgotten: [] }> {
  /** Moves with every commit and every forgetting. A read that spans either is not kept. */
  version = 0;
  private readonly firestore: Firestore;
  private readonly copies = new Map<string, Copy>();
  private size = 0;

  constructor(firestore: Firestore) {
    super();
    this.firestore = firestore;
  }

  held(path: string): Copy | undefined {
    return this.copies.get(path);
  }

  /** Asks Firestore, whatever is held. */
  async fetch(paths: readonly string[]): Promise<Copy[]> {
    const { version } = this;
    const copies = (await this.firestore.getAll(...paths.map((path) => this.firestore.doc(path)))).map(
      copyOf,
    );
    if (version !== this.version) return copies;
    const [head, heldHead] = [copies[paths.indexOf(HEAD_PATH)], this.held(HEAD_PATH)];
    if (this.size > MAX_SIZE || (head && !(heldHead && isSameVersion(head, heldHead)))) this.forget();
    paths.forEach((path, index) => this.keep(path, copies[index] as Copy));
    return copies;
  }

  /** Takes in a commit that was stored on top of this head. */
  learn(written: Map<string, Copy>, head: Copy): void {
    const heldHead = this.held(HEAD_PATH);
    if (this.size > MAX_SIZE || !heldHead || !isSameVersion(head, heldHead)) return this.forget();
    this.version++;
    for (const [path, copy] of written) {
      this.keep(path, copy);
      this.emit('written', path, copy.record);
    }
  }

  forget(): void {
    this.version++;
    this.copies.clear();
    this.size = 0;
    this.emit('forgotten');
  }

  private keep(path: string, copy: Copy): void {
    if (NEVER_KEPT.includes(collectionOf(path))) return;
    const earlier = this.held(path);
    this.size += earlier ? copy.size - earlier.size : copy.size + path.length;
    this.copies.set(path, copy);
  }
}
