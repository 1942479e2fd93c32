import { styleOf, type Style } from '../../domain/catalogue/vocabulary';
import { poursLeft } from '../../domain/menu/wares';
import { readCatalogue } from '../../functions/src/catalogue/readCatalogue';
import type { Database } from '../../functions/src/database';
import { readMenu } from '../../functions/src/menu/offers';
import { addWares, draftFlight, draftItem } from '../harness/wares';

const ITEMS = [
  draftItem({
    descriptionJa: '茹でたてに粗塩を振って。',
    descriptionEn: 'Just boiled, with coarse salt.',
    allergensJa: '大豆',
    allergensEn: 'soya',
  }),
  draftItem({
    nameJa: 'いぶりがっこチーズ',
    nameEn: 'Smoked radish and cheese',
    picture: 'cheese',
    priceJpy: 600,
    descriptionJa: '燻製の香りが、燗酒や熟成酒によく合います。',
    descriptionEn: 'Its smoke suits warm and aged sake.',
    allergensJa: '乳',
    allergensEn: 'milk',
  }),
  draftItem({
    nameJa: 'だし巻き玉子',
    nameEn: 'Rolled omelette',
    picture: 'omelette',
    priceJpy: 700,
    allergensJa: '卵・小麦・大豆',
    allergensEn: 'egg, wheat, soya, fish',
  }),
  draftItem({
    nameJa: '本まぐろのお造り',
    nameEn: 'Tuna sashimi',
    picture: 'sashimi',
    priceJpy: 1200,
    stock: 6,
    allergensJa: '小麦・大豆（醤油）',
    allergensEn: 'fish; wheat and soya in the sauce',
  }),
  draftItem({
    nameJa: '生ビール',
    nameEn: 'Draught beer',
    picture: 'beer',
    priceJpy: 600,
    categoryId: 'drinks',
  }),
  draftItem({
    nameJa: 'ゆずソーダ',
    nameEn: 'Yuzu soda',
    picture: 'soda',
    priceJpy: 500,
    categoryId: 'drinks',
    stock: 24,
    descriptionJa: 'ノンアルコールです。',
    descriptionEn: 'With no alcohol.',
  }),
];

const DEAREST_PICK_JPY_PER_ML = 15;

/** Two flights from the sakes on the menu, a few snacks, beer and a soft drink. */
export async function stockSampleWares(db: Database) {
  const [menu, { sakes }] = await Promise.all([readMenu(db), readCatalogue(db)]);
  const pick = draftFlight({
    excludedIds: Object.values(menu.offers)
      .filter(({ items }) => items.every((size) => size.priceJpy / size.servingMl > DEAREST_PICK_JPY_PER_ML))
      .map(({ sakeId }) => sakeId),
  });
  const plentiful = Object.keys(menu.offers).filter((sakeId) => poursLeft(menu, pick, sakeId) >= 10);
  const firstOf = (style: Style) =>
    plentiful.find((sakeId) => styleOf(sakes.get(sakeId)?.designation ?? null) === style) ?? [];
  const set = draftFlight({
    nameJa: 'はじめての三種',
    nameEn: 'A first flight',
    descriptionJa: '大吟醸、吟醸、純米。お米の磨きで変わる香りと旨味を、順にお確かめください。',
    descriptionEn: 'A daiginjo, a ginjo and a junmai: taste what polishing the rice does.',
    priceJpy: 1600,
    sakeIds: (['daiginjo', 'ginjo', 'junmai'] as const).flatMap(firstOf),
  });
  await addWares(db, ...(set.sakeIds.length === 3 ? [set] : []), pick, ...ITEMS);
  return { set, pick, items: ITEMS };
}
