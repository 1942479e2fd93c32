import { spellingOf } from '../catalogue/names';
import type { Sake } from '../catalogue/records';
import type { Score } from '../journal/records';
import type { Locale } from '../language';

export const SAKE_SORTS = ['match', 'rating', 'ratingCount', 'name', 'polishing'] as const;
export type SakeSort = (typeof SAKE_SORTS)[number];

/** Lowest first. Each rank is worked out once, and equals keep their order. */
function rankedBy<Item>(items: readonly Item[], rankOf: (item: Item) => number | string): Item[] {
  return items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ item }) => item);
}

export const sortByName = <Item extends Pick<Sake, 'nameJa' | 'nameEn' | 'reading'>>(
  items: readonly Item[],
  locale: Locale,
): Item[] => rankedBy(items, (item) => spellingOf(item, locale));

/** Sakes with no rating or no ratio come last. */
export function sortSakes(
  sakes: readonly Sake[],
  sort: Exclude<SakeSort, 'match'>,
  { scores, locale }: { scores: Readonly<Record<string, Score>>; locale: Locale },
): Sake[] {
  const mostRated = () => rankedBy(sakes, ({ id }) => -(scores[id]?.ratingCount ?? 0));
  switch (sort) {
    case 'rating':
      return rankedBy(mostRated(), ({ id }) => -(scores[id]?.ratingAvg ?? 0));
    case 'ratingCount':
      return mostRated();
    case 'name':
      return sortByName(sakes, locale);
    case 'polishing':
      return rankedBy(sakes, ({ polishingRatio }) => polishingRatio ?? Infinity);
  }
}
