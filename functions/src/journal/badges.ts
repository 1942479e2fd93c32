import { CURRENT } from '../../../domain/collections';
import { badgeCode, badgesDue, MAX_BADGES } from '../../../domain/journal/badges';
import { journalsOfEveryone } from '../../../domain/journal/queries';
import type { BadgeDef } from '../../../domain/journal/records';
import type { QueryRange } from '../../../domain/query';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { procedure } from '../core/handler';
import type { Database, Transaction } from '../database';
import { openJournal, readBadges } from './pages';

const PAGES_PER_ROUND = 200;

async function storeBadge(tx: Transaction, badge: BadgeDef): Promise<void> {
  const others = (await readBadges(tx)).filter(({ id }) => id !== badge.id);
  if (others.length >= MAX_BADGES) refuse('too_many_badges', { limit: MAX_BADGES });
  tx.set('badgeDefs', CURRENT, { badges: [...others, badge] });
}

async function reassess(tx: Transaction, userId: string, now: Instant): Promise<void> {
  const { savePage } = await openJournal(tx, userId, now);
  // The guest may have deleted their account since the round was read.
  if (await tx.get('journals', userId)) savePage({});
}

/** Works in rounds, so that orders are committed in between. Whoever it misses is assessed at their next glass. */
async function awardToQualified(db: Database, badge: BadgeDef, now: Instant): Promise<void> {
  let lastUserId: string | undefined = '';
  while (lastUserId !== undefined) {
    const range: QueryRange = { after: [lastUserId], limit: PAGES_PER_ROUND };
    const round = await db.list(journalsOfEveryone({}, range));
    const qualified = round.filter(({ progress }) => progress && badgesDue(progress, [badge]).length > 0);
    await db.atomically((tx) => Promise.all(qualified.map(({ userId }) => reassess(tx, userId, now))));
    lastUserId = round[PAGES_PER_ROUND - 1]?.userId;
  }
  // A second bulletin, since phones fetched their journals at the badge's own, before it was awarded.
  await db.atomically(async (tx) => tx.set('badgeDefs', CURRENT, { badges: [...(await readBadges(tx))] }));
}

export const saveBadge = procedure('saveBadge', async (input, { db, now }) => {
  const badge = { ...input, code: badgeCode(input.rule, input.threshold) };
  await db.atomically((tx) => storeBadge(tx, badge));
  if (!badge.retired) await awardToQualified(db, badge, now);
  return null;
});
