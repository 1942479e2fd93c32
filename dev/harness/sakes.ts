import { randomBytes, randomUUID } from 'node:crypto';
import type { BreweryDraft, SakeDraft } from '../../domain/catalogue/drafts';
import { BLANK_BREWERY, BLANK_SAKE } from '../../domain/catalogue/fields';
import { emptyOffer } from '../../domain/menu/offers';
import type { MenuItem, Offer } from '../../domain/menu/records';
import { saveToCatalogue } from '../../functions/src/catalogue/packs';
import type { Database } from '../../functions/src/database';
import { writeOffers } from '../../functions/src/menu/offers';

export const draftBrewery = (fields: Partial<BreweryDraft> = {}): BreweryDraft => ({
  ...BLANK_BREWERY,
  id: randomUUID(),
  nameJa: '雪灯酒造',
  nameEn: 'Yukiakari Brewery',
  reading: 'ゆきあかりしゅぞう',
  prefecture: 'niigata',
  ...fields,
});

export const draftSake = (fields: Partial<SakeDraft> & Pick<SakeDraft, 'breweryId'>): SakeDraft => ({
  ...BLANK_SAKE,
  id: randomUUID(),
  qrToken: randomBytes(8).toString('hex'),
  ...(fields.nameJa === undefined && {
    nameJa: '雪灯 生酒',
    nameEn: 'Yukiakari Nama',
    reading: 'ゆきあかり なまざけ',
  }),
  designation: 'junmai_ginjo',
  polishingRatio: 55,
  abv: 15,
  photoId: null,
  mergedInto: null,
  ...fields,
});

export interface OfferOptions {
  onMenu?: boolean;
  stockMl?: number | null;
  items?: Partial<MenuItem>[];
}

/** Unless told otherwise: on the menu, ten servings of 90 ml at ¥800. */
export const draftOffer = (
  sakeId: string,
  { onMenu = true, stockMl = null, items = [{}] }: OfferOptions = {},
): Offer => ({
  ...emptyOffer(sakeId),
  onMenu,
  stockMl,
  items: items.map(({ servingMl = 90, ...item }) => ({
    id: randomUUID(),
    sakeId,
    servingMl,
    priceJpy: 800,
    stockServings: stockMl === null ? 10 : Math.floor(stockMl / servingMl),
    ...item,
  })),
});

export type SakeOptions = Partial<SakeDraft> & OfferOptions & { brewery?: Partial<BreweryDraft> };

export function addSake(
  db: Database,
  { onMenu, stockMl, items, brewery: breweryFields, ...fields }: SakeOptions = {},
) {
  const breweryDraft = draftBrewery(breweryFields);
  const draft = draftSake({ breweryId: breweryDraft.id, ...fields });
  const offer = draftOffer(draft.id, { onMenu, stockMl, items });
  return db.atomically(async (tx) => {
    await saveToCatalogue(tx, { sakes: [draft], breweries: fields.breweryId ? [] : [breweryDraft] });
    await writeOffers(tx, [offer]);
    const [sake, brewery, item] = [
      await tx.get('sakes', draft.id),
      await tx.get('breweries', draft.breweryId),
      offer.items[0],
    ];
    if (!sake || !brewery || !item) throw new Error('A test sake needs a brewery and a serving');
    return { sake, brewery, offer, item };
  });
}
