import type { SearchKey } from './keys';

/** A sake, a brewery or a term. */
export interface Searchable {
  nameJa: string;
  searchKey: SearchKey;
  breweryId?: string;
}

const RECENT_CLUES = 8;

/** All the keys as one text, which the engine searches natively far faster than a loop can visit them. */
export class Scan<Item extends Searchable> {
  private readonly text: string;
  /** Where each item's key ends. */
  private readonly ends: number[];
  /** A search asks for the same text several times, and the next keystroke for much of it again. */
  private readonly recent = new Map<string, number[]>();
  private groups: Map<string | undefined, number[]> | undefined;

  constructor(readonly items: readonly Item[]) {
    const keys = items.map(({ searchKey }) => searchKey);
    let end = 0;
    this.ends = keys.map((key) => (end += key.length));
    this.text = keys.join('');
  }

  /** The items that hold any of the clues or come from any of the breweries, in their order. */
  select(clues: string[], breweryIds: string[] = []): Item[] {
    const found = ([] as number[]).concat(
      ...clues.map((clue) => this.holding(clue)),
      ...breweryIds.map((id) => this.byBrewery().get(id) ?? []),
    );
    const selected: Item[] = [];
    new Uint32Array(found).sort().forEach((place, at, places) => {
      if (at === 0 || place !== places[at - 1]) selected.push(this.items[place] as Item);
    });
    return selected;
  }

  /** The places of each brewery's items. */
  byBrewery(): ReadonlyMap<string | undefined, number[]> {
    if (this.groups) return this.groups;
    const groups = (this.groups = new Map<string | undefined, number[]>());
    this.items.forEach(
      ({ breweryId }, place) => groups.get(breweryId)?.push(place) ?? groups.set(breweryId, [place]),
    );
    return groups;
  }

  private holding(clue: string): number[] {
    const known = this.recent.get(clue);
    if (known) return known;
    const { text, ends } = this;
    const places: number[] = [];
    for (
      let at = text.indexOf(clue), low = 0;
      at >= 0 && at < text.length;
      at = text.indexOf(clue, ends[low])
    ) {
      for (let high = ends.length - 1; low < high;) {
        const middle = (low + high) >> 1;
        if ((ends[middle] ?? 0) > at) high = middle;
        else low = middle + 1;
      }
      places.push(low);
    }
    if (this.recent.size === RECENT_CLUES) this.recent.clear();
    this.recent.set(clue, places);
    return places;
  }
}

const scans = new WeakMap<object, Scan<Searchable>>();

/** Kept for as long as the collection is, which must not change. */
export function scanOf<Item extends Searchable>(
  items: readonly Item[] | Readonly<Record<string, Item>>,
): Scan<Item> {
  if (!scans.has(items)) scans.set(items, new Scan(Object.values(items)));
  return scans.get(items) as Scan<Item>;
}
