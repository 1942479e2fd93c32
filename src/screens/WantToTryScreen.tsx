import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInStock } from '../../domain/menu/servings';
import { CountLine, EmptyState, Loadable, Screen, TopBar } from '../components/common';
import { selectMenu, selectSakes } from '../store/bar';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectList } from '../store/lists';
import type { ScreenProps } from '../types/routes';
import { joinFacts } from '../utils/format';
import { WantToTryHeart } from './parts/sakeDetail/WantToTryHeart';
import { ListedSake } from './parts/search/ListedSake';
import { SearchButton } from './parts/search/SearchButton';

export default function WantToTryScreen({ navigation }: ScreenProps<'WantToTry'>) {
  const { t } = useTranslation();
  const sakes = useAppSelector(selectSakes);
  const { offers } = useAppSelector(selectMenu);
  const wanted = useAppSelector((state) => selectList(state, 'wantToTry'));

  // A row stays after its heart is cleared, so that a slip of the thumb can be undone.
  const [shownIds, setShownIds] = useState(wanted);
  const added = wanted.filter((id) => !shownIds.includes(id));
  if (added.length > 0) setShownIds([...added, ...shownIds]);

  const rows = shownIds
    .flatMap((id) => sakes[id] ?? [])
    .sort((a, b) => Number(b.id in offers) - Number(a.id in offers));
  const available = wanted.filter((id) => offers[id]?.items.some(isInStock)).length;
  const counts = joinFacts(
    t('common.sakes', { count: wanted.length }),
    available > 0 && t('discover.wantToTry.tonight', { available }),
  );
  return (
    <Screen scroll={rows.length === 0} header={<TopBar title={t('discover.wantToTry.title')} />}>
      <Loadable {...useFeedLoading('catalogue', 'menu', 'lists')}>
        {rows.length === 0 ? (
          <EmptyState title={t('discover.wantToTry.empty.title')} hint={t('discover.wantToTry.empty.hint')}>
            <SearchButton />
          </EmptyState>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<CountLine text={counts} />}
            renderItem={({ item }) => (
              <ListedSake
                sakeId={item.id}
                action={<WantToTryHeart sake={item} />}
                onOpen={(sakeId) => navigation.navigate('SakeDetail', { sakeId })}
              />
            )}
          />
        )}
      </Loadable>
    </Screen>
  );
}
