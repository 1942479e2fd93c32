import { emptyOffer } from '../../menu/offers';
import { NO_OFFER_EDIT } from '../edits';
import { BLANK_BREWERY, BLANK_SAKE, changesIn, type SakeFields } from '../fields';
import { designationIn } from '../sheet/terms';
import type { Entry, Sheet } from '../sheet/types';
import { BreweryRegister } from './breweries';
import { asWritten, nameKey } from './compare';
import { matchSakes } from './match';
import { planMenu, planOffer, pricesAgree, type PriceTerms } from './offers';
import type { Catalogue, ImportChoices, ImportPlan, PlannedSake, StoredSake } from './types';

const identityKey = (sake: SakeFields): string =>
  [nameKey(sake.nameJa || sake.nameEn), sake.breweryId, sake.designation, sake.polishingRatio].join('|');

/** A sake may take several rows, one for each size. Any other repeat is a clash. */
const addsSizes = (entry: Entry, earlier: Entry[]): boolean =>
  entry.servings.length > 0 &&
  earlier.every(
    ({ servings }) =>
      servings.length > 0 && servings.every((a) => entry.servings.every((b) => a.servingMl !== b.servingMl)),
  );

const wholeRow = ({ row, sake }: Entry) => ({ row, column: '', value: sake.nameJa ?? sake.nameEn ?? '' });

/**
 * Decides what a sheet would do to the catalogue. `idFrom` must always give the same id for the same seed, so that
 * two runs of one import that overlap still write the same records.
 */
export function planImport(
  sheet: Sheet,
  catalogue: Catalogue,
  choices: ImportChoices,
  idFrom: (seed: string) => string,
): ImportPlan {
  const plan: ImportPlan = {
    sakes: [],
    questions: [],
    problems: [...sheet.problems],
    adjustments: [...sheet.adjustments],
  };
  const newId = (seed: string): string => {
    const id = idFrom(seed);
    return catalogue.sakes.has(id) || catalogue.breweries.has(id) ? newId(id) : id;
  };
  const breweries = new BreweryRegister([...catalogue.breweries.values()], sheet.entries, newId);
  const statesDesignations = sheet.columns.some(({ field }) => field === 'designation');
  const restoredIds = new Set(choices.restoredIds);
  const tokensOf = labelKeeper(sheet.entries, catalogue);
  const terms: PriceTerms = { catalogue, sheetIncludesTax: sheet.pricesIncludeTax ?? false };

  function describe({ sake: said }: Entry, stored: StoredSake | null, breweryId: string) {
    const named = statesDesignations || stored ? null : designationIn(said.nameJa ?? said.nameEn ?? '');
    const restored = stored && restoredIds.has(stored.id) && { archived: false };
    const wanted = { ...restored, ...said, ...(named && { designation: named }), breweryId };
    const fields = changesIn<SakeFields>(stored ?? BLANK_SAKE, wanted, asWritten);
    return { sake: { ...(stored ?? BLANK_SAKE), ...fields }, fields };
  }

  function reportCell(
    code: 'sake_differs' | 'brewery_differs',
    entry: Entry,
    field: string,
    otherRow: number,
  ) {
    const column = sheet.columns.find((each) => each.field === field)?.heading ?? '';
    plan.problems.push({ code, ...wholeRow(entry), column, details: { otherRow } });
  }

  const mergedAway = new Map(
    catalogue.merged.map((sake) => [identityKey(sake), catalogue.sakes.get(sake.mergedInto ?? '')]),
  );
  const seen = new Map<string, { planned: PlannedSake; entries: Entry[] }>();

  function planRow(entry: Entry, stored: StoredSake | null): void {
    const breweryId = breweries.idOf(entry.brewery, stored?.breweryId);
    const { sake, fields } = describe(entry, stored, breweryId);
    const kept = !stored && mergedAway.get(identityKey(sake));
    if (kept) {
      plan.problems.push({
        code: 'merged',
        ...wholeRow(entry),
        details: { kept: kept.nameJa || kept.nameEn },
      });
      return;
    }
    // Exported twins differ in nothing but their labels.
    const qrTokens = stored ? [] : tokensOf(entry);
    const identity = [identityKey(sake), ...qrTokens].join('|');
    const sakeId = stored?.id ?? newId(identity);
    const earlier = seen.get(stored ? sakeId : identity);

    if (earlier) {
      const { row: otherRow, after } = earlier.planned;
      if (!addsSizes(entry, earlier.entries)) {
        plan.problems.push({ code: 'clash', ...wholeRow(entry), details: { otherRow } });
        return;
      }
      const { nameJa, ...unread } = changesIn<SakeFields>(after.sake, entry.sake, asWritten);
      for (const field of Object.keys(unread)) reportCell('sake_differs', entry, field, otherRow);
      earlier.entries.push(entry);
      return planOffer(plan, earlier.planned, entry, terms, idFrom);
    }

    const offer = catalogue.offers.get(sakeId) ?? emptyOffer(sakeId);
    const storedBrewery = catalogue.breweries.get(stored?.breweryId ?? '') ?? BLANK_BREWERY;
    const { brewery, changes, disputes } = breweries.learn(breweryId, entry);
    for (const { field, otherRow } of disputes) reportCell('brewery_differs', entry, field, otherRow);
    const planned: PlannedSake = {
      row: entry.row,
      before: stored && { sake: stored, brewery: storedBrewery, offer },
      after: { sake, brewery, offer },
      sakeEdit: { sakeId, fields, offer: NO_OFFER_EDIT },
      breweryEdit: { breweryId, fields: changes },
      qrTokens,
      keptStock: false,
      foundArchived: stored?.archived === true && entry.sake.archived === undefined,
    };
    if (sake.archived && (planned.foundArchived || entry.onMenu))
      plan.problems.push({ code: 'archived', ...wholeRow(entry) });
    const group = { planned, entries: [entry] };
    seen.set(sakeId, group).set(identity, group);
    plan.sakes.push(planned);
    planOffer(plan, planned, entry, terms, idFrom);
  }

  const matches = matchSakes(sheet.entries, catalogue, choices.matches, (entry, sakeId) =>
    pricesAgree(entry, sakeId, terms),
  );
  sheet.entries.forEach((entry, index) => {
    const { sake, choices: candidates = [] } = matches[index] ?? {};
    if (candidates.length > 0) {
      const { nameJa, nameEn, designation, polishingRatio } = { ...BLANK_SAKE, ...entry.sake };
      const { historyJa, historyEn, founded, ...brewery } = { ...BLANK_BREWERY, ...entry.brewery };
      plan.questions.push({
        row: entry.row,
        sake: { nameJa, nameEn, designation, polishingRatio },
        brewery,
        sakeIds: candidates.map(({ id }) => id),
        answer: sake === undefined ? null : { row: entry.row, sakeId: sake && sake.id },
      });
    }
    if (sake === undefined) plan.problems.push({ code: 'ambiguous', ...wholeRow(entry) });
    else planRow(entry, sake);
  });

  planMenu(plan, catalogue, sheet.columns);
  for (const remarks of [plan.problems, plan.adjustments]) remarks.sort((a, b) => a.row - b.row);
  return plan;
}

/** The QR tokens that a new sake keeps: those that no sake has, unless an earlier row gives them to another. */
function labelKeeper(entries: Entry[], { sakes, merged }: Catalogue): (entry: Entry) => string[] {
  const taken = new Set([...sakes.values(), ...merged].map(({ qrToken }) => qrToken));
  const holders = new Map<string, string>();
  const holderOf = ({ sake: { nameJa, nameEn, designation, polishingRatio }, brewery }: Entry) =>
    [nameJa, nameEn, designation, polishingRatio, brewery.nameJa, brewery.nameEn, brewery.prefecture].join(
      '|',
    );
  for (const entry of entries) {
    for (const token of entry.qrTokens ?? []) if (!holders.has(token)) holders.set(token, holderOf(entry));
  }
  return (entry) =>
    (entry.qrTokens ?? []).filter((token) => !taken.has(token) && holders.get(token) === holderOf(entry));
}

export const changesSake = ({ before, after, sakeEdit }: PlannedSake): boolean =>
  Object.keys(sakeEdit.fields).length > 0 ||
  sakeEdit.offer.servings.length > 0 ||
  before?.offer.stockMl !== after.offer.stockMl ||
  before.offer.onMenu !== after.offer.onMenu;

export const changesSomething = (planned: PlannedSake): boolean =>
  changesSake(planned) || Object.keys(planned.breweryEdit.fields).length > 0;
