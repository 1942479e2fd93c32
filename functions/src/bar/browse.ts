import { createHash } from 'node:crypto';
import { allCataloguePacks } from '../../../domain/catalogue/queries';
import type { Brewery, CataloguePack, Sake } from '../../../domain/catalogue/records';
import { CURRENT } from '../../../domain/collections';
import { allScorePacks } from '../../../domain/journal/queries';
import type { ScorePack } from '../../../domain/journal/records';
import { EMPTY_MENU, type Menu } from '../../../domain/menu/records';
import { isInStock } from '../../../domain/menu/servings';
import { shownPrice } from '../../../domain/orders/totals';
import { SECOND, type Instant } from '../../../domain/time';
import type { BarSettings } from '../../../domain/bar/records';
import { packsOf } from '../catalogue/packs';
import { procedure } from '../core/handler';
import type { Database, Digest } from '../database';
import { readSettings } from './settings';

// What anyone may read. The rules stay closed to the signed-out, who are served from memory, so that a crowd of
// them costs no more reads than one, whatever they ask for.

interface PublicRecords {
  settings: BarSettings;
  /** By pack. */
  catalogue: Record<string, CataloguePack>;
  scores: Record<string, ScorePack>;
  /** Each under its id and under its QR token. */
  sakes: Map<string, Sake>;
}

const PUBLIC_RECORDS: Digest<PublicRecords> = {
  lifetime: 30 * SECOND,
  async read(db) {
    const memory = await db.remembered();
    const [settings, catalogue, scores] = await Promise.all([
      readSettings(memory),
      packsOf(memory, allCataloguePacks({})),
      packsOf(memory, allScorePacks({})),
    ]);
    const sakes = new Map<string, Sake>();
    for (const pack of Object.values(catalogue))
      for (const sake of pack.sakes) sakes.set(sake.id, sake).set(sake.qrToken, sake);
    return { settings, catalogue, scores, sakes };
  },
};

const MENU: Digest<Menu> = {
  lifetime: 10 * SECOND,
  async read(db) {
    const menu = (await db.get('menu', CURRENT)) ?? EMPTY_MENU;
    return { ...menu, wares: menu.wares.filter(({ onMenu }) => onMenu) };
  },
};

/** Some sakes with their breweries and averages, packed as a phone holds the whole catalogue. */
function excerpt(records: PublicRecords, keys: string[]): { pack: CataloguePack; scores: ScorePack } {
  const find = (key: string | null) => records.sakes.get(key ?? '') ?? [];
  const sakes = keys.flatMap(find).flatMap((sake) => [sake].concat(find(sake.mergedInto)));
  const breweryIds = new Set(sakes.map(({ breweryId }) => breweryId));
  const breweries = Object.values(records.catalogue)
    .flatMap((pack) => pack.breweries)
    .filter(({ id }) => breweryIds.has(id));
  const scores = sakes.flatMap(({ id, packId }) => {
    const score = records.scores[packId]?.sakes[id];
    return score ? [[id, score] as const] : [];
  });
  return {
    pack: { sakes, breweries },
    scores: { sakes: Object.fromEntries(scores) },
  };
}

export const browseMenu = procedure('browseMenu', async ({ heldTag }, { db, now }) => {
  const [records, menu] = await Promise.all([db.recall(PUBLIC_RECORDS, now), db.recall(MENU, now)]);
  const { pack, scores } = excerpt(records, Object.keys(menu.offers));
  const tag = createHash('sha256').update(JSON.stringify(pack)).digest('hex');
  return { settings: records.settings, menu, scores, tag, pack: tag === heldTag ? null : pack };
});

export const browseSake = procedure('browseSake', async ({ key }, { db, now }) =>
  excerpt(await db.recall(PUBLIC_RECORDS, now), [key]),
);

export interface PublicSake {
  barName: string;
  sake: Sake | undefined;
  brewery: Brewery | undefined;
  servings: { servingMl: number; shownJpy: number; inStock: boolean }[];
}

/** By its id or QR token. A sake that was merged away leads to the one that was kept. */
export async function publicSake(db: Database, key: string, now: Instant): Promise<PublicSake> {
  const [records, menu] = await Promise.all([db.recall(PUBLIC_RECORDS, now), db.recall(MENU, now)]);
  const { sakes, breweries } = excerpt(records, [key]).pack;
  const sake = sakes.find(({ mergedInto }) => !mergedInto);
  const servings = (menu.offers[sake?.id ?? '']?.items ?? []).map((item) => ({
    servingMl: item.servingMl,
    shownJpy: shownPrice(item.priceJpy, menu),
    inStock: isInStock(item),
  }));
  const brewery = breweries.find(({ id }) => id === sake?.breweryId);
  return { barName: records.settings.name, sake, brewery, servings };
}
