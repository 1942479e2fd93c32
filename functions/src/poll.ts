import {
  FEEDS,
  feedsFor,
  toDelivery,
  type Feed,
  type FeedDelivery,
  type FeedPosition,
  type FeedReader,
} from '../../domain/feeds';
import { confirmedRole } from './core/access';
import { procedure } from './core/handler';
import type { Database } from './database';

/** A page arrives well within a phone's patience on a poor connection. It ends with the document that fills it. */
export const PAGE = { packs: 4, documents: 200, bytes: 400_000 };

async function readPage(db: Database, reader: FeedReader, position: FeedPosition): Promise<FeedDelivery> {
  const { feed, cursor, afterId } = position;
  const { source, fetch, packed, beginning }: Feed = FEEDS[feed];
  if (fetch === 'whole') return toDelivery(position, await db.readFeed(source(reader), null));
  if (beginning && cursor === 0) {
    const queries = beginning(reader);
    // The cursor is the first query's, so that whatever changes between the two comes again.
    const latest = toDelivery(position, await db.readFeed(queries.latest, null));
    const { records } = toDelivery(
      position,
      latest.cursor > 0 ? await db.readFeed(queries.unfinished, null) : [],
    );
    return { ...latest, records: { ...latest.records, ...records } };
  }

  const limit = packed ? PAGE.packs : PAGE.documents;
  const found = await db.readFeed({ ...source(reader), limit }, cursor, afterId);
  let bytes = 0;
  const end = found.findIndex(
    ({ record }, index) =>
      (bytes += Buffer.byteLength(JSON.stringify(record))) >= PAGE.bytes || index === limit - 1,
  );
  const last = found[end];
  return last
    ? { ...toDelivery(position, found.slice(0, end + 1)), cursor: last.changedAt - 1, afterId: last.id }
    : toDelivery({ feed, cursor: afterId ? cursor + 1 : cursor }, found);
}

/** What the listeners would have delivered, for a phone that cannot reach Firestore: each feed once, a page at most. */
export const poll = procedure('poll', async ({ positions }, { db, caller, now }) => {
  const allowed = feedsFor(caller.role === 'guest' ? 'guest' : await confirmedRole(db, caller));
  const asked = allowed.flatMap((name) => positions.find(({ feed }) => feed === name) ?? []);
  return Promise.all(asked.map((position) => readPage(db, { userId: caller.userId, now }, position)));
});

export const ping = procedure('ping', () => Promise.resolve(null));
