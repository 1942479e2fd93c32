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
import { procedure, type HandlerTable } from './core/handler';
import type { FeedsReader } from './database';

/** A page arrives well within a phone's patience on a poor connection. It ends with the document that fills it. */
export const PAGE = { packs: 4, documents: 200, bytes: 400_000 };

async function readPage(db: FeedsReader, reader: FeedReader, position: FeedPosition): Promise<FeedDelivery> {
  const { feed, cursor, afterId } = position;
  const { source, fetch, packed, beginning }: Feed = FEEDS[feed];
  if (fetch === 'whole') {
    const found = await db.readFeed(source(reader), null);
    const isHeld = 'id' in source(reader) && cursor > 0 && found.some(({ changedAt }) => changedAt <= cursor);
    return isHeld ? { feed, cursor, records: {}, unchanged: true } : toDelivery(position, found);
  }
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

/** The feeds that a phone does not listen to, or cannot: each once, a page at most. */
export const poll: HandlerTable['poll'] = async ({ positions, heard }, caller, { db, clock }) => {
  const reader = { userId: caller.userId, now: clock() };
  const isRoutine = heard !== undefined && positions.every(({ feed }) => FEEDS[feed].role === 'guest');
  const memory = await db.remembered(isRoutine ? { now: reader.now, heard } : undefined);
  const allowed = feedsFor(await confirmedRole(isRoutine || caller.role === 'guest' ? memory : db, caller));
  const asked = allowed.flatMap((name) => positions.find(({ feed }) => feed === name) ?? []);
  // Memory does not see a guest's own edits of their profile.
  const sourceOf = ({ feed, cursor }: FeedPosition) =>
    feed === 'profile' && (!isRoutine || cursor === 0) ? db : memory;
  return Promise.all(asked.map((position) => readPage(sourceOf(position), reader, position)));
};

export const ping = procedure('ping', () => Promise.resolve(null));
