import { emptyOffer, MAX_MENU_SAKES, MAX_SERVING_SIZES } from '../../menu/offers';
import type { MenuItem } from '../../menu/records';
import { isInStock } from '../../menu/servings';
import { shownPrice, storedPrice } from '../../orders/totals';
import { editOffer, type OfferEdit } from '../edits';
import type { Column, Entry, SheetServing } from '../sheet/types';
import type { Catalogue, ImportPlan, PlannedSake } from './types';

function revise(planned: PlannedSake, change: Partial<OfferEdit>): void {
  const { before, after, sakeEdit } = planned;
  sakeEdit.offer = { ...sakeEdit.offer, ...change };
  after.offer = editOffer(before?.offer ?? emptyOffer(sakeEdit.sakeId), sakeEdit.offer, after.sake);
}

export interface PriceTerms {
  catalogue: Catalogue;
  /** For prices that do not say. */
  sheetIncludesTax: boolean;
}

/** What guests are to pay for it. */
const wantedPrice = ({ price, includesTax }: SheetServing, { sheetIncludesTax }: PriceTerms): number =>
  shownPrice(price, { pricesIncludeTax: includesTax ?? sheetIncludesTax });

const costs = (item: MenuItem, serving: SheetServing, terms: PriceTerms): boolean =>
  item.priceJpy === storedPrice(wantedPrice(serving, terms), terms.catalogue);

/** For each size that both a row and a stored sake have, whether it costs the same. */
export function pricesAgree({ servings }: Entry, sakeId: string, terms: PriceTerms): boolean[] {
  const { items = [] } = terms.catalogue.offers.get(sakeId) ?? {};
  return servings.flatMap((serving) =>
    items.filter((item) => item.servingMl === serving.servingMl).map((item) => costs(item, serving, terms)),
  );
}

const isRestored = ({ before, after }: PlannedSake): boolean =>
  before?.sake.archived === true && !after.sake.archived;

/**
 * Adds a row's sizes and prices to its sake. Stock in a sheet is old news, so it only opens a size that is new, or
 * that comes back from the archive.
 */
export function planOffer(
  plan: ImportPlan,
  planned: PlannedSake,
  entry: Entry,
  terms: PriceTerms,
  idFrom: (seed: string) => string,
): void {
  const { items = [], stockMl = null } = planned.before?.offer ?? {};
  const { sakeId, offer: earlier } = planned.sakeEdit;
  const [servings, removedIds] = [[...earlier.servings], [...earlier.removedIds]];

  for (const serving of entry.servings) {
    const { servingMl, stock } = serving;
    const cell = { row: entry.row, column: serving.priceColumn, value: String(serving.price) };
    let stored = items.find((item) => item.servingMl === servingMl);
    if (stored && stock !== null && stock !== stored.stockServings) {
      if (isRestored(planned) && stockMl === null) {
        removedIds.push(stored.id);
        stored = undefined;
      } else planned.keptStock = true;
    }
    if (stored && costs(stored, serving, terms)) continue;

    if (new Set([...items, ...servings, serving].map((size) => size.servingMl)).size > MAX_SERVING_SIZES) {
      plan.problems.push({ code: 'too_many_sizes', ...cell, details: { max: MAX_SERVING_SIZES } });
      continue;
    }
    const wanted = wantedPrice(serving, terms);
    const priceJpy = storedPrice(wanted, terms.catalogue);
    const result = shownPrice(priceJpy, terms.catalogue);
    if (result !== wanted) plan.adjustments.push({ code: 'price_lowered', ...cell, details: { result } });
    const id = stored?.id ?? idFrom([sakeId, servingMl, ...items.map((item) => item.id)].join());
    servings.push({ id, servingMl, priceJpy, openingStock: stock ?? 0 });
  }
  if (stockMl !== null && (entry.stockMl ?? stockMl) !== stockMl) planned.keptStock = true;
  revise(planned, {
    servings,
    removedIds,
    openingMl: earlier.openingMl ?? entry.stockMl ?? null,
    onMenu: earlier.onMenu ?? entry.onMenu ?? null,
  });
}

export const joinsMenu = ({ before, after }: PlannedSake): boolean =>
  after.offer.onMenu && !before?.offer.onMenu;

/** Unless the sheet says otherwise, a sake joins the menu when it first gets a price and stock, or is restored with them. */
export function planMenu(plan: ImportPlan, { offers }: Catalogue, columns: Column[]): void {
  const fields = columns.map(({ field }) => field);
  // Where an owner marks what is on the menu, no mark is a no. A row added to an export has simply not been asked.
  const isMarked = fields.includes('onMenu') && !fields.includes('id');
  let room = MAX_MENU_SAKES - [...offers.values()].filter(({ onMenu }) => onMenu).length;

  for (const planned of plan.sakes) {
    const { row, before, after, sakeEdit } = planned;
    const firstPour =
      (!before?.offer.items.length || isRestored(planned)) && after.offer.items.some(isInStock);
    if (firstPour && !isMarked && sakeEdit.offer.onMenu === null) revise(planned, { onMenu: true });
    // Rows are saved in order, so a place that one frees is only there for later ones.
    if (before?.offer.onMenu && !after.offer.onMenu) room += 1;
    if (!joinsMenu(planned)) continue;
    if (room > 0) room -= 1;
    else {
      revise(planned, { onMenu: null });
      const value = after.sake.nameJa || after.sake.nameEn;
      plan.problems.push({ code: 'menu_full', row, column: '', value, details: { max: MAX_MENU_SAKES } });
    }
  }
}
