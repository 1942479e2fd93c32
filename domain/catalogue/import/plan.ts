import { emptyOffer } from '../../menu/offers';
import { NO_OFFER_EDIT } from '../edits';
import { BLANK_BREWERY, BLANK_SAKE, changesIn, type SakeFields } from '../fields';
import { designationIn } from '../sheet/terms';
import type { Entry, Sheet } from '../sheet/types';
import { BreweryRegister } from './breweries';
import { asWritten, nameKey } from './compare';
import { matchSakes } from './match';
import { planMenu, planOffer } from './offers';
import type { Catalogue, ImportPlan, PlannedSake, StoredSake } from './types';

const identityKey = (sake: SakeFields): string =>
  [nameKey(sake.nameJa || sake.nameEn), sake.breweryId, sake.designation, sake.polishingRatio].join('|');

/** A sake may take several rows, one for each size. Any other repeat is a clash. */
const addsSizes = (entry: Entry, earlier: Entry[]): boolean =>
  entry.servings.length > 0 &&
  earlier.every(
    ({ servings }) =>
      servings.length > 0 && servings.every((a) => entry.servings.every((b) => a.servingMl !== b.servingMl)),
  );

/**
 * Decides what a sheet would do to the catalogue. `idFrom` must always give the same id for the same seed, so that
 * two runs of one import that overlap still write the same records.
 */
export function planImport(sheet: Sheet, catalogue: Catalogue, idFrom: (seed: string) => string): ImportPlan {
  const plan: ImportPlan = { sakes: [], problems: [...sheet.problems], adjustments: [...sheet.adjustments] };
  const newId = (seed: string): string => {
    const id = idFrom(seed);
    return catalogue.sakes.has(id) || catalogue.breweries.has(id) ? newId(id) : id;
  };
  const breweries = new BreweryRegister([...catalogue.breweries.values()], newId);
  const statesDesignations = sheet.columns.some(({ field }) => field === 'designation');

  function describe({ sake: said }: Entry, stored: StoredSake | undefined, breweryId: string) {
    const named = statesDesignations || stored ? null : designationIn(said.nameJa ?? said.nameEn ?? '');
    const wanted = { ...said, ...(named && { designation: named }), breweryId };
    const fields = changesIn<SakeFields>(stored ?? BLANK_SAKE, wanted, asWritten);
    const sake = { ...(stored ?? BLANK_SAKE), ...fields };
    return { sakeId: stored?.id ?? newId(identityKey(sake)), sake, fields };
  }

  const seen = new Map<string, { planned: PlannedSake; entries: Entry[] }>();
  const matches = matchSakes(sheet.entries, catalogue);
  const pricing = { plan, includeTax: sheet.pricesIncludeTax ?? false, idFrom };

  sheet.entries.forEach((entry, index) => {
    const wholeRow = { row: entry.row, column: '', value: entry.sake.nameJa ?? entry.sake.nameEn ?? '' };
    const [stored, rival] = matches[index] ?? [];
    if (rival) return plan.problems.push({ code: 'ambiguous', ...wholeRow });

    const breweryId = breweries.idOf(entry.brewery, stored?.breweryId);
    const { sakeId, sake, fields } = describe(entry, stored, breweryId);
    const earlier = seen.get(stored ? sakeId : identityKey(sake));
    if (earlier && !addsSizes(entry, earlier.entries)) {
      return plan.problems.push({ code: 'clash', ...wholeRow, details: { otherRow: earlier.planned.row } });
    }
    if (earlier) {
      earlier.entries.push(entry);
      return planOffer(earlier.planned, entry, pricing);
    }

    const offer = catalogue.offers.get(sakeId) ?? emptyOffer(sakeId);
    const storedBrewery = catalogue.breweries.get(stored?.breweryId ?? '') ?? BLANK_BREWERY;
    const { brewery, changes } = breweries.learn(breweryId, entry.brewery);
    const planned: PlannedSake = {
      row: entry.row,
      before: stored ? { sake: stored, brewery: storedBrewery, offer } : null,
      after: { sake, brewery, offer },
      sakeEdit: { sakeId, fields, offer: NO_OFFER_EDIT },
      breweryEdit: { breweryId, fields: changes },
      keptStock: false,
    };
    const group = { planned, entries: [entry] };
    seen.set(sakeId, group).set(identityKey(sake), group);
    plan.sakes.push(planned);
    planOffer(planned, entry, pricing);
  });

  planMenu(plan, catalogue);
  for (const remarks of [plan.problems, plan.adjustments]) remarks.sort((a, b) => a.row - b.row);
  return plan;
}

export const changesSomething = ({ before, after, sakeEdit, breweryEdit }: PlannedSake): boolean =>
  Object.keys({ ...sakeEdit.fields, ...breweryEdit.fields }).length > 0 ||
  sakeEdit.offer.servings.length > 0 ||
  before?.offer.onMenu !== after.offer.onMenu;
