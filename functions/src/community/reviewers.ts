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
  const tonight = businessDayOf(now, await readSettings(db));
  const read = async (authorId: string) => {
    const { name = null, marks = [] } = (await db.get('reviewers', authorId)) ?? {};
    return { authorId, name, marks: marks.filter(({ date }) => date < tonight) };
  };
  return { tonight, followed: await Promise.all([...new Set(authorIds)].map(read)) };
}

export const followedReviews = procedure(
  'followedReviews',
  async ({ authorIds, after }, { db, caller, now }) => {
    const { tonight, followed } = await readFollowed(db, authorIds, now);
    const unread = followed
      .flatMap(({ marks }) => marks)
      .filter((mark) => !after || newestFirst(mark, after) > 0);
    const { reviews, next } = pageOf(unread.sort(newestFirst));
    return toPublicPage(
      db,
      { userId: caller.userId, tonight },
      { reviews: await readListed(db, reviews), next },
    );
  },
);

export const followedReviewers = procedure('followedReviewers', async ({ authorIds }, { db, now }) =>
  (await readFollowed(db, authorIds, now)).followed.map(({ authorId, name, marks }) => ({
    authorId,
    // A name that appeared with tonight's review would tell who wrote it.
    name: marks.length > 0 ? name : null,
    stars: Object.fromEntries(marks.map(({ sakeId, stars }) => [sakeId, stars])),
  })),
);
