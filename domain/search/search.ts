import type { Brewery } from '../catalogue/records';
import { fold } from './fold';
import { markOf, NAME_EDGE, type SearchKey } from './keys';
import { exactly, meaning, NEAR_MARGIN, nearly, type Matcher } from './match';
import { FLAVOURS, interpret, OPPOSITES, spellingsOf } from './meanings';
import { isLatin } from './romaji';

/** A sake or a brewery. */
interface Searchable {
  nameJa: string;
  searchKey: SearchKey;
  breweryId?: string;
}

type Breweries = readonly Brewery[];

interface Hit<Item> {
  item: Item;
  penalty: number;
}

interface Found<Item> {
  /** Best match first. */
  matches: readonly Item[];
  /** Nothing fitted as typed, so these are close spellings. */
  approximate: boolean;
}

const MAX_QUERY_LENGTH = 100;
const BREWERY_PENALTY = 2;
/** Among equal fits the shorter name comes first, up to this length. */
const LENGTHS_RANKED = 40;

/** Each word may be found in the record itself or in its brewery. */
function hitsFor<Item extends Searchable>(items: readonly Item[], breweries: Breweries, matchers: Matcher[]) {
  const judges = matchers.map((matcher) => {
    const ofBrewery = new Map<string | undefined, number>();
    breweries.forEach(({ id, searchKey }) => {
      const penalty = matcher(searchKey);
      if (penalty < Infinity) ofBrewery.set(id, penalty + BREWERY_PENALTY);
    });
    return { matcher, ofBrewery };
  });
  const hits: Hit<Item>[] = [];
  items.forEach((item) => {
    let penalty = 0;
    for (let at = 0, judge; (judge = judges[at]); at++) {
      const own = judge.matcher(item.searchKey);
      const inherited = judge.ofBrewery.get(item.breweryId) ?? Infinity;
      penalty += own < inherited ? own : inherited;
      if (penalty === Infinity) return;
    }
    hits.push({ item, penalty });
  });
  return hits;
}

/** Japanese is typed without spaces, so 久保田万寿 may be two words that a record holds apart. */
function hitsForTwoWords<Item extends Searchable>(
  items: readonly Item[],
  breweries: Breweries,
  phrase: string,
) {
  const least = isLatin(phrase.charAt(0)) ? 5 : 2;
  if (phrase.length < 2 * least) return [];
  const ends = [phrase.slice(0, least), phrase.slice(-least)];
  const holding = (part: string) => (key: SearchKey) => (key.includes(part) ? 0 : Infinity);
  const likely = hitsFor(items, breweries, ends.map(holding)).map(({ item }) => item);
  for (let cut = least; cut <= phrase.length - least; cut++) {
    const hits = hitsFor(likely, breweries, [phrase.slice(0, cut), phrase.slice(cut)].map(exactly));
    if (hits.length > 0) return hits;
  }
  return [];
}

/** Ranks are small whole numbers, so grouping by them is far cheaper than sorting thousands of hits. */
function bestFirst<Item extends Searchable>(hits: Hit<Item>[], phrase: string): Item[] {
  const wholeName = NAME_EDGE + phrase + NAME_EDGE;
  const groups = new Map<number, Item[]>();
  hits.forEach(({ item, penalty }) => {
    const fit = item.searchKey.includes(wholeName) ? -1 : penalty;
    const rank = fit * LENGTHS_RANKED + Math.min(item.nameJa.length, LENGTHS_RANKED - 1);
    const group = groups.get(rank);
    if (group) group.push(item);
    else groups.set(rank, [item]);
  });
  return [...groups].sort(([a], [b]) => a - b).flatMap(([, group]) => group);
}

function closest<Item>(hits: Hit<Item>[]): Hit<Item>[] {
  const best = hits.reduce((least, { penalty }) => Math.min(least, penalty), Infinity);
  return hits.filter(({ penalty }) => penalty <= best + NEAR_MARGIN);
}

/** 甘口 is one slip from 辛口, and the last thing that was meant. */
function withoutOpposites<Item extends Searchable>(items: readonly Item[], phrase: string): readonly Item[] {
  const unwanted = FLAVOURS.flatMap((flavour) => {
    const [inJapanese = ''] = spellingsOf(flavour);
    return phrase.includes(inJapanese) ? (OPPOSITES[flavour] ?? []) : [];
  }).map(markOf);
  return unwanted.reduce((kept, mark) => kept.filter(({ searchKey }) => !searchKey.includes(mark)), items);
}

/**
 * Finds sakes (given their breweries) or breweries by scanning their stored keys, so there is no index to build.
 * Blank text finds everything, in the order given.
 */
export function search<Item extends Searchable>(
  text: string,
  items: readonly Item[],
  breweriesById: Readonly<Record<string, Brewery>> = {},
): Found<Item> {
  const typed = text.trim().slice(0, MAX_QUERY_LENGTH);
  const { words: folded, phrase } = fold(typed);
  // Folding leaves nothing of a name such as ☆.
  if (!phrase) return { matches: items.filter(({ nameJa }) => nameJa.includes(typed)), approximate: false };
  const breweries = Object.values(breweriesById);
  const words = [...new Set(folded)];
  const parts = interpret(words).filter(({ meanings }) => meanings?.length !== 0);
  const hasMeaning = parts.some(({ meanings }) => meanings);
  const byMeaningOr = (bySpelling: (word: string) => Matcher) =>
    parts.map(({ word, meanings }) => (meanings ? meaning(word, meanings) : bySpelling(word)));

  let hits = hasMeaning ? hitsFor(items, breweries, byMeaningOr(exactly)) : [];
  if (hits.length === 0) hits = hitsFor(items, breweries, words.map(exactly));
  if (hits.length === 0 && words.length === 1) hits = hitsForTwoWords(items, breweries, phrase);
  // Words that we know are not misspelt, so nothing near them will do.
  if (hits.length > 0 || (hasMeaning && parts.every(({ meanings }) => meanings)))
    return { matches: bestFirst(hits, phrase), approximate: false };

  const candidates = withoutOpposites(items, phrase);
  hits = hitsFor(candidates, breweries, [nearly(phrase)]);
  if (hits.length === 0 && words.length > 1)
    hits = hitsFor(candidates, breweries, hasMeaning ? byMeaningOr(nearly) : words.map(nearly));
  const matches = bestFirst(closest(hits), phrase);
  // A space in an unusual place is no misspelling.
  return { matches, approximate: matches[0]?.searchKey.includes(phrase) === false };
}
