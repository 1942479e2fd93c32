import { readOut } from '../../../../domain/catalogue/drafts';
import { MAX_WORDS } from '../../../../domain/catalogue/operations';
import { allCataloguePacks } from '../../../../domain/catalogue/queries';
import { questionsAbout } from '../../../../domain/catalogue/readings/questions';
import { plainWord, type Lexicon } from '../../../../domain/catalogue/readings/words';
import type { Brewery, CataloguePack, Sake } from '../../../../domain/catalogue/records';
import { CURRENT } from '../../../../domain/collections';
import { refuse } from '../../../../domain/refusal';
import { procedure } from '../../core/handler';
import { readMenu } from '../../menu/offers';
import type { Database } from '../../database';
import { packsOf, saveToCatalogue } from '../packs';
import { readLexicon } from './lexicon';

/** Staff answer a few words at a time, so only the packs that have changed since are read again. */
const readPacks = async (db: Database) =>
  Object.values(await packsOf(await db.remembered(), allCataloguePacks({})));

export const wordQuestions = procedure('wordQuestions', async (_, { db }) => {
  const [packs, { offers }, lexicon] = await Promise.all([readPacks(db), readMenu(db), readLexicon(db)]);
  const sakes = packs.flatMap((pack) => pack.sakes).filter(({ archived }) => !archived);
  const breweries = packs.flatMap((pack) => pack.breweries);
  const menuIds = new Set(sakes.flatMap(({ id, breweryId }) => (id in offers ? [id, breweryId] : [])));
  return questionsAbout({ sakes, breweries, menuIds }, lexicon);
});

function misreadIn(pack: CataloguePack | undefined, lexicon: Lexicon) {
  const isMisread = (record: Sake | Brewery) => readOut(record, lexicon).wordReading !== record.wordReading;
  return {
    sakes: pack?.sakes.filter(isMisread) ?? [],
    breweries: pack?.breweries.filter(isMisread) ?? [],
  };
}

/** The names follow a pack at a time, so that orders get in between. If that is cut short, the next save finishes it. */
export const saveReadings = procedure('saveReadings', async ({ readings }, { db }) => {
  await db.atomically(async (tx) => {
    const words = new Map((await readLexicon(tx)).answered);
    for (const { word, reading } of readings) {
      const kana = reading.normalize('NFKC').trim();
      if (kana) words.set(plainWord(word), kana);
      else words.delete(plainWord(word));
    }
    if (words.size > MAX_WORDS) refuse('too_many_readings', { limit: MAX_WORDS });
    tx.set('readings', CURRENT, { words: [...words] });
  });

  const [packs, lexicon] = await Promise.all([readPacks(db), readLexicon(db)]);
  const misread = packs.flatMap((pack) => Object.values(misreadIn(pack, lexicon)).flat());
  for (const packId of new Set(misread.map((record) => record.packId))) {
    await db.atomically(async (tx) => {
      const [pack, latest] = await Promise.all([tx.get('catalogue', packId), readLexicon(tx)]);
      await saveToCatalogue(tx, misreadIn(pack, latest));
    });
  }
  return null;
});
