const LONGEST_PHRASE = 60;

/** One line of text, without the stray spaces and control characters that pasting leaves. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();

/** For comparing: one width, one case, and no macrons or other accents. */
export const plain = (text: string): string =>
  tidy(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();

/** Plain, and only its letters and digits. */
export const squeezed = (text: string): string => plain(text).replace(/[^\p{L}\p{N}]/gu, '');

const FORM_HINT =
  /[([【※](任意|必須|optional|required|\d+文?字(以内|まで)?|(例|e\.g\.)[^)\]】]*)([)\]】]|$)/g;
const EMPTY_GROUP =
  /\(((基本|商品|詳細|販売)?(情報|データ)|詳細|スペック|数値|details|values|data|info|specs|general)\)$/;

/** Plain, and without what says nothing of the column: （任意）, (e.g. dry), or a group above it such as "Details". */
export const withoutHints = (heading: string): string =>
  plain(heading).replace(FORM_HINT, '').replace(EMPTY_GROUP, '').trim();

export const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'g');

/** Tests that squeezed text holds these words and nothing else. */
export function madeOf(...words: string[]): (text: string) => boolean {
  const whole = new RegExp(`^(?:${words.join('|')})*$`);
  return (text) => text.length <= LONGEST_PHRASE && whole.test(text);
}

export const isJapanese = (text: string): boolean => /[\u3040-\u9fff\uff66-\uff9f]/.test(text);

/** The ways in which people write that they have nothing to write. */
export const isBlank = (text: string): boolean =>
  /^([-‐–—―−ー?/]*|n\/?a|nan|null|unknown|undisclosed|tb[ad]|不明|非公[開表]|未[定公][開表]?|未計?測定?)$/.test(
    plain(text),
  );

export const isFilled = (text: string): boolean => text !== '' && !isBlank(text);

/** Stands for a formula that was saved without its result, as programs other than spreadsheets do. */
export const NO_RESULT = '#NORESULT!';

/** What a spreadsheet shows, and saves, where a formula has failed. */
export const isFormulaError = (text: string): boolean => /^\s*#(N\/A|NAME\?|[A-Z/0]+!)\s*$/.test(text);

/** 燗は不可 and "never hot" name a thing only to rule it out. Takes plain text. */
export const isNegated = (text: string): boolean =>
  /不可|不向き|以外|厳禁|ない|ません|×|\b(ng|no[nt]?|never|avoid|except|don.t)\b/.test(text);

const QUOTED_LENGTH = 40;

export function excerpt(text: string): string {
  const letters = Array.from(tidy(text));
  return letters.slice(0, QUOTED_LENGTH).join('') + (letters.length > QUOTED_LENGTH ? '…' : '');
}

/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
export const unescaped = (text: string): string => text.replace(/^'(?=[=+\-@＝＋－＠])/, '');
