import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { search } from '../../../../domain/search/search';
import { selectBreweries, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuSakeIds } from '../../../store/menu/sorting';
import { Button, EmptyState, SearchField, Stack } from '../../common';
import { MenuRow } from '../../menu/MenuRow';
import { NoMatch } from '../../search/NoMatch';

export function WalkInMenu({ onChoose }: { onChoose: (sakeId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'name'));
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  const [text, setText] = useState('');

  if (sakeIds.length === 0) {
    return (
      <EmptyState title={t('orders.walkIn.emptyMenu')} hint={t('orders.walkIn.emptyMenuHint')}>
        <Button label={t('bar.routes.Stock')} onPress={() => navigation.navigate('Stock')} />
      </EmptyState>
    );
  }
  const onMenu = sakeIds.flatMap((sakeId) => sakes[sakeId] ?? []);
  return (
    <Stack fill>
      <Stack padding="lg" style={{ paddingBottom: 0 }}>
        <SearchField placeholder={t('orders.walkIn.search')} value={text} onChangeText={setText} />
      </Stack>
      <FlashList
        key={text}
        data={search(text, onMenu, breweries).matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <MenuRow sakeId={item.id} onAdd={onChoose} onPress={onChoose} />}
        ListEmptyComponent={<NoMatch searching onReset={() => setText('')} />}
      />
    </Stack>
  );
}
