import { readOut } from '../drafts';
import { changesIn, sameFieldsOf, type BreweryFields } from '../fields';
import { lacksReading } from '../names';
import { EMPTY_LEXICON, type Lexicon } from '../readings/words';
import type { SheetOutline } from '../sheet/types';
import { joinsMenu } from './offers';
import { changesSake, changesSomething } from './plan';
import type {
  Catalogue,
  ImportPlan,
  ImportPreview,
  Listed,
  Listing,
  ListingParts,
  MenuListing,
  PlannedSake,
  PreviewedChange,
} from './types';

/** More than anyone scrolls through, and small enough for a bar's Wi-Fi. */
const MOST_LISTED = 2000;

const listed = <Item>(items: Item[]): Listed<Item> => ({
  count: items.length,
  first: items.slice(0, MOST_LISTED),
});

function previewSake(
  { row, before, after, sakeEdit, breweryEdit }: PlannedSake,
  { breweries }: Catalogue,
): PreviewedChange {
  const { breweryId, ...fields } = sakeEdit.fields;
  const { nameJa, nameEn, prefecture } = after.brewery;
  const moved = breweryId ? changesIn(before?.brewery ?? {}, { nameJa, nameEn, prefecture }) : {};
  const founded = !breweries.has(breweryEdit.breweryId) && breweryEdit.fields;
  const repriced = sakeEdit.offer.servings.map(({ servingMl }) => servingMl);
  const { onMenu, stockMl } = after.offer;
  const offerChanges = changesIn(before?.offer ?? {}, { onMenu, stockMl });
  const partsOf = ({ sake, brewery, offer }: Listing): ListingParts => ({
    sake: sameFieldsOf(sake, fields),
    brewery: sameFieldsOf(brewery, { ...moved, ...founded }),
    offer: {
      ...sameFieldsOf(offer, offerChanges),
      items: offer.items.filter((item) => repriced.includes(item.servingMl)),
    },
  });
  return {
    row,
    nameJa: after.sake.nameJa,
    nameEn: after.sake.nameEn,
    before: before && partsOf(before),
    after: partsOf(after),
  };
}

/** A change to one of the bar's breweries reaches all its sakes, so it is listed by itself. */
function previewBreweries({ sakes }: ImportPlan, { breweries }: Catalogue): PreviewedChange[] {
  const changes = new Map<string, PreviewedChange>();
  for (const { row, breweryEdit } of sakes) {
    const stored = breweries.get(breweryEdit.breweryId);
    if (!stored || Object.keys(breweryEdit.fields).length === 0) continue;
    const earlier = changes.get(stored.id);
    const brewery = { ...earlier?.after.brewery, ...breweryEdit.fields };
    changes.set(stored.id, {
      row: earlier?.row ?? row,
      nameJa: stored.nameJa,
      nameEn: stored.nameEn,
      before: { brewery: sameFieldsOf<BreweryFields>(stored, brewery) },
      after: { brewery },
    });
  }
  return [...changes.values()];
}

const onMenu = (
  { sakeEdit, after: { sake, brewery, offer } }: PlannedSake,
  lexicon: Lexicon,
): MenuListing => ({
  sake: { ...sake, ...readOut(sake, lexicon), id: sakeEdit.sakeId },
  brewery: { prefecture: brewery.prefecture },
  offer,
});

export function previewOf(
  outline: SheetOutline,
  plan: ImportPlan,
  catalogue: Catalogue,
  lexicon = EMPTY_LEXICON,
): ImportPreview {
  const touched = plan.sakes.filter(changesSake);
  const previews = touched.map((planned) => previewSake(planned, catalogue));
  const breweryIds = new Set(plan.sakes.map(({ breweryEdit }) => breweryEdit.breweryId));
  return {
    ...outline,
    questions: plan.questions,
    archivedIds: plan.sakes.flatMap(({ foundArchived, sakeEdit }) => (foundArchived ? sakeEdit.sakeId : [])),
    menu: listed(
      touched.filter(({ after }) => after.offer.onMenu).map((planned) => onMenu(planned, lexicon)),
    ),
    added: listed(previews.filter(({ before }) => !before)),
    changed: listed([...previewBreweries(plan, catalogue), ...previews.filter(({ before }) => before)]),
    problems: listed(plan.problems),
    adjustments: listed(plan.adjustments),
    toSave: plan.sakes.filter(changesSomething).length,
    unchanged: plan.sakes.filter((planned) => !changesSake(planned) && !planned.foundArchived).length,
    newBreweries: [...breweryIds].filter((id) => !catalogue.breweries.has(id)).length,
    joiningMenu: plan.sakes.filter(joinsMenu).length,
    keptStock: plan.sakes.filter(({ keptStock }) => keptStock).length,
    withoutReading: plan.sakes.filter(({ after: { sake } }) =>
      lacksReading({ ...sake, ...readOut(sake, lexicon) }),
    ).length,
  };
}
