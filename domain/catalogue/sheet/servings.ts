import type { NumberSchema } from 'yup';
import { priceJpy, servingMl } from '../../menu/offers';
import { MAX_STOCK_ML, MAX_STOCK_SERVINGS } from '../../menu/stock';
import type { Range } from '../fields';
import { saysTaxIncluded } from './headings';
import { isForeignMoney, numberReader, priceReader, sizesIn, type CellReader } from './numbers';
import type { Row } from './Row';
import type { SheetServing } from './types';
import { plain } from './words';

function rangeOf(schema: NumberSchema): Range {
  const { tests } = schema.describe();
  const limit = (name: 'min' | 'max') => Number(tests.find((test) => test.name === name)?.params?.[name]);
  return [limit('min'), limit('max')];
}

const readPrice = priceReader(rangeOf(priceJpy()));
const readMl = numberReader({ range: rangeOf(servingMl()), whole: 'exact' });
const readCount = numberReader({
  range: [0, MAX_STOCK_SERVINGS],
  units: /残り?|杯|glass(es)?|servings?/g,
  whole: 'exact',
});

export const readStockMl = numberReader({ range: [0, MAX_STOCK_ML], units: /ml/g, whole: 'exact' });

const readSize: CellReader<number> = (cell) => readMl(sizesIn(cell).join('/') || cell);

/** あり and 3本 do not say how many glasses can be poured. */
const readStock: CellReader<number> = (cell) => {
  if (/^(なし|無し?|売り?切れ?|品切れ?|完売|欠品|none|sold ?out|out of stock)$/.test(plain(cell)))
    return { value: 0 };
  const count = readCount(cell);
  return count.problem && count.problem !== 'out_of_range' ? { problem: 'not_count' } : count;
};

/** A price is for the size in its heading, else the size in its row, else the one that staff chose. */
export function readServings(row: Row, defaultMl: number): SheetServing[] {
  const rowMl = row.cellsOf('servingMl').length > 0 ? row.valueOf('servingMl', readSize) : defaultMl;
  const servings: SheetServing[] = [];
  const sized = (ml: number | undefined) => servings.find((serving) => serving.servingMl === ml);
  const columns = row.columns.filter(({ field }) => field === 'price');
  const columnFor = (ml: number | null) => columns.find((column) => column.servingMl === ml);

  for (const cell of row.cellsOf('price')) {
    const ml = cell.column.servingMl ?? rowMl;
    const price = row.read(
      cell,
      isForeignMoney(cell.column.heading) ? () => ({ problem: 'not_yen' }) : readPrice,
    );
    if (price === undefined || ml === undefined) continue;
    const includesTax = saysTaxIncluded(cell.text) ?? cell.column.includesTax;
    // One column prices a size in every row, or a bottle's price would stand in wherever a glass has none.
    if ((columnFor(ml) ?? columnFor(null)) !== cell.column) row.report(cell, 'two_prices', { ml });
    else servings.push({ servingMl: ml, price, includesTax, priceColumn: cell.column.heading, stock: null });
  }

  for (const cell of row.cellsOf('stock')) {
    const stock = row.read(cell, readStock);
    const onlySize = servings.length === 1 ? servings[0]?.servingMl : undefined;
    const serving = sized(cell.column.servingMl ?? onlySize);
    if (stock === undefined) continue;
    if (serving) serving.stock = stock;
    else row.report(cell, 'no_price');
  }
  return servings;
}
