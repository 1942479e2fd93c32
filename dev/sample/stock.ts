import type { Offer } from '../../domain/menu/records';
import { saveToCatalogue } from '../../functions/src/catalogue/packs';
import type { Database } from '../../functions/src/database';
import { writeOffers } from '../../functions/src/menu/offers';
import { draftBrewery, draftOffer, draftSake } from '../harness/sakes';
import { central } from './houses/central';
import { kansai } from './houses/kansai';
import { north } from './houses/north';
import { west } from './houses/west';

export const HOUSES = [...central, ...north, ...kansai, ...west];

const SIZES = [
  { servingMl: 60, priceRatio: 0.7 },
  { servingMl: 90, priceRatio: 1 },
  { servingMl: 180, priceRatio: 1.9 },
];
const GLASSES_LEFT = [12, 18, 7, 20, 2, 14, 9, 16, 0, 11, 24, 6, 15];

/** Three sizes, with stock that varies along the menu: some low, some sold out, every fourth from an open bottle. */
export function inventOffer(sakeId: string, glassJpy: number, position: number): Offer {
  const leftMl = 90 * (GLASSES_LEFT[position % GLASSES_LEFT.length] ?? 0);
  return draftOffer(sakeId, {
    stockMl: position % 4 === 3 ? leftMl : null,
    items: SIZES.map(({ servingMl, priceRatio }) => ({
      servingMl,
      priceJpy: 50 * Math.round((glassJpy * priceRatio) / 50),
      stockServings: Math.floor(leftMl / servingMl),
    })),
  });
}

/** Puts forty invented sakes from twelve invented breweries on the menu. */
export async function stockSampleBar(db: Database) {
  const houses = HOUSES.map((house) => ({
    ...house,
    brewery: draftBrewery(house.brewery),
  }));
  const priced = houses.flatMap(({ brewery, sakes }) =>
    sakes.map(({ glassJpy, ...fields }) => ({
      glassJpy,
      sake: draftSake({ ...fields, breweryId: brewery.id }),
    })),
  );
  const stock = {
    breweries: houses.map(({ brewery }) => brewery),
    sakes: priced.map(({ sake }) => sake),
    offers: priced.map(({ sake, glassJpy }, position) => ({
      ...inventOffer(sake.id, glassJpy, position),
      housePick: position % 9 === 0,
      listedAt: position % 11 === 1 ? Date.now() : 0,
    })),
  };
  await db.atomically(async (tx) => {
    await saveToCatalogue(tx, stock);
    await writeOffers(tx, stock.offers);
  });
  return stock;
}
