import { servingMl } from '../../menu/offers';
import { sizesIn, withoutSizes } from './numbers';
import { saysTaxIncluded, withoutTaxWords } from './tax';
import { madeOf, plain, squeezed, withoutHints } from './words';

// A heading sets a price, a size or a stock only if every word of it is listed here. So 仕入価格, "Staff price" and
// 在庫(本) stay out without anyone having thought of them.

interface ServingHeading {
  field: 'price' | 'stock' | 'servingMl';
  /** False if the column only resembles that, so that staff must choose it. */
  isPlain: boolean;
}

const PRICE = '(?:販売|提供)(?:単価|金額)|価格|お?値段|売り?値|売価|料金|prices?';
const GLASS = 'グラス|[1一]?杯|glass|btg|serving|pour';
/** These hold no particular amount. */
const VESSEL =
  '徳利|とっくり|お?銚子|片口|[枡升]|お?猪口|もっきり|ボトル|瓶|carafe|tokkuri|flask|masu|bottle';
const RATE = 'あたり|当た?り|per';
const JOINER = `${RATE}|の|by|the|for|of|in`;

const isPriceWording = madeOf(
  PRICE,
  GLASS,
  VESSEL,
  JOINER,
  '販売|提供|メニュー|店内|売り?|円|yen|jpy|sell(?:ing)?|menu',
);
const BOTTLE = 'ボトル|瓶|bottle';
const isSizeWording = madeOf(
  GLASS,
  VESSEL,
  JOINER,
  '[1一]?本|のみ|で|提供|販?売り?|ハーフ|フル|メニュー|リスト',
  'e?s|only|half|full|menu|list',
);
const onlyNamesSize = (text: string): boolean => isSizeWording(squeezed(withoutSizes(withoutTaxWords(text))));

const STOCK = '在庫|残|stock|inventory|left|remaining';
const isStockWording = madeOf(
  GLASS,
  JOINER,
  '現在?|在庫|残り?|数量?',
  'stock|inventory|left|remaining|(?:glasse|serving|pour)s|current|opening|count|qty',
);

const SIZE = /^((提供|グラス|[1一]杯)の?(容?量|サイズ)|(serving|pour)(size)?|glasssize)(ml)?$/;
/** Of a glass or of the bottle: only the figures beneath can tell. */
const ANY_SIZE = /^((内?容量|サイズ|量|size|volume)(ml)?|ml)$/;

const LIKE_MONEY = /価|値段|[値額]$|料金|税[込抜別]|[上下]代|ボトル$|price|cost|amount|bottle$|msrp|rrp/;
const LIKE_STOCK = /在庫|数量|[残杯]数|stock|inventory|qty|quantity/;
const LIKE_SIZE = /容量|サイズ|規格|size|(?<!by)volume/;

const LARGEST_GLASS_ML = 180;
const LARGEST_FLASK_ML = 360;
/** A smaller figure under グラス may be its millilitres, or how many are left. */
const PLAINLY_YEN = 200;

const has = (words: string, text: string): boolean => new RegExp(words).test(text);
const figureIn = (cell: string): number => Number(/\d+/.exec(plain(cell).replace(/[, ']/g, ''))?.[0]);

export const namesGlass = (heading: string): boolean => has(GLASS, plain(heading));

/** Whether a sake's name, or a cell beside it that says nothing else, speaks of a bottle or a size other than this. */
export function namesOtherSize(names: string[], cells: string[], ml: number): boolean {
  const units = cells.map((cell) => cell.replace(/^(?=[合升]$)/, '1')).filter(onlyNamesSize);
  return (
    units.some((cell) => has(`${VESSEL}|本`, withoutTaxWords(cell))) ||
    names.some((name) => /(^|[ (])(ボトル(キープ)?|徳利|bottle|carafe)\)?$/.test(plain(name))) ||
    [...names, ...units].flatMap(sizesIn).some((size) => size !== ml)
  );
}

/** Such as 【ボトル】 or "By the glass (90 ml)", written over a part of the list. */
export const isSizeCaption = (text: string): boolean =>
  onlyNamesSize(text) && (sizesIn(text).length > 0 || has(`${GLASS}|${VESSEL}`, plain(text)));

export function suitsCaption(ml: number, caption: string): boolean {
  const sizes = sizesIn(caption);
  return sizes.length > 0 ? sizes.includes(ml) : has(BOTTLE, plain(caption)) === ml > LARGEST_GLASS_ML;
}

/** The one size that a heading names, if a bar could serve it. */
export function sizeInHeading(heading: string): number | null {
  const [ml, another] = sizesIn(heading.replaceAll('_', ' '));
  return ml && !another && servingMl().isValidSync(ml) ? ml : null;
}

const namesServing = (heading: string): boolean => sizeInHeading(heading) !== null || namesGlass(heading);

function wordsOf(heading: string): string {
  const words = withoutTaxWords(withoutHints(heading));
  return squeezed(sizeInHeading(heading) ? withoutSizes(words) : words);
}

interface Column {
  heading: string;
  values: () => string[];
}

/** What a column is, taken by itself. */
function readAlone({ heading, values }: Column): ServingHeading | undefined {
  const [words, ml] = [wordsOf(heading), sizeInHeading(heading)];
  if (!ml && SIZE.test(words)) return { field: 'servingMl', isPlain: true };
  if (has(STOCK, words) && isStockWording(words)) return { field: 'stock', isPlain: true };

  // 内税 on its own heads the tax itself.
  const namesTax = saysTaxIncluded(heading) !== null && !/^[内外]税$/.test(squeezed(heading));
  if (isPriceWording(words) && (ml || namesTax || has(`${PRICE}|${GLASS}|${VESSEL}`, words))) {
    const holdsYen = () => values().length === 0 || values().some((cell) => figureIn(cell) >= PLAINLY_YEN);
    const isPrice = has(PRICE, words) || ((ml ?? 0) <= LARGEST_FLASK_ML && holdsYen());
    // Owners work out what a sake costs them "per glass", or per 100 ml.
    const isCosting = has(RATE, words) && (ml === 100 || !has(PRICE, words));
    return { field: 'price', isPlain: isPrice && !isCosting && (ml !== null || !has(VESSEL, words)) };
  }
  const all = squeezed(heading);
  if (LIKE_MONEY.test(all)) return { field: 'price', isPlain: false };
  if (LIKE_STOCK.test(all)) return { field: 'stock', isPlain: false };
  return LIKE_SIZE.test(all) || ANY_SIZE.test(words) ? { field: 'servingMl', isPlain: false } : undefined;
}

/** Finds a sheet's prices, sizes and stocks, each in the light of the others. */
export function readServingHeadings(columns: Column[]): (ServingHeading | undefined)[] {
  const found = columns.map((column) => ({ ...column, ...readAlone(column) }));
  const money = found.filter(({ field }) => field === 'price');
  const prices = money.flatMap(({ heading, isPlain }) => (isPlain ? heading : []));
  const pricesGlass = prices.some((heading) => namesGlass(heading) && !sizeInHeading(heading));

  function holdsPours({ heading, values }: Column): boolean {
    const sizes = [...new Set(values())].flatMap((cell) => sizesIn(cell)[0] ?? (figureIn(cell) || []));
    const within = (most: number) => sizes.filter((ml) => ml <= most && servingMl().isValidSync(ml)).length;
    // No bottle is smaller than a large glass, so such a list is of what the bar serves, bottles included.
    const isMenu = within(LARGEST_FLASK_ML) === sizes.length || within(LARGEST_GLASS_ML - 1) > 0;
    return (
      ANY_SIZE.test(wordsOf(heading)) && (pricesGlass ? within(LARGEST_GLASS_ML) === sizes.length : isMenu)
    );
  }
  const sizes = found.filter(({ field }) => field === 'servingMl');
  const pours = sizes.find(({ isPlain }) => isPlain) ?? sizes.find(holdsPours);

  /** A bare 価格 may be the bottle's, where the sheet lists bottles or prices a glass elsewhere. */
  function isOfServing(heading: string): boolean {
    // Among other sums, 90ml or 税込 may go with any of them, unless the sheet has no likelier price.
    if (!has(PRICE, wordsOf(heading)) && money.length > prices.length && !prices.every(namesServing))
      return false;
    if (namesServing(heading)) return true;
    return !pricesGlass && (pours !== undefined || (sizes.length === 0 && !prices.some(sizeInHeading)));
  }

  return found.map((column) => {
    const { field, heading, isPlain = false } = column;
    if (field === 'servingMl') return { field, isPlain: column === pours };
    return field && { field, isPlain: isPlain && (field === 'stock' || isOfServing(heading)) };
  });
}
