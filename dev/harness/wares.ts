import { randomUUID } from 'node:crypto';
import { CURRENT } from '../../domain/collections';
import { portionOf } from '../../domain/menu/portions';
import {
  COVER_ID,
  type Cover,
  type Flight,
  type Item,
  type MenuItem,
  type Ware,
} from '../../domain/menu/records';
import { withWare } from '../../domain/menu/wares';
import type { InputOf } from '../../domain/operations';
import { coverDue, type RequestedLine } from '../../domain/orders/lines';
import { totalsOf } from '../../domain/orders/totals';
import { NO_COVERS } from '../../domain/visits/covers';
import type { Database } from '../../functions/src/database';
import { readMenu } from '../../functions/src/menu/offers';

const UNDESCRIBED = { descriptionJa: '', descriptionEn: '', onMenu: true };

/** Unless told otherwise: any three, 60 ml each, at ¥1,500. */
export const draftFlight = (fields: Partial<Flight> = {}): Flight => ({
  ...UNDESCRIBED,
  id: randomUUID(),
  kind: 'flight',
  nameJa: '選べる三種',
  nameEn: 'Pick any three',
  priceJpy: 1500,
  pourMl: 60,
  sakeIds: [],
  excludedIds: [],
  ...fields,
});

/** Unless told otherwise: uncounted edamame at ¥400. */
export const draftItem = (fields: Partial<Item> = {}): Item => ({
  ...UNDESCRIBED,
  id: randomUUID(),
  kind: 'item',
  nameJa: '枝豆',
  nameEn: 'Edamame',
  priceJpy: 400,
  categoryId: 'food',
  picture: 'edamame',
  allergensJa: '',
  allergensEn: '',
  stock: null,
  ...fields,
});

export const draftCover = (fields: Partial<Cover> = {}): Cover => ({
  ...UNDESCRIBED,
  id: COVER_ID,
  kind: 'cover',
  nameJa: 'お通し',
  nameEn: 'Cover charge',
  priceJpy: 500,
  ...fields,
});

export const addWares = (db: Database, ...wares: Ware[]): Promise<void> =>
  db.atomically(async (tx) => tx.set('menu', CURRENT, wares.reduce(withWare, await readMenu(tx))));

/** One of a glass or a ware, unless `choices` give a quantity or a flight's picks. */
export function lineOf(sold: MenuItem | Ware, choices: Partial<RequestedLine> = {}): RequestedLine {
  const own = 'sakeIds' in sold ? sold.sakeIds : [];
  return {
    menuItemId: sold.id,
    sakeIds: 'sakeId' in sold ? [sold.sakeId] : own,
    qty: 1,
    temperature: null,
    ...choices,
  };
}

/** What a phone would send for these lines: priced from the stored menu, with any cover that the party owes. */
export async function cartFor(
  db: Database,
  holderId: string,
  ...lines: RequestedLine[]
): Promise<InputOf<'placeOrder'>> {
  const [menu, visit] = await Promise.all([readMenu(db), db.get('visits', holderId)]);
  const priced = lines.map((line) => ({ unitPriceJpy: 0, ...line, ...portionOf(menu, line) }));
  const { totalJpy } = totalsOf([...priced, ...coverDue(menu, visit?.covers ?? NO_COVERS)], menu);
  return { orderId: randomUUID(), lines, note: '', expectedTotalJpy: totalJpy };
}
