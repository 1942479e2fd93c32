import { useDeferredValue, useMemo, useState } from 'react';
import type { Offer } from '../../../../domain/menu/records';
import { useTranslation } from '../../../i18n';
import { selectBreweries, selectSakesByName } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectAllOffers } from '../../../store/menu/offers';
import { useSearch } from '../../search/useSearch';

const FILTERS = {
  all: () => true,
  onMenu: (offer) => offer?.onMenu === true,
  unpriced: (offer) => !offer?.items.length,
  archived: () => true,
} satisfies Record<string, (offer: Offer | undefined) => boolean>;
type Filter = keyof typeof FILTERS;

/** The sakes that fit a search field and a row of pills, with the props for both. */
export function useSakeList(filters: readonly Filter[]) {
  const { t } = useTranslation();
  const all = useAppSelector(selectSakesByName);
  const breweries = useAppSelector(selectBreweries);
  const offers = useAppSelector(selectAllOffers);
  const [filter, setFilter] = useState<Filter>('all');
  const [text, setText] = useState('');
  const query = useDeferredValue(text);

  const admitted = useMemo(
    () =>
      all.filter(({ id, archived }) => archived === (filter === 'archived') && FILTERS[filter](offers[id])),
    [all, offers, filter],
  );
  const sakes = useSearch(query, admitted, breweries).matches;

  return {
    sakes,
    breweries,
    offers,
    catalogueIsEmpty: all.length === 0,
    query,
    searchProps: { placeholder: t('catalogue.sakes.search'), value: text, onChangeText: setText },
    pillProps: {
      options: filters.map((value) => ({ value, label: t(`catalogue.filters.${value}`) })),
      value: filter,
      onChange: setFilter,
    },
  };
}
