import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { putFirst } from '../../../domain/lists';
import { filterSakes, type SakeFilters } from '../../../domain/search/filters';
import { sortSakes, type SakeSort } from '../../../domain/search/sorting';
import { useLocale } from '../../i18n';
import { selectBreweries, selectUnarchivedSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectScores } from '../../store/journal/ratings';
import { selectMenu } from '../../store/menu/offers';
import { useSearch } from './useSearch';

/** Each step is remembered apart, so a keystroke sorts nothing and a sale recomputes nothing. */
export function useSakeSearch(text: string, filters: SakeFilters, sort: SakeSort) {
  const locale = useLocale();
  const sakes = useAppSelector(selectUnarchivedSakes);
  const breweries = useAppSelector(selectBreweries);
  const scores = useAppSelector(selectScores);
  const offered = useAppSelector((state) => Object.keys(selectMenu(state).offers).sort(), shallowEqual);
  const menuSakeIds = useMemo(() => new Set(offered), [offered]);

  const listed = useMemo(() => putFirst(sakes, ({ id }) => menuSakeIds.has(id)), [sakes, menuSakeIds]);
  const sorted = useMemo(
    () => (sort === 'match' ? null : sortSakes(listed, sort, { scores, locale })),
    [listed, sort, scores, locale],
  );
  const { matches, approximate } = useSearch(text, listed, breweries);
  const results = useMemo(() => {
    const passing = filterSakes(matches, filters, { breweries, menuSakeIds });
    if (!sorted) return passing;
    const kept = new Set(passing);
    return sorted.filter((sake) => kept.has(sake));
  }, [matches, filters, breweries, menuSakeIds, sorted]);

  return { results, approximate, unfilteredCount: matches.length, catalogueIsEmpty: listed.length === 0 };
}
