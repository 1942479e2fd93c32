// Reads a sake list as Import would, with no server, and prints its sakes and problems as JSON.

import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createInstance } from 'i18next';
import { readOut } from '../domain/catalogue/drafts';
import type { PlannedSake } from '../domain/catalogue/import/types';
import { unansweredIn } from '../domain/catalogue/sheet/priceColumns';
import { isDoubtful, type Remark, type SheetOutline } from '../domain/catalogue/sheet/types';
import { styleOf } from '../domain/catalogue/vocabulary';
import { Refused } from '../domain/refusal';
import { planFile } from '../functions/src/catalogue/importFile';
import { SUGGESTED } from '../functions/src/catalogue/readings/lexicon';
import { en } from '../src/i18n/en';
import { refusalText } from '../src/i18n/messages';
import { columnQuestion, remarkPlace, remarkText } from '../src/utils/importRemarks';

const USAGE = 'Usage: npm run catalogue:check -- FILE [--tax-included]';

const i18n = createInstance();

/** As though staff had confirmed every suggestion. */
const AS_SUGGESTED = { answered: SUGGESTED, suggested: SUGGESTED };

function describeSake({ after: { sake, brewery, offer } }: PlannedSake) {
  const { breweryId, ...fields } = sake;
  return {
    ...fields,
    ...(!sake.reading && { suggestedRomaji: readOut(sake, AS_SUGGESTED).romaji }),
    style: styleOf(sake.designation),
    brewery: brewery.nameJa || brewery.nameEn,
    prefecture: brewery.prefecture,
    onMenu: offer.onMenu,
    servings: offer.items.map(({ id, sakeId, ...serving }) => serving),
  };
}

const describeRemark = (remark: Remark) => ({
  ...remark,
  message: `${remarkPlace(i18n.t, remark)}: ${remarkText(i18n.t, remark)}`,
});

/** In the app, staff see these and may choose otherwise. */
const describeLeftOut = ({ tableName, tableNames, columns }: SheetOutline) => ({
  sheets: tableNames.filter((name) => name !== tableName),
  columns: columns.flatMap(({ field, heading, sample }) => (!field && sample ? heading : [])),
});

/** What the app would ask before importing. Here a doubtful column stays out, and a price is for 90 ml before tax. */
const describeQuestions = (outline: SheetOutline) => [
  ...outline.columns.filter(isDoubtful).map((column) => ({
    code: 'column',
    column: column.heading,
    message: columnQuestion(i18n.t, column),
  })),
  ...unansweredIn(outline.columns, outline).map((code) => ({
    code,
    message: i18n.t(`catalogue.import.prices.${code}`),
  })),
];

async function main(): Promise<void> {
  await i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'tax-included': { type: 'boolean' } },
  });
  const [name] = positionals;
  if (!name || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts from the project's root, wherever it was called.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', name));
  const plan = await planFile({ name, bytes }, { pricesIncludeTax: values['tax-included'] ?? null });
  const report = {
    sakes: plan.sakes.map(describeSake),
    problems: plan.problems.map(describeRemark),
    adjustments: plan.adjustments.map(describeRemark),
    leftOut: describeLeftOut(plan.outline),
    questions: describeQuestions(plan.outline),
  };
  console.log(JSON.stringify(report, null, 2));
}

main().catch((error: Error) => {
  console.error(error instanceof Refused ? refusalText(i18n.t, error.refusal) : error.message);
  process.exitCode = 1;
});
