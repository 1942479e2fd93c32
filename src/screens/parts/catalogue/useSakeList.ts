import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../../../domain/menu/records';
import { search } from '../../../../domain/search/search';
import { selectAllOffers, selectBreweries } from '../../../store/bar';
import { selectSakesByName } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';

const SHELVES = {
  all: () => true,
  onMenu: (offer) => offer?.onMenu === true,
  unpriced: (offer) => !offer?.items.length,
  archived: () => true,
} satisfies Record<string, (offer: Offer | undefined) => boolean>;
type Shelf = keyof typeof SHELVES;

/** The sakes that fit a search field and a row of pills, with the props for both. */
export function useSakeList(shelves: readonly Shelf[]) {
  const { t } = useTranslation();
  const all = useAppSelector(selectSakesByName);
  const breweries = useAppSelector(selectBreweries);
  const offers = useAppSelector(selectAllOffers);
  const [shelf, setShelf] = useState<Shelf>('all');
  const [text, setText] = useState('');
  const query = useDeferredValue(text);

  const sakes = useMemo(() => {
    const shelved = all.filter(
      ({ id, archived }) => archived === (shelf === 'archived') && SHELVES[shelf](offers[id]),
    );
    return search(query, shelved, breweries).matches;
  }, [all, breweries, offers, query, shelf]);

  return {
    sakes,
    breweries,
    offers,
    catalogueIsEmpty: all.length === 0,
    /** Changes with the question, so that a list keyed by it starts from its top. */
    listKey: `${shelf} ${query}`,
    searchProps: { placeholder: t('catalogue.sakes.search'), value: text, onChangeText: setText },
    pillProps: {
      options: shelves.map((value) => ({ value, label: t(`catalogue.shelves.${value}`) })),
      value: shelf,
      onChange: setShelf,
    },
  };
}
