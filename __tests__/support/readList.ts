import { changesSomething } from '../../domain/catalogue/import/plan';
import type { ImportPlan } from '../../domain/catalogue/import/types';
import { unansweredIn } from '../../domain/catalogue/sheet/priceColumns';
import { isDoubtful, type SheetChoices } from '../../domain/catalogue/sheet/types';
import { planFile } from '../../functions/src/catalogue/importFile';
import type { SheetFile } from '../../functions/src/catalogue/tables';
import { csv } from './sheets';

/** What a file would put into an empty catalogue. */
export async function read(file: SheetFile, choices?: Partial<SheetChoices>) {
  const { sakes, problems, adjustments, outline } = await planFile(file, choices);
  const listings = sakes.map(({ after: { sake, brewery, offer } }) => ({
    ...sake,
    brewery,
    prices: Object.fromEntries(offer.items.map((item) => [item.servingMl, item.priceJpy])),
    stock: offer.items.map((item) => item.stockServings),
  }));
  const asked = outline.columns.filter(isDoubtful).map(({ heading }) => heading);
  return { listings, problems, adjustments, asked, unanswered: unansweredIn(outline.columns, outline) };
}

export const verdicts = ({ sakes }: ImportPlan) =>
  sakes.map((planned) => (planned.before ? (changesSomething(planned) ? 'changed' : 'same') : 'new'));

export const readCell = (heading: string, cell: string) => read(csv(`酒名,${heading}`, `雪灯,"${cell}"`));
