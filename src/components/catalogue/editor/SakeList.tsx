import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { Sake } from '../../../../domain/catalogue/records';
import { useTranslation } from '../../../i18n';
import { Button, CountLine, EmptyState, List, PillFilter } from '../../common';
import { SearchBar } from './SearchBar';
import type { useSakeList } from './useSakeList';

interface Props {
  list: ReturnType<typeof useSakeList>;
  renderSake: ListRenderItem<Sake>;
  /** Stands at the right end of the count line. */
  children?: ReactNode;
}

export function SakeList({ list, renderSake, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (list.catalogueIsEmpty) {
    return (
      <EmptyState pose="greeting" title={t('catalogue.sakes.first')} hint={t('catalogue.sakes.firstHint')}>
        <Button label={t('catalogue.sakes.import')} onPress={() => navigation.navigate('Import')} />
        <Button
          kind="secondary"
          label={t('catalogue.sakes.add')}
          onPress={() => navigation.navigate('SakeEditor')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchBar {...list.searchProps} />
      <PillFilter {...list.pillProps} />
      <CountLine text={t('common.sakes', { count: list.sakes.length })}>{children}</CountLine>
      <List
        key={list.pillProps.value}
        query={list.query}
        data={list.sakes}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={renderSake}
        ListEmptyComponent={
          <EmptyState title={t('catalogue.sakes.noMatch')} hint={t('catalogue.sakes.noMatchHint')} />
        }
      />
    </>
  );
}
