import { CURRENT } from '../../../domain/collections';
import { awardBadges } from '../../../domain/journal/badges';
import { firstPage, pageIdOf, pagesToStore } from '../../../domain/journal/pages';
import type { BadgeDef, OpenPage } from '../../../domain/journal/records';
import { STARTER_BADGES } from '../../../domain/journal/starterBadges';
import type { Instant } from '../../../domain/time';
import type { Reader, Transaction } from '../database';

export const readBadges = async (reader: Reader): Promise<readonly BadgeDef[]> =>
  (await reader.get('badgeDefs', CURRENT))?.badges ?? STARTER_BADGES;

const readOpenPage = async (reader: Reader, userId: string) =>
  ((await reader.get('journals', userId)) as OpenPage | undefined) ?? firstPage(userId);

/** A guest's open page, and the one way to store it, which awards whatever badges they now reach. */
export async function openJournal(tx: Transaction, userId: string, now: Instant) {
  const [page, badges] = await Promise.all([readOpenPage(tx, userId), readBadges(tx)]);
  function savePage(change: Partial<OpenPage>): void {
    const progress = awardBadges(change.progress ?? page.progress, badges, now);
    for (const [id, stored] of Object.entries(pagesToStore({ ...page, ...change, progress })))
      tx.set('journals', id, stored);
  }
  return { page, savePage };
}

/** A guest's counts, and at least a page of their latest entries and ratings. */
export async function recentJournal(reader: Reader, userId: string) {
  const { number, progress, entries, ratings } = await readOpenPage(reader, userId);
  const closed = number > 1 ? await reader.get('journals', pageIdOf(userId, number - 1)) : undefined;
  return {
    progress,
    entries: { ...closed?.entries, ...entries },
    ratings: { ...closed?.ratings, ...ratings },
  };
}
