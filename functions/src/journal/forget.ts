import {
  journalOfGuest,
  notebookOfGuest,
  ratingsOfGuest,
  tastingsOfGuest,
} from '../../../domain/journal/queries';
import type { Services } from '../core/services';
import { eraseAll } from '../database/erase';
import { rescore } from './scores';

/** Removes a guest's ratings, journal, notebook and lists, and takes their stars out of every average. */
export async function forgetInJournal({ db }: Pick<Services, 'db'>, userId: string): Promise<void> {
  await Promise.all([
    eraseAll(db, ratingsOfGuest({ userId }), (tx, before) => rescore(tx, before.sakeId, { before })),
    eraseAll(db, journalOfGuest({ userId })),
    eraseAll(db, notebookOfGuest({ userId })),
    eraseAll(db, tastingsOfGuest({ userId })),
    db.atomically((tx) => tx.delete('lists', userId)),
  ]);
}
