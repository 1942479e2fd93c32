import type { NumberSchema } from 'yup';
import { putFirst } from '../../lists';
import { priceJpy, servingMl } from '../../menu/offers';
import { MAX_STOCK_ML, MAX_STOCK_SERVINGS } from '../../menu/stock';
import { shownPrice } from '../../orders/totals';
import type { Range } from '../fields';
import { numberReader, sizesIn, type CellReader } from './numbers';
import { taxOf } from './priceColumns';
import type { Row } from './Row';
import { namesGlass, namesOtherSize, suitsCaption } from './servingHeadings';
import { saysTaxIncluded, withoutTaxWords } from './tax';
import type { SheetServing } from './types';
import { plain, squeezed } from './words';

function rangeOf(schema: NumberSchema): Range {
  const { tests } = schema.describe();
  const limit = (name: 'min' | 'max') => Number(tests.find((test) => test.name === name)?.params?.[name]);
  return [limit('min'), limit('max')];
}

const isForeignMoney = (text: string): boolean =>
  /[$€£₩]|ドル|\b(usd|eur|gbp|aud|cad|sgd|hkd)\b/.test(plain(text));

/** Anything less is probably dollars, or 1,200 split at its comma. */
const LOWEST_LIKELY_JPY = 100;

// Shift_JIS has its yen sign where ASCII has the backslash.
const readYen = numberReader({
  range: rangeOf(priceJpy()),
  units: /[¥\\円]|jpy|yen|\( *\)|-$/g,
  whole: 'exact',
});

const readPrice: CellReader<number> = (cell) => {
  if (isForeignMoney(cell)) return { problem: 'not_yen' };
  const text = withoutTaxWords(cell);
  // Two prices in one cell must not run together as 500,900.
  if (/\d{3}[^\d.,e]+\d/.test(text)) return { problem: 'not_number' };
  // 1.000 is a thousand in much of Europe.
  if (/^\D*\d{1,3}\.\d{3}\D*$/.test(text)) return { problem: 'not_whole' };
  const price = readYen(text);
  return price.value && price.value < LOWEST_LIKELY_JPY ? { problem: 'low_price' } : price;
};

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

/** A till's export says 内税 or 外税 in a column of its own. Among other sums, that may be about any of them. */
function taxBeside({ unread, columns }: Row): boolean | null {
  if (columns.some(({ field, perhaps }) => !field && perhaps === 'price')) return null;
  return saysTaxIncluded(unread.filter((cell) => !squeezed(withoutTaxWords(cell))).join(' '));
}

/** A price is for the size in its heading, else the size in its row, else the one that staff chose. */
function readPrices(row: Row, defaultMl: number) {
  const hasSizes = row.columns.some(({ field }) => field === 'servingMl');
  const rowMl = row.valueOf('servingMl', readSize);
  const names = [...row.cellsOf('nameJa'), ...row.cellsOf('nameEn')].map(({ text }) => text);
  // The price of "雪灯 720ml", or of anything under 【ボトル】, may be a bottle's.
  const isContradicted = () =>
    namesOtherSize(names, row.unread, defaultMl) ||
    (row.sizeCaption !== '' && !suitsCaption(defaultMl, row.sizeCaption));
  const chosenMl = (heading: string) => (namesGlass(heading) || !isContradicted() ? defaultMl : undefined);
  return row.cellsOf('price').flatMap((cell) => {
    const { heading, servingMl: headingMl } = cell.column;
    const price = row.read(cell, isForeignMoney(heading) ? () => ({ problem: 'not_yen' }) : readPrice);
    if (price === undefined) return [];
    const ml = headingMl ?? (hasSizes ? rowMl : chosenMl(heading));
    if (ml === undefined) row.report(cell, 'no_size');
    const includesTax = saysTaxIncluded(cell.text) ?? taxOf(cell.column, row.columns) ?? taxBeside(row);
    return ml === undefined ? [] : { cell, servingMl: ml, price, includesTax };
  });
}

type Price = Pick<SheetServing, 'price' | 'includesTax'>;

/** Owners round a price with tax to a multiple of this. */
const ROUNDING_JPY = 10;

const isSamePrice = (taken: Price, other: Price): boolean =>
  taken.price === other.price ||
  (taken.includesTax !== other.includesTax &&
    Math.abs(taken.price - shownPrice(other.price, { pricesIncludeTax: false })) < ROUNDING_JPY);

export function readServings(row: Row, defaultMl: number): SheetServing[] {
  const prices = putFirst(readPrices(row, defaultMl), ({ includesTax }) => includesTax === true);
  const servings: SheetServing[] = [];
  const sized = (ml: number | undefined) => servings.find((serving) => serving.servingMl === ml);

  for (const ml of new Set(prices.map((price) => price.servingMl))) {
    const [first, ...others] = prices.filter((price) => price.servingMl === ml);
    if (!first) continue;
    const { cell, ...taken } = first;
    const rival = others.find((other) => !isSamePrice(taken, other));
    if (rival) row.report(rival.cell, 'two_prices', { ml, other: cell.column.heading });
    else servings.push({ ...taken, priceColumn: cell.column.heading, stock: null });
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
