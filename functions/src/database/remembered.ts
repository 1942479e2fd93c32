import DataLoader from 'dataloader';
import { CURRENT, type CollectionName, type RecordOf } from '../../../domain/collections';
import type { StoredDocument } from '../../../domain/documents';
import { byId } from '../../../domain/lists';
import type { Query } from '../../../domain/query';
import { compareText } from '../../../domain/text';
import type { Instant } from '../../../domain/time';
import { collectionOf, NEVER_KEPT, type Copy, type Memory } from './Memory';
import { insist } from './patience';
import type { FeedsReader } from './types';

interface Mirror {
  editionId: string | undefined;
  /** Oldest change first. */
  documents: StoredDocument[];
}

const MIRRORED_AT_ONCE = 20;

const inFeedOrder = (a: StoredDocument, b: StoredDocument): number =>
  a.changedAt - b.changedAt || compareText(a.id, b.id);

/**
 * Answers what it can from memory: single documents, the changes to a collection that everyone is sent, and a
 * guest's own changes while there is one at most. The rest goes to Firestore.
 */
export function rememberingReader(memory: Memory, firestore: FeedsReader): FeedsReader {
  const mirrors = new Map<string, Promise<Mirror>>();
  const upToDate = new Set<string>();
  /** By collection and owner: nothing of theirs was written after this, but for one document that we wrote. */
  const quiet = new Map<string, { since: Instant; butFor?: string }>();

  memory.on('written', (path, record) => {
    upToDate.delete(collectionOf(path));
    if (!record || !('userId' in record)) return;
    const key = `${collectionOf(path)}/${String(record.userId)}`;
    const known = quiet.get(key);
    if (known && (known.butFor ?? path) === path) known.butFor = path;
    else quiet.delete(key);
  });
  memory.on('forgotten', () => {
    upToDate.clear();
    quiet.clear();
  });

  // Once the memory is emptied, every phone asks for the same few documents at once.
  const loader: DataLoader<string, Copy> = new DataLoader((paths: readonly string[]) => {
    loader.clearAll();
    return insist(() => memory.fetch(paths));
  });
  const copyAt = async (path: string): Promise<Copy> => memory.held(path) ?? loader.load(path);

  const get = async <Name extends CollectionName>(collection: Name, id: string) =>
    (await copyAt(`${collection}/${id}`)).record as RecordOf<Name> | undefined;

  async function everyChange(query: Query, cursor: Instant, afterId?: string): Promise<StoredDocument[]> {
    const page = await firestore.readFeed({ ...query, limit: MIRRORED_AT_ONCE }, cursor, afterId);
    const last = page[MIRRORED_AT_ONCE - 1];
    return last ? [...page, ...(await everyChange(query, last.changedAt - 1, last.id))] : page;
  }

  async function catchUp(query: Query, earlier: Promise<Mirror> | undefined): Promise<Mirror> {
    const [mirror, edition] = await Promise.all([earlier?.catch(() => undefined), get('edition', CURRENT)]);
    const held = mirror && mirror.editionId === edition?.id ? mirror.documents : [];
    const changed = await everyChange(query, held.at(-1)?.changedAt ?? 0);
    return {
      editionId: edition?.id,
      documents: Object.values(byId([...held, ...changed])).sort(inFeedOrder),
    };
  }

  function mirrorOf(query: Query): Promise<Mirror> {
    const earlier = mirrors.get(query.collection);
    if (earlier && upToDate.has(query.collection)) return earlier;
    const mirror = catchUp(query, earlier);
    mirrors.set(query.collection, mirror);
    upToDate.add(query.collection);
    mirror.catch(() => upToDate.delete(query.collection));
    return mirror;
  }

  async function sharedChanges(query: Query, cursor: Instant, afterId = ''): Promise<StoredDocument[]> {
    const reached = { changedAt: cursor + 1, id: afterId, record: {} };
    const { documents } = await mirrorOf(query);
    return documents.filter((document) => inFeedOrder(document, reached) > 0).slice(0, query.limit);
  }

  async function documentAt(path: string): Promise<StoredDocument[]> {
    const { record, updateTime } = await copyAt(path);
    const id = path.slice(collectionOf(path).length + 1);
    return record && updateTime ? [{ id, changedAt: updateTime.toMillis(), record }] : [];
  }

  async function ownChanges(query: Query, cursor: Instant | null): Promise<StoredDocument[]> {
    const { userId } = query.where;
    const key = `${query.collection}/${String(userId)}`;
    const [known, after] = [quiet.get(key), cursor ?? 0];
    if (known && known.since <= after) {
      const written = known.butFor ? await documentAt(known.butFor) : [];
      return written.filter(
        ({ changedAt, record }) => changedAt > after && Reflect.get(record, 'userId') === userId,
      );
    }
    const { version } = memory;
    const changed = await firestore.readFeed(query, cursor);
    if (version === memory.version && changed.length !== query.limit)
      quiet.set(key, { since: Math.max(after, ...changed.map(({ changedAt }) => changedAt)) });
    return changed;
  }

  return {
    get,
    list: (query) => firestore.list(query),
    readFeed(source, cursor, afterId) {
      if (NEVER_KEPT.includes(source.collection)) return firestore.readFeed(source, cursor, afterId);
      if ('id' in source) return documentAt(`${source.collection}/${source.id}`);
      const matched = Object.keys(source.where).join();
      if (matched === '' && cursor !== null) return sharedChanges(source, cursor, afterId);
      if (matched === 'userId' && !afterId) return ownChanges(source, cursor);
      return firestore.readFeed(source, cursor, afterId);
    },
  };
}
