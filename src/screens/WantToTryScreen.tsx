import { useState } from 'react';
import { isInStock } from '../../domain/menu/servings';
import { CountLine, EmptyState, List, Loadable, Screen, TopBar } from '../components/common';
import { WantToTryHeart } from '../components/journal/WantToTryHeart';
import { ListedSake } from '../components/search/ListedSake';
import { SearchButton } from '../components/search/SearchButton';
import { useTranslation } from '../i18n';
import { selectSakes } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectWantToTry } from '../store/journal/lists';
import { selectMenu } from '../store/menu/offers';
import type { ScreenProps } from '../types/routes';
import { joinFacts } from '../utils/format';

export default function WantToTryScreen({ navigation }: ScreenProps<'WantToTry'>) {
  const { t } = useTranslation();
  const sakes = useAppSelector(selectSakes);
  const { offers } = useAppSelector(selectMenu);
  const wanted = useAppSelector(selectWantToTry);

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
    available > 0 && t('journal.wantToTry.tonight', { available }),
  );
  return (
    <Screen scroll={rows.length === 0} header={<TopBar title={t('journal.wantToTry.title')} />}>
      <Loadable {...useFeedLoading('catalogue', 'menu', 'lists')}>
        {rows.length === 0 ? (
          <EmptyState title={t('journal.wantToTry.empty.title')} hint={t('journal.wantToTry.empty.hint')}>
            <SearchButton />
          </EmptyState>
        ) : (
          <List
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
