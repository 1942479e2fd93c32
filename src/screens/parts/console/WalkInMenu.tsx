import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { search } from '../../../../domain/search/search';
import { Button, EmptyState, SearchField, Stack } from '../../../components/common';
import { NoMatch } from '../../../components/console/NoMatch';
import { OfferRow } from '../../../components/ordering/OfferRow';
import { selectBreweries, selectMenu, selectSakes } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuSakeIds } from '../../../store/menu';

export function WalkInMenu({ onChoose }: { onChoose: (sakeId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'name'));
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  const { offers } = useAppSelector(selectMenu);
  const [text, setText] = useState('');

  if (sakeIds.length === 0) {
    return (
      <EmptyState title={t('staff.walkIn.emptyMenu')} hint={t('staff.walkIn.emptyMenuHint')}>
        <Button label={t('staff.routes.Stock')} onPress={() => navigation.navigate('Stock')} />
      </EmptyState>
    );
  }
  const onMenu = sakeIds.flatMap((sakeId) => sakes[sakeId] ?? []);
  return (
    <Stack fill>
      <Stack padding="lg" style={{ paddingBottom: 0 }}>
        <SearchField placeholder={t('staff.walkIn.search')} value={text} onChangeText={setText} />
      </Stack>
      <FlashList
        key={text}
        data={search(text, onMenu, breweries).matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: sake }) => {
          const offer = offers[sake.id];
          const choose = () => onChoose(sake.id);
          return offer ? (
            <OfferRow
              sake={sake}
              brewery={breweries[sake.breweryId]}
              offer={offer}
              onPress={choose}
              onAdd={choose}
            />
          ) : null;
        }}
        ListEmptyComponent={<NoMatch searching onReset={() => setText('')} />}
      />
    </Stack>
  );
}
