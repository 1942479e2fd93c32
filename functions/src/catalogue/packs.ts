import { breweryFrom, sakeFrom, type BreweryDraft, type SakeDraft } from '../../../domain/catalogue/drafts';
import { breweriesInPack, sakesInPack } from '../../../domain/catalogue/queries';
import type { Brewery, CataloguePack, Sake } from '../../../domain/catalogue/records';
import { CURRENT, type RecordOf } from '../../../domain/collections';
import { byId } from '../../../domain/lists';
import type { Query } from '../../../domain/query';
import type { Database, FeedsReader, Transaction } from '../database';
import { startEdition } from '../database/format';
import { readLexicon } from './readings/lexicon';

/** Fifty records with every text at its limit still fit Firestore's 1 MiB document. */
export const PACK_SIZE = 50;

const packIdAt = (place: number): string => `pack-${Math.floor(place / PACK_SIZE)}`;

/** By pack id. A reader that remembers asks Firestore only for the packs that have changed. */
export async function packsOf<Name extends 'catalogue' | 'scores'>(reader: FeedsReader, query: Query<Name>) {
  const packs = await reader.readFeed(query, 0);
  return Object.fromEntries(packs.map(({ id, record }) => [id, record as RecordOf<Name>]));
}

/** Saves sakes and breweries together with the packs that carry them to phones. */
export async function saveToCatalogue(
  tx: Transaction,
  { sakes = [], breweries = [] }: { sakes?: readonly SakeDraft[]; breweries?: readonly BreweryDraft[] },
): Promise<void> {
  const [size, lexicon, storedSakes, storedBreweries] = await Promise.all([
    tx.get('catalogueSize', CURRENT),
    readLexicon(tx),
    Promise.all(sakes.map(({ id }) => tx.get('sakes', id))),
    Promise.all(breweries.map(({ id }) => tx.get('breweries', id))),
  ]);
  let records = size?.records ?? 0;
  const nextPackId = () => packIdAt(records++);

  const savedBreweries = breweries.map((draft, index) =>
    breweryFrom(draft, storedBreweries[index]?.packId ?? nextPackId(), lexicon),
  );
  const savedSakes = sakes.map((draft, index) =>
    sakeFrom(draft, storedSakes[index]?.packId ?? nextPackId(), lexicon),
  );

  savedBreweries.forEach((brewery) => tx.set('breweries', brewery.id, brewery));
  savedSakes.forEach((sake) => tx.set('sakes', sake.id, sake));
  if (records !== size?.records) tx.set('catalogueSize', CURRENT, { records });
  await repack(tx, savedSakes, savedBreweries);
}

async function repack(tx: Transaction, sakes: Sake[], breweries: Brewery[]): Promise<void> {
  const packIds = new Set([...sakes, ...breweries].map(({ packId }) => packId));
  await Promise.all(
    [...packIds].map(async (packId) => {
      const updated = <Item extends Sake | Brewery>(held: Item[] = [], saved: Item[]) =>
        Object.values(byId([...held, ...saved.filter((item) => item.packId === packId)]));
      const stored = await tx.get('catalogue', packId);
      const pack: CataloguePack = {
        sakes: updated(stored?.sakes, sakes),
        breweries: updated(stored?.breweries, breweries),
      };
      tx.set('catalogue', packId, pack);
    }),
  );
}

/** Makes a pack anew from its sakes and breweries, whose search keys are worked out again. */
export async function rebuildPack(tx: Transaction, packId: string): Promise<void> {
  const [sakes, breweries] = await Promise.all([
    tx.list(sakesInPack({ packId })),
    tx.list(breweriesInPack({ packId })),
  ]);
  tx.set('catalogue', packId, { sakes: [], breweries: [] });
  await saveToCatalogue(tx, { sakes, breweries });
}

/** Rebuilds every pack, then has every phone fetch everything again. Safe to repeat, and while the bar is open. */
export async function rebuildCaches(db: Database): Promise<void> {
  await db.upgrade();
  const size = await db.get('catalogueSize', CURRENT);
  for (let place = 0; place < (size?.records ?? 0); place += PACK_SIZE)
    await db.atomically((tx) => rebuildPack(tx, packIdAt(place)));
  await db.atomically(startEdition);
}
