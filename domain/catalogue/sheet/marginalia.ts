import { PLACES, REGION_NAMES } from '../places';
import { DESIGNATION_TERMS } from '../vocabulary';
import { isKindName } from './otherWares';
import { isSizeCaption } from './servingHeadings';
import { isBlank, isFormulaError, squeezed } from './words';

// What people write in a list besides its sakes. `first` and `rest` are a row's filled cells.

const TOTAL = /^([総合小]*計|(sub|grand)?totals?|sum|平均|average)(\d+(種類?|銘柄|[点件本品]|sakes|items))?$/;
const MARKED = /^([■□●◆◇▼※#*]|[【《＜<[~～〜=-].*[】》＞>\]~～〜=-]$|[^\p{L}\p{N}]{3,}$)/u;
const SIGN_OFF = /^(担当|作成|(最終)?更新|連絡先|tel\b|(last )?updated)/i;
const TAX_NOTE = /税[込抜別を]|(消費|[内外])税|総額表示|\btax\b/i;

/** Lists are often grouped under a designation or a place. */
const GROUPS = new Set(
  [...Object.values(DESIGNATION_TERMS), ...Object.values(PLACES), ...Object.values(REGION_NAMES)].flatMap(
    ({ nameJa, nameEn }) => [nameJa, squeezed(nameEn)],
  ),
);

export const isCaption = (first: string, rest: string[]): boolean =>
  rest.length === 0 &&
  !isFormulaError(first) &&
  (MARKED.test(first) ||
    SIGN_OFF.test(first) ||
    TAX_NOTE.test(first) ||
    isSizeCaption(first) ||
    isKindName(first) ||
    GROUPS.has(squeezed(first).replace(/([酒都府県]|地方|prefecture)$/, '')));

export const isTotal = (first: string, rest: string[]): boolean =>
  TOTAL.test(squeezed(first)) && rest.every((cell) => /\p{N}/u.test(cell) || isBlank(cell));

export const DITTO = '〃';

export const isDitto = (cell: string): boolean => /^\s*([〃々仝″”↑]|同上?|ditto)\s*$/i.test(cell);
