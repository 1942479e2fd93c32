import { RANGES, type Range } from '../fields';
import type { AdjustmentCode, ProblemCode, Remark } from './types';
import { plain } from './words';

/** What we keep of a cell, if anything, and what staff should be told about it. */
interface Reading<Value> extends Pick<Remark, 'details'> {
  value?: Value;
  problem?: ProblemCode;
  adjusted?: AdjustmentCode;
}

export type CellReader<Value> = (cell: string) => Reading<Value>;

const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?`;
const NUMBER_OR_RANGE = new RegExp(`^(${NUMBER})(?:(?:[~〜-]|to|から|以上)(${NUMBER})(?:未満)?)?$`);
const HEDGES = /^(約|approx\.?|about|ca\.?|~)|(前後|程度|以下)$/g;

const withoutNoise = (value: number): number => Number(value.toFixed(6)) + 0;

function digitsOf(cell: string, units: RegExp): string {
  return (
    plain(cell)
      .replace(units, '')
      .replace(/[\s±']/g, '')
      .replace(HEDGES, '')
      // Accountants write a minus as a triangle.
      .replace(/マイナス|[‐–—―−ー▲△]/g, '-')
      .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
      .replace(/(?<=\d),(?=\d)/g, '.')
  );
}

interface NumberRule {
  range: Range;
  /** What may be written beside the number. */
  units?: RegExp;
  /** A whole number is needed: a measurement is rounded, but money and counts must be exact. */
  whole?: 'rounded' | 'exact';
  /** A workbook stores 60% as 0.6. */
  percentage?: boolean;
}

export const numberReader =
  ({ range: [min, max], units = /^$/, whole, percentage }: NumberRule): CellReader<number> =>
  (cell): Reading<number> => {
    const [, from, to] = NUMBER_OR_RANGE.exec(digitsOf(cell, units)) ?? [];
    if (from === undefined || (to !== undefined && whole === 'exact')) return { problem: 'not_number' };
    const middle = (Number(from) + Number(to ?? from)) / 2;
    const isFraction = percentage && middle < max / 100 && !/[%％度]/.test(cell);
    const exact = withoutNoise(isFraction ? middle * 100 : middle);
    const value = whole ? Math.round(exact) : exact;

    if (whole === 'exact' && value !== exact) return { problem: 'not_whole' };
    if (!(value >= min && value <= max)) return { problem: 'out_of_range', details: { min, max } };
    if (to === undefined && value === exact) return { value };
    return { value, adjusted: to === undefined ? 'rounded' : 'middle_of_range', details: { result: value } };
  };

/** Bars count an ounce as 30 ml. */
const MILLILITRES: Record<string, number> = {
  ml: 1,
  cc: 1,
  cl: 10,
  l: 1000,
  oz: 30,
  勺: 18,
  合: 180,
  升: 1800,
};
const AMOUNTS: Record<string, number> = {
  '1/2': 0.5,
  半: 0.5,
  一: 1,
  二: 2,
  三: 3,
  四: 4,
  五: 5,
  六: 6,
  七: 7,
  八: 8,
  九: 9,
};
const amountOf = (figure = '0'): number => AMOUNTS[figure] ?? Number(figure);

const SIZE =
  /(?<![\d.])(1\/2|\d*\.\d+|\d+|[半一二三四五六七八]) ?(?:fl\.? ?)?(ml|cc|c?l\b|oz|[勺合升])(半)?/g;

const withPlainFigures = (text: string): string => plain(text).replaceAll(',', '').replaceAll('⁄', '/');

export const withoutSizes = (text: string): string => withPlainFigures(text).replace(SIZE, ' ');

/** The different sizes that a cell or a heading names, such as "90ml", "1.8L" or "一合半", in millilitres. */
export function sizesIn(text: string): number[] {
  const matches = withPlainFigures(text).matchAll(SIZE);
  const sizes = Array.from(matches, ([, amount = '', unit = '', half]) =>
    Math.round((amountOf(amount) + (half ? 0.5 : 0)) * (MILLILITRES[unit] ?? 0)),
  );
  return [...new Set(sizes)];
}

const readPercentage = numberReader({
  range: RANGES.polishingRatio,
  units: /%|磨き?|精米/g,
  whole: 'rounded',
  percentage: true,
});

const FIGURE = '([\\d一二三四五六七八九])';
const TENTHS = new RegExp(
  `^(?:磨き?)?(?=.[割分])(?:${FIGURE}割)?(?:${FIGURE}分)?(?:${FIGURE}厘)?(?:磨き?)?$`,
);

/** Labels also count in tenths and hundredths: 二割三分 is 23%. */
export const readPolishing: CellReader<number> = (cell) => {
  const [written, wari, bu, rin] = TENTHS.exec(plain(cell).replaceAll(' ', '')) ?? [];
  return readPercentage(written ? `${amountOf(wari)}${amountOf(bu)}.${amountOf(rin)}%` : cell);
};

/** The year before each modern era's first. Older breweries are listed with the Western year beside the era's. */
const ERAS: Record<string, number> = { 明治: 1867, 大正: 1911, 昭和: 1925, 平成: 1988, 令和: 2018 };

export const yearReader =
  (range: Range): CellReader<number> =>
  (cell) => {
    const text = plain(cell);
    const [, era = '', year] = /(..) ?(元|\d{1,2}(?!\d))/.exec(text) ?? [];
    const eraStart = ERAS[era];
    const western = eraStart
      ? String(eraStart + (year === '元' ? 1 : Number(year)))
      : /\d{4,}/.exec(text)?.[0];
    return numberReader({ range, whole: 'exact' })(western ?? text);
  };
