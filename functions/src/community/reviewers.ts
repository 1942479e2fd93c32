import { isMember } from '../../../domain/account/records';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { newestFirst, pageOf } from '../../../domain/community/packs';
import { userByAuthorId } from '../../../domain/community/queries';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { atomic, procedure } from '../core/handler';
import type { Reader } from '../database';
import { readListed, toPublicPage } from './pages';
import { publish, requireTerms } from './publish';
import { refuseFilteredWord } from './wordFilter';

async function readLine(reader: Reader, authorId: string) {
  const lineId = (await reader.get('reviewers', authorId))?.lineId;
  return lineId ? reader.get('reviews', lineId) : undefined;
}

export const reviewer = procedure('reviewer', async ({ authorId }, { db, caller }) => {
  const [[author], line] = await Promise.all([
    db.list(userByAuthorId({ authorId }, { limit: 1 })),
    readLine(db, authorId),
  ]);
  if (!isMember(author)) return { name: null, line: null };
  const shown = line && !line.withdrawn && (!line.hidden || author.id === caller.userId);
  // Without its date, which might be tonight's.
  return {
    name: author.displayName,
    line: shown ? { id: line.id, text: line.text, hidden: line.hidden } : null,
  };
});

export const saveLine = atomic('saveLine', async ({ text }, { tx, caller: { userId }, now }) => {
  const { authorId } = (await tx.get('users', userId)) ?? refuse('no_profile');
  const [stored] = await Promise.all([readLine(tx, authorId), refuseFilteredWord(tx, text)]);
  // The form says that posting accepts the house rules.
  if (text) await requireTerms(tx, userId, true, now);
  const standing = { reviewId: stored?.id ?? null, hidden: stored?.hidden ?? false };
  await publish(
    tx,
    { ...standing, userId, sakeId: null, stars: 0, text, deleted: false, blockedWord: null },
    now,
  );
  return null;
});

/** One read for each reviewer, however much they have written. Tonight's reviews are unsigned, and so left out. */
async function readFollowed(db: Reader, authorIds: string[], now: Instant) {
  const [settings, reviewers] = await Promise.all([
    readSettings(db),
    Promise.all([...new Set(authorIds)].map((authorId) => db.get('reviewers', authorId))),
  ]);
  const tonight = businessDayOf(now, settings);
  const marks = reviewers.flatMap((each) => each?.marks.map((mark) => ({ ...mark, name: each.name })) ?? []);
  return { tonight, marks: marks.filter(({ date }) => date < tonight).sort(newestFirst) };
}

export const followedReviews = procedure(
  'followedReviews',
  async ({ authorIds, after }, { db, caller, now }) => {
    const { tonight, marks } = await readFollowed(db, authorIds, now);
    const { reviews, next } = pageOf(marks.filter((mark) => !after || newestFirst(mark, after) > 0));
    return toPublicPage(
      db,
      { userId: caller.userId, tonight },
      { reviews: await readListed(db, reviews), next },
    );
  },
);

export const followedStars = procedure('followedStars', async ({ authorIds }, { db, now }) => {
  const bySake = new Map<string, { name: string; stars: number }[]>();
  for (const { sakeId, name, stars } of (await readFollowed(db, authorIds, now)).marks)
    bySake.set(sakeId, [...(bySake.get(sakeId) ?? []), { name, stars }]);
  return Object.fromEntries(bySake);
});
