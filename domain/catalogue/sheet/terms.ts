import { RANGES } from '../fields';
import { PLACES, PREFECTURES, type Prefecture } from '../places';
import type { Designation } from '../vocabulary';
import { numberReader, type CellReader } from './numbers';
import { methodsIn } from './termLists';
import { isNegated, plain, squeezed } from './words';

// The trade's words as sake lists spell them, in Japanese and in English.

const OVERSEAS =
  /海外|国外|北米|南米|欧州|ヨーロッパ|オセアニア|アジア|アメリカ|米国|カナダ|イギリス|英国|フランス|台湾|韓国|\b(overseas|usa?|uk|united (states|kingdom)|america|canada|europe|france|spain|australia|new zealand|taiwan|korea)\b/;

const PREFECTURE_BY_NAME = new Map(
  PREFECTURES.flatMap((code) => [PLACES[code].nameJa, code].map((name) => [name, code] as const)),
);
const PREFECTURE_NAME = new RegExp(
  PREFECTURES.map((code) => `${PLACES[code].nameJa}|\\b${code}(?=\\b|ken|fu|to)`).join('|'),
);

/** Takes the first one named, so an address will do, and 東京都 is not Kyoto. */
export const readPrefecture: CellReader<Prefecture> = (cell) => {
  const text = plain(cell);
  const value = PREFECTURE_BY_NAME.get(PREFECTURE_NAME.exec(text)?.[0] ?? '');
  if (value) return { value };
  return OVERSEAS.test(text) ? { value: 'overseas' } : { problem: 'not_prefecture' };
};

export function designationIn(text: string): Designation | null {
  const letters = squeezed(text);
  const junmai = /純[米吟大]|特純|jy?u[nm]mai/.test(letters) && !/\bno[nt].?junmai/i.test(text);
  const tokubetsu = /特別(純米|本醸造)|特[純本]|tokubetsu|special(?=junmai|honjo)/.test(letters);
  if (/大吟|純大|daigin/.test(letters)) return junmai ? 'junmai_daiginjo' : 'daiginjo';
  if (/吟醸|純吟|ginjy?o/.test(letters)) return junmai ? 'junmai_ginjo' : 'ginjo';
  if (junmai) return tokubetsu ? 'tokubetsu_junmai' : 'junmai';
  if (/本醸|特本|honjy?o/.test(letters)) return tokubetsu ? 'tokubetsu_honjozo' : 'honjozo';
  return null;
}

const UNDESIGNATED =
  /普通|清酒|日本酒|リキュール|どぶろく|醸造酒|その他|なし|無し|futsu|table|ordinary|regular|liqueur|other|none/;

export const readDesignation: CellReader<Designation | null> = (cell) => {
  const value = designationIn(cell);
  if (value || UNDESIGNATED.test(plain(cell))) return { value };
  // "Nigori" is a fair answer to "Type", but says nothing of the designation.
  return methodsIn(plain(cell)) ? {} : { problem: 'not_designation' };
};

const readLevel = numberReader({ range: RANGES.flavour, whole: 'rounded' });

const scaleReader =
  (low: RegExp, high: RegExp): CellReader<number> =>
  (cell) => {
    const text = plain(cell);
    // A figure with a sign is a sake meter value.
    if (isNegated(text) || /^[+-]/.test(text)) return { problem: 'not_level' };
    const leaning = Number(high.test(text)) - Number(low.test(text));
    if (leaning) return { value: 3 + leaning * (/やや|中|slightly|medium|semi|off/.test(text) ? 1 : 2) };
    if (/^(中[口間庸]?|普通|ミディアム|medium|neutral|balanced)$/.test(text)) return { value: 3 };
    const level = readLevel(cell);
    return level.problem ? { problem: 'not_level' } : level;
  };

export const readSweetDry = scaleReader(/甘|sweet/, /辛|dry/);
export const readLightRich = scaleReader(/淡|軽|ライト|light/, /濃|重|芳醇|フル|rich|full/);

export const readYesOrNo: CellReader<boolean> = (cell) => {
  const text = plain(cell);
  if (/^(y|yes|true|on|1|[○◯〇◎●✓✔]|はい|あり|有り?|する|(掲載|提供|販売|公開|表示)中?|active)$/.test(text))
    return { value: true };
  return /^(n|no|false|off|0|[×✕]|いいえ|なし|無し?|しない|非(掲載|表示)|終売|inactive)$/.test(text)
    ? { value: false }
    : { problem: 'not_yes_or_no' };
};
