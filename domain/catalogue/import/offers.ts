import { emptyOffer, MAX_MENU_SAKES, MAX_SERVING_SIZES } from '../../menu/offers';
import { EMPTY_MENU } from '../../menu/records';
import { isInStock } from '../../menu/servings';
import { shownPrice, storedPrice } from '../../orders/totals';
import { editOffer, type OfferEdit } from '../edits';
import type { Entry } from '../sheet/types';
import type { Catalogue, ImportPlan, PlannedSake } from './types';

function revise(planned: PlannedSake, change: Partial<OfferEdit>): void {
  const { before, after, sakeEdit } = planned;
  sakeEdit.offer = { ...sakeEdit.offer, ...change };
  after.offer = editOffer(before?.offer ?? emptyOffer(sakeEdit.sakeId), sakeEdit.offer, after.sake);
}

interface Pricing {
  plan: ImportPlan;
  includeTax: boolean;
  idFrom: (seed: string) => string;
}

/** Adds a row's sizes and prices to its sake. Stock in a sheet is old news, so it only opens a new size. */
export function planOffer(planned: PlannedSake, entry: Entry, { plan, includeTax, idFrom }: Pricing): void {
  const { items = [], stockMl = null } = planned.before?.offer ?? {};
  const { sakeId, offer: earlier } = planned.sakeEdit;
  const servings = [...earlier.servings];

  for (const { servingMl, price, includesTax, priceColumn, stock } of entry.servings) {
    const cell = { row: entry.row, column: priceColumn, value: String(price) };
    const stored = items.find((item) => item.servingMl === servingMl);
    const taxed = includesTax ?? includeTax;
    const priceJpy = taxed ? storedPrice(price, EMPTY_MENU) : price;
    if (stored && stock !== null && stock !== stored.stockServings) planned.keptStock = true;
    if (
      stored &&
      (stored.priceJpy === priceJpy || (taxed && shownPrice(stored.priceJpy, EMPTY_MENU) === price))
    )
      continue;

    const sizes = new Set([...items, ...servings, { servingMl }].map((serving) => serving.servingMl));
    if (sizes.size > MAX_SERVING_SIZES) {
      plan.problems.push({ code: 'too_many_sizes', ...cell, details: { max: MAX_SERVING_SIZES } });
      continue;
    }
    if (taxed && shownPrice(priceJpy, EMPTY_MENU) !== price) {
      plan.adjustments.push({
        code: 'price_lowered',
        ...cell,
        details: { result: shownPrice(priceJpy, EMPTY_MENU) },
      });
    }
    const id = stored?.id ?? idFrom([sakeId, servingMl, ...items.map((item) => item.id)].join());
    servings.push({ id, servingMl, priceJpy, openingStock: stock ?? 0 });
  }
  if (stockMl !== null && (entry.stockMl ?? stockMl) !== stockMl) planned.keptStock = true;
  revise(planned, {
    servings,
    openingMl: earlier.openingMl ?? entry.stockMl ?? null,
    onMenu: earlier.onMenu ?? entry.onMenu ?? null,
  });
}

export const joinsMenu = ({ before, after }: PlannedSake): boolean =>
  after.offer.onMenu && !before?.offer.onMenu;

/** Unless the sheet says otherwise, a sake joins the menu when it first gets a price and stock, if there is room. */
export function planMenu(plan: ImportPlan, { offers }: Catalogue): void {
  let room = MAX_MENU_SAKES - [...offers.values()].filter(({ onMenu }) => onMenu).length;

  for (const planned of plan.sakes) {
    const { row, before, after, sakeEdit } = planned;
    const firstPour = !before?.offer.items.length && after.offer.items.some(isInStock);
    if (firstPour && sakeEdit.offer.onMenu === null) revise(planned, { onMenu: true });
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
