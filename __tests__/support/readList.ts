import type { SheetChoices } from '../../domain/catalogue/sheet/types';
import { planFile } from '../../functions/src/catalogue/importFile';
import type { SheetFile } from '../../functions/src/catalogue/tables';
import { csv } from './sheets';

/** What a file would put into an empty catalogue. */
export async function read(file: SheetFile, choices?: Partial<SheetChoices>) {
  const { sakes, problems, adjustments } = await planFile(file, choices);
  const listings = sakes.map(({ after: { sake, brewery, offer } }) => ({
    ...sake,
    brewery,
    prices: Object.fromEntries(offer.items.map((item) => [item.servingMl, item.priceJpy])),
    stock: offer.items.map((item) => item.stockServings),
  }));
  return { listings, problems, adjustments };
}

export const readCell = (heading: string, cell: string) => read(csv(`酒名,${heading}`, `雪灯,"${cell}"`));
