import { FEEDS, feedsFor, toDelivery, type Feed } from '../../domain/feeds';
import { confirmedRole } from './core/access';
import { procedure } from './core/handler';

/** What the listeners would have delivered, for a phone that cannot reach Firestore. */
export const poll = procedure('poll', async ({ positions }, { db, caller, now }) => {
  const allowed = feedsFor(caller.role === 'guest' ? 'guest' : await confirmedRole(db, caller));
  return Promise.all(
    positions
      .filter(({ feed }) => allowed.includes(feed))
      .map(async (position) => {
        const { source, fetch }: Feed = FEEDS[position.feed];
        const changedAfter = fetch === 'changes' ? position.cursor : null;
        return toDelivery(position, await db.readFeed(source({ userId: caller.userId, now }), changedAfter));
      }),
  );
});

export const ping = procedure('ping', () => Promise.resolve(null));
