import { useEffect, useMemo } from 'react';
import type { Brewery } from '../../../domain/catalogue/records';
import { scanOf, type Searchable } from '../../../domain/search/scan';
import { search } from '../../../domain/search/search';

/** Searches a long list, which is made ready once it is on screen, so that the first letter need not wait for that. */
export function useSearch<Item extends Searchable>(
  text: string,
  items: readonly Item[],
  breweries?: Readonly<Record<string, Brewery>>,
) {
  useEffect(() => {
    const timer = setTimeout(() => scanOf(items).byBrewery());
    return () => clearTimeout(timer);
  }, [items]);
  return useMemo(() => search(text, items, breweries), [text, items, breweries]);
}
