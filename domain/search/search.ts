import type { Brewery } from '../catalogue/records';
import { byId, putFirst } from '../lists';
import { fold } from './fold';
import { markOf, NAME_EDGE } from './keys';
import { brandClues, exactly, meaning, NEAR_MARGIN, nearly, type Matcher } from './match';
import { FLAVOURS, interpret, OPPOSITES, spellingsOf } from './meanings';
import { isLatin } from './romaji';
import { Scan, scanOf, type Searchable } from './scan';

type Breweries = Readonly<Record<string, Brewery>>;

const NO_BREWERIES: Breweries = {};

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

/** Each word may be found in the record itself or in its brewery. Only those that hold a clue are judged. */
function hitsFor<Item extends Searchable>(
  scan: Scan<Item>,
  breweries: Breweries,
  matchers: Matcher[],
  clues = matchers[0]?.clues ?? [],
): Hit<Item>[] {
  const makers = scanOf(breweries)
    .select(clues)
    .map(({ id }) => id);
  const isMaker = new Set<string | undefined>(makers);
  const judges = matchers.map(({ penaltyOf }) => ({ penaltyOf, ofBrewery: new Map<Brewery, number>() }));
  const hits: Hit<Item>[] = [];
  scan.select(clues, makers).forEach((item) => {
    const brewery = (matchers.length > 1 || isMaker.has(item.breweryId)) && breweries[item.breweryId ?? ''];
    let penalty = 0;
    for (let at = 0, judge; (judge = judges[at]); at++) {
      let least = judge.penaltyOf(item.searchKey);
      if (brewery && least > BREWERY_PENALTY) {
        const inherited =
          judge.ofBrewery.get(brewery) ?? judge.penaltyOf(brewery.searchKey) + BREWERY_PENALTY;
        judge.ofBrewery.set(brewery, inherited);
        least = Math.min(least, inherited);
      }
      penalty += least;
      if (penalty === Infinity) return;
    }
    hits.push({ item, penalty });
  });
  return hits;
}

/** Japanese is typed without spaces, so 久保田万寿 may be two words that a record holds apart. */
function hitsForTwoWords<Item extends Searchable>(scan: Scan<Item>, breweries: Breweries, phrase: string) {
  const least = isLatin(phrase.charAt(0)) ? 5 : 2;
  if (phrase.length < 2 * least) return [];
  const ends = [phrase.slice(0, least), phrase.slice(-least)];
  const likely = new Scan(hitsFor(scan, breweries, ends.map(exactly)).map(({ item }) => item));
  const theirs = byId(likely.items.flatMap(({ breweryId = '' }) => breweries[breweryId] ?? []));
  for (let cut = least; likely.items.length > 0 && cut <= phrase.length - least; cut++) {
    const hits = hitsFor(likely, theirs, [phrase.slice(0, cut), phrase.slice(cut)].map(exactly));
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
function withoutOpposites<Item extends Searchable>(hits: Hit<Item>[], phrase: string): Hit<Item>[] {
  const unwanted = FLAVOURS.flatMap((flavour) => {
    const [inJapanese = ''] = spellingsOf(flavour);
    return phrase.includes(inJapanese) ? (OPPOSITES[flavour] ?? []) : [];
  }).map(markOf);
  return hits.filter(({ item }) => !unwanted.some((mark) => item.searchKey.includes(mark)));
}

/**
 * Finds sakes (given their breweries) or breweries by scanning their stored keys, so there is no index to build.
 * Blank text finds everything, in the order given.
 */
export function search<Item extends Searchable>(
  text: string,
  items: readonly Item[],
  breweries = NO_BREWERIES,
): Found<Item> {
  const typed = text.trim().slice(0, MAX_QUERY_LENGTH);
  if (!typed) return { matches: items, approximate: false };
  const { words: folded, phrase } = fold(typed);
  // Folding leaves nothing of a name such as ☆.
  if (!phrase) return { matches: items.filter(({ nameJa }) => nameJa.includes(typed)), approximate: false };
  const scan = scanOf(items);
  const words = [...new Set(folded)];
  const parts = putFirst(interpret(words), ({ meanings }) => !meanings).filter(
    ({ meanings }) => meanings?.length !== 0,
  );
  const hasMeaning = parts.some(({ meanings }) => meanings);
  const byMeaningOr = (bySpelling: (word: string) => Matcher) =>
    parts.map(({ word, meanings }) => (meanings ? meaning(word, meanings) : bySpelling(word)));

  let hits = hasMeaning ? hitsFor(scan, breweries, byMeaningOr(exactly)) : [];
  if (hits.length === 0) hits = hitsFor(scan, breweries, words.map(exactly));
  if (hits.length === 0 && words.length === 1) hits = hitsForTwoWords(scan, breweries, phrase);
  // Words that we know are not misspelt, so nothing near them will do.
  if (hits.length > 0 || (hasMeaning && parts.every(({ meanings }) => meanings)))
    return { matches: bestFirst(hits, phrase), approximate: false };

  // From the likeliest and cheapest guess to the most thorough.
  const [asOne, apart] = [[nearly(phrase)], hasMeaning ? byMeaningOr(nearly) : words.map(nearly)];
  const names = parts.flatMap(({ word, meanings }) => (meanings || word.length < 2 ? [] : word)).slice(0, 2);
  hits = hitsFor(scan, breweries, asOne, brandClues(phrase));
  if (hits.length === 0 && words.length > 1) hits = hitsFor(scan, breweries, apart, names);
  if (hits.length === 0 && words.length > 1) hits = hitsFor(scan, breweries, apart);
  if (hits.length === 0) hits = hitsFor(scan, breweries, asOne);
  const matches = bestFirst(closest(withoutOpposites(hits, phrase)), phrase);
  // A space in an unusual place is no misspelling.
  return { matches, approximate: matches[0]?.searchKey.includes(phrase) === false };
}
