import { anyOf, madeOf, plain, squeezed } from './words';

const RATE = /\(?10 ?%\)?の?/g;
const GAP = '[ ._-]*';
const TAX = `${GAP}(?:consumption|sales)?${GAP}(?:tax(?:es)?|vat)${GAP}`;

const EXCLUDED = anyOf(
  '(?:消費)?税 ?[はをが]?(?:抜き?|別途?|除く|加算|かかり|含[ぁ-ん]*(?:ません|ない|ず))|別途.?(?:消費)?税|外税|本体|\\+ ?(?:消費)?税',
  `(?:\\+|excl(?:uding|udes?|usive of)?|\\bexc?|before|pre|without|w/o|plus|subject to|n.t includ(?:e|ing))${TAX}`,
  `${TAX}(?:is |are )?(?:excl[a-z]*|not incl[a-z]*|extra|out\\b|(?:will be )?added)`,
);
const INCLUDED = anyOf(
  '(?:消費)?税 ?[はをが]?(?:込み?|含[ぁ-ん]*)|内税|総額表示',
  `(?:incl(?:uding|udes?|usive of)?|inc|with|w/|after)${TAX}`,
  `${TAX}(?:is |are )?(?:incl[a-z]*|inc?\\b)`,
);

const withoutRate = (text: string): string => plain(text).replace(RATE, '');

export const withoutTaxWords = (text: string): string =>
  withoutRate(text).replace(EXCLUDED, ' ').replace(INCLUDED, ' ');

/** Null if the text does not say. */
export function saysTaxIncluded(text: string): boolean | null {
  const words = withoutRate(text);
  const [excluded, included] = [
    words.search(EXCLUDED) >= 0,
    words.replace(EXCLUDED, ' ').search(INCLUDED) >= 0,
  ];
  return excluded === included ? null : included;
}

const speaksOfAllPrices = madeOf(
  '[ぁ-ん\\d]|価格|値段|料金|金額|表示|表記|記載|掲載|販売|提供|上記|下記|当店|商品|日本酒|地酒|メニュー|リスト|ドリンク|グラス|一覧|単位|現在|頂戴|[全品書表円年月日頂注]',
  'prices?|all|are|is|our|the|shown|listed|above|below|in|yen|jpy|do(?:es)?|and|sake|drinks?|menu|list|note|please',
);

/**
 * What a list's title and footnotes say of its prices. A sentence that is about anything else, such as what the bar
 * pays or a cover charge, says nothing of them.
 */
export function taxInNotes(titles: string[], footnotes: string[]): boolean | null {
  const bracketed = titles.flatMap((title) =>
    /\d円|¥\d/.test(plain(title)) ? title : plain(title).split(/[()]/),
  );
  const said = new Set(
    [...bracketed, ...footnotes]
      .flatMap((note) => plain(note).split(/[。、※;,]|(?<!incl?|excl?)\. /))
      .filter((sentence) => speaksOfAllPrices(squeezed(withoutTaxWords(sentence))))
      .map(saysTaxIncluded),
  );
  return said.has(true) === said.has(false) ? null : said.has(true);
}
