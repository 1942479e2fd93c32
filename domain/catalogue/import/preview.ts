import { changesIn, sameFieldsOf } from '../fields';
import { lacksReading } from '../names';
import type { Sheet } from '../sheet/types';
import { joinsMenu } from './offers';
import { changesSomething } from './plan';
import type {
  Catalogue,
  ImportPlan,
  ImportPreview,
  Listed,
  Listing,
  ListingParts,
  PlannedSake,
  PreviewedSake,
} from './types';

/** More than anyone scrolls through, and small enough for a bar's Wi-Fi. */
const MOST_LISTED = 2000;

const listed = <Item, Shown>(items: Item[], show: (item: Item) => Shown): Listed<Shown> => ({
  count: items.length,
  first: items.slice(0, MOST_LISTED).map(show),
});

function previewSake({ row, before, after, sakeEdit, breweryEdit }: PlannedSake): PreviewedSake {
  const { breweryId, ...fields } = sakeEdit.fields;
  const { nameJa, nameEn, prefecture } = after.brewery;
  const moved = breweryId ? changesIn(before?.brewery ?? {}, { nameJa, nameEn, prefecture }) : {};
  const repriced = sakeEdit.offer.servings.map(({ servingMl }) => servingMl);
  const partsOf = ({ sake, brewery, offer }: Listing): ListingParts => ({
    sake: sameFieldsOf(sake, fields),
    brewery: sameFieldsOf(brewery, { ...moved, ...breweryEdit.fields }),
    prices: Object.fromEntries(
      offer.items
        .filter((item) => repriced.includes(item.servingMl))
        .map((item) => [item.servingMl, item.priceJpy]),
    ),
    ...(before?.offer.onMenu !== after.offer.onMenu && { onMenu: offer.onMenu }),
  });
  return {
    row,
    nameJa: after.sake.nameJa,
    nameEn: after.sake.nameEn,
    before: before && partsOf(before),
    after: partsOf(after),
  };
}

export function previewOf(sheet: Sheet, plan: ImportPlan, catalogue: Catalogue): ImportPreview {
  const { entries, problems, adjustments, ...outline } = sheet;
  const added = plan.sakes.filter(({ before }) => !before);
  const changed = plan.sakes.filter((planned) => planned.before && changesSomething(planned));
  const breweryIds = new Set(plan.sakes.map(({ breweryEdit }) => breweryEdit.breweryId));
  return {
    ...outline,
    added: listed(added, previewSake),
    changed: listed(changed, previewSake),
    problems: listed(plan.problems, (problem) => problem),
    adjustments: listed(plan.adjustments, (adjustment) => adjustment),
    unchanged: plan.sakes.length - added.length - changed.length,
    newBreweries: [...breweryIds].filter((id) => !catalogue.breweries.has(id)).length,
    joiningMenu: plan.sakes.filter(joinsMenu).length,
    keptStock: plan.sakes.filter(({ keptStock }) => keptStock).length,
    withoutReading: plan.sakes.filter(({ after }) => lacksReading(after.sake)).length,
  };
}
