import { createHash } from 'node:crypto';
import type { BreweryEdit } from '../../../domain/catalogue/edits';
import { changesSomething, planImport } from '../../../domain/catalogue/import/plan';
import { previewOf } from '../../../domain/catalogue/import/preview';
import {
  EMPTY_CATALOGUE,
  NO_CHOICES,
  type Catalogue,
  type ImportChoices,
  type ImportPreview,
  type PlannedSake,
} from '../../../domain/catalogue/import/types';
import { unansweredIn } from '../../../domain/catalogue/sheet/priceColumns';
import { readSheet } from '../../../domain/catalogue/sheet/readSheet';
import { namesSakes } from '../../../domain/catalogue/sheet/types';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Database, Reader } from '../database';
import { readMenu } from '../menu/offers';
import { applyEdits } from './edits';
import { readCatalogue } from './readCatalogue';
import { readLexicon } from './readings/lexicon';
import { readTables, type SheetFile } from './tables';

/** All writes share one order, so an import commits little at a time and lets guests' orders in between. */
const SAKES_PER_COMMIT = 40;
/** Changed sakes lie scattered, and each one rewrites a whole pack. */
const CHANGED_SAKE_WEIGHT = 5;

const idFrom = (seed: string): string =>
  createHash('sha256')
    .update(seed)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

async function readAndPlan(file: SheetFile, choices: ImportChoices, catalogue: Catalogue, now: Instant) {
  const sheet = readSheet(await readTables(file), choices, now);
  const { entries, problems, adjustments, ...outline } = sheet;
  return { ...planImport(sheet, catalogue, choices, idFrom), outline };
}

/** What a file would do to a catalogue; by default, to an empty one. */
export async function planFile(
  file: SheetFile,
  choices: Partial<ImportChoices> = {},
  catalogue = EMPTY_CATALOGUE,
  now = Date.now(),
) {
  const plan = await readAndPlan(file, { ...NO_CHOICES, ...choices }, catalogue, now);
  return plan.outline.columns.some(namesSakes) ? plan : refuse('sheet_without_names');
}

export async function previewFile(
  db: Reader,
  file: SheetFile,
  choices: ImportChoices,
  now: Instant,
): Promise<ImportPreview> {
  const [catalogue, lexicon] = await Promise.all([readCatalogue(db), readLexicon(db)]);
  const plan = await readAndPlan(file, choices, catalogue, now);
  return previewOf(plan.outline, plan, catalogue, lexicon);
}

function* commitsOf(sakes: PlannedSake[]): Generator<PlannedSake[]> {
  let start = 0;
  let weight = 0;
  for (const [index, { before }] of sakes.entries()) {
    weight += before ? CHANGED_SAKE_WEIGHT : 1;
    if (weight < SAKES_PER_COMMIT && index < sakes.length - 1) continue;
    yield sakes.slice(start, index + 1);
    [start, weight] = [index + 1, 0];
  }
}

function breweryEditsOf(sakes: PlannedSake[]): BreweryEdit[] {
  const edits = new Map<string, BreweryEdit>();
  for (const { breweryId, fields } of sakes.map(({ breweryEdit }) => breweryEdit)) {
    edits.set(breweryId, { breweryId, fields: { ...edits.get(breweryId)?.fields, ...fields } });
  }
  return [...edits.values()];
}

/** Imports a file, or with `fromRow` and `most` a part of it. Each run plans afresh, so a repeat does no harm. */
export async function importFile(
  db: Database,
  file: SheetFile,
  choices: Partial<ImportChoices>,
  { fromRow = 1, most = Infinity, now = Date.now() } = {},
) {
  const catalogue = await readCatalogue(db);
  const { sakes, problems, questions, outline } = await planFile(file, choices, catalogue, now);
  if (unansweredIn(outline.columns, outline).length > 0 || questions.some(({ answer }) => !answer))
    refuse('sheet_unanswered');

  const waiting = sakes.filter((planned) => planned.row >= fromRow && changesSomething(planned));
  const step = waiting.slice(0, most);
  for (const commit of commitsOf(step)) {
    const edits = {
      sakes: commit.map(({ sakeEdit, qrTokens }) => ({ ...sakeEdit, qrTokens })),
      breweries: breweryEditsOf(commit),
    };
    await db.atomically(async (tx) => {
      const [menu] = await Promise.all([readMenu(tx), applyEdits(tx, edits, now)]);
      if (menu.pricesIncludeTax !== catalogue.pricesIncludeTax) refuse('pricing_switched');
    });
  }
  return { saved: step.length, nextRow: waiting[step.length]?.row ?? null, problems };
}
