import { STARTER_BADGES } from '../../../../domain/journal/starterBadges';
import { chunksOf } from '../../../../domain/lists';
import { eachRecord, type Records } from '../eachRecord';

interface Entry {
  id: string;
  at: number;
}
interface Rating {
  id: string;
  sakeId: string;
  createdAt: number;
  updatedAt: number;
}
interface Badge {
  id: string;
  titleJa: string;
  titleEn: string;
  rule: string;
  threshold: number;
}
interface Progress {
  badges: { badgeId: string }[];
}

const PAGE_SIZE = 100;
const NO_PROGRESS = {
  distinctSakes: 0,
  reviewsWritten: 0,
  visitDays: 0,
  lastVisitDay: null,
  regions: [],
  styles: [],
};

/** An earned badge now records what it was earned for. */
async function progressOf(tx: Records, userId: string) {
  const [stored, defs] = (await Promise.all([
    tx.get('progress', userId),
    tx.get('badgeDefs', 'current'),
  ])) as [Progress?, { badges: Badge[] }?];
  const badges = (stored?.badges ?? []).flatMap((earned) =>
    (defs?.badges ?? STARTER_BADGES)
      .filter(({ id }) => id === earned.badgeId)
      .map(({ titleJa, titleEn, rule, threshold }) => ({
        ...earned,
        earnedAs: { titleJa, titleEn, rule, threshold },
      })),
  );
  return { userId, ...NO_PROGRESS, ...stored, badges };
}

function ratingOnPage(rating: Rating, page: number) {
  const at = rating.updatedAt;
  return { ...rating, words: [], page, partsUpdatedAt: { stars: at, text: at, words: at } };
}

/** A guest's history, ratings and progress are bound into pages, oldest first. The last, never full, is the open one. */
const bindJournals = eachRecord('users', async (_, { id: userId, tx }) => {
  const [history, ratings, progress] = await Promise.all([
    tx.list({ collection: 'history', where: { userId }, sort: {} }) as Promise<Entry[]>,
    tx.list({ collection: 'ratings', where: { userId }, sort: {} }) as Promise<Rating[]>,
    progressOf(tx, userId),
  ]);
  const items: { at: number; entry?: Entry; rating?: Rating }[] = [
    ...history.map((entry) => ({ at: entry.at, entry })),
    ...ratings.map((rating) => ({ at: rating.createdAt, rating })),
    { at: Infinity },
  ];
  const pages = chunksOf(
    items.sort((a, b) => a.at - b.at),
    PAGE_SIZE,
  );
  pages.forEach((page, index) => {
    const number = index + 1;
    const open = number === pages.length;
    const rated = page.flatMap(({ rating }) => (rating ? ratingOnPage(rating, number) : []));
    rated.forEach((rating) => tx.set('ratings', rating.id, rating));
    tx.set('journals', open ? userId : `${userId}_${number}`, {
      userId,
      number,
      entries: Object.fromEntries(page.flatMap(({ entry }) => (entry ? [[entry.id, entry]] : []))),
      ratings: Object.fromEntries(rated.map((rating) => [rating.sakeId, rating])),
      progress: open ? progress : null,
    });
  });
});

const moveNotes = eachRecord<{ userId: string; text: string }>(
  'notes',
  async ({ userId, text }, { id, tx }) => {
    tx.delete('notes', id);
    for (let number = 0; text !== ''; number++) {
      const pageId = number === 0 ? userId : `${userId}_${number}`;
      const { notes = {} }: { notes?: object } = (await tx.get('notebooks', pageId)) ?? {};
      if (Object.keys(notes).length >= PAGE_SIZE) continue;
      tx.set('notebooks', pageId, { userId, notes: { ...notes, [id]: text } });
      return;
    }
  },
);

export const packJournals = [
  { ...bindJournals, recordsPerCommit: 10 },
  moveNotes,
  ...['history', 'progress'].map((bound) => eachRecord(bound, (_, { id, tx }) => void tx.delete(bound, id))),
  eachRecord<{ sakes: Record<string, object> }>('scores', ({ sakes }) => ({
    sakes: Object.fromEntries(
      Object.entries(sakes).map(([id, score]) => [id, { ...score, words: {}, revision: 0 }]),
    ),
  })),
];
