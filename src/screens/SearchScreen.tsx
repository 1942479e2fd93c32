import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import type { Sake } from '../../domain/catalogue/records';
import { NO_FILTERS } from '../../domain/search/filters';
import { SAKE_SORTS, type SakeSort } from '../../domain/search/sorting';
import {
  Button,
  CountLine,
  EmptyState,
  IconButton,
  List,
  Loadable,
  Row,
  Screen,
  SearchField,
  SortButton,
  Stack,
} from '../components/common';
import { FilterBar } from '../components/search/FilterBar';
import { ListedSake } from '../components/search/ListedSake';
import { Recents } from '../components/search/Recents';
import { useSakeSearch } from '../components/search/useSakeSearch';
import { useTranslation } from '../i18n';
import { selectRole } from '../store/account/session';
import { useAppDispatch, useAppSelector, useFeedLoading } from '../store/hooks';
import { searchMade } from '../store/search';
import { space } from '../theme';
import type { TabProps } from '../types/routes';
import { useSteadyCallback } from '../utils/useSteadyCallback';

export default function SearchScreen({ navigation, route }: TabProps<'Search'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const field = useRef<TextInput>(null);
  const list = useRef<FlashListRef<Sake>>(null);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<SakeSort>('match');
  // The field shows each keystroke at once, and the list follows when there is time.
  const text = useDeferredValue(typed.trim());
  const { results, approximate, unfilteredCount, catalogueIsEmpty } = useSakeSearch(text, filters, sort);
  const count = results.length;

  useScrollToTop(list);

  const focusAsked = route.params?.focus;
  useEffect(() => {
    if (!focusAsked) return;
    field.current?.focus();
    navigation.replaceParams({});
  }, [focusAsked, navigation]);

  const openSake = useSteadyCallback((sakeId: string) => {
    Keyboard.dismiss();
    dispatch(searchMade(text));
    navigation.navigate('SakeDetail', { sakeId });
  });

  const sorts = SAKE_SORTS.map((value) => ({
    value,
    label: t(`search.sorts.${value === 'match' && !text ? 'tonight' : value}`),
  }));
  return (
    <Screen
      header={
        <Row gap="sm" style={styles.bar}>
          <Stack fill>
            <SearchField
              ref={field}
              placeholder={t('search.placeholder')}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => dispatch(searchMade(typed))}
            />
          </Stack>
          <IconButton
            icon="scan"
            label={t('catalogue.scan.title')}
            onPress={() => navigation.navigate('Scan')}
          />
        </Row>
      }
    >
      <Loadable {...useFeedLoading('catalogue', 'menu')}>
        {catalogueIsEmpty ? (
          <EmptyCatalogue />
        ) : (
          <>
            <FilterBar filters={filters} count={count} onChange={setFilters} />
            <List
              ref={list}
              query={JSON.stringify([text, filters, sort])}
              data={results}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ListedSake sakeId={item.id} onOpen={openSake} />}
              // Not `keyboardDismissMode`: in a browser, the jump to the top would then interrupt typing.
              onScrollBeginDrag={() => Keyboard.dismiss()}
              keyboardShouldPersistTaps="handled"
              ListHeaderComponent={
                <>
                  {!text && count === unfilteredCount && <Recents onSearch={setTyped} onOpen={openSake} />}
                  {count > 0 && (
                    <CountLine text={t(approximate ? 'search.approximate' : 'common.sakes', { count })}>
                      <SortButton options={sorts} value={sort} onChange={setSort} />
                    </CountLine>
                  )}
                </>
              }
              ListFooterComponent={
                approximate && count > 0 ? (
                  <Stack padding="lg">
                    <DrunkElsewhere name={text} />
                  </Stack>
                ) : null
              }
              ListEmptyComponent={
                <NoResults
                  text={text}
                  unfilteredCount={unfilteredCount}
                  onClearFilters={() => setFilters(NO_FILTERS)}
                />
              }
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}

function EmptyCatalogue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useAppSelector(selectRole) !== 'guest';
  return (
    <EmptyState
      pose="writing"
      title={t('search.empty.title')}
      hint={t(isStaff ? 'search.empty.staffHint' : 'search.empty.hint')}
    >
      {isStaff && <Button label={t('search.empty.add')} onPress={() => navigation.navigate('SakeEditor')} />}
    </EmptyState>
  );
}

function DrunkElsewhere({ name }: { name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="add"
      label={t('journal.entry.elsewhere')}
      onPress={() => navigation.navigate('OwnEntry', { name })}
    />
  );
}

interface NoResultsProps {
  text: string;
  /** How many sakes the text finds with no filters. */
  unfilteredCount: number;
  onClearFilters: () => void;
}

function NoResults({ text, unfilteredCount: count, onClearFilters }: NoResultsProps) {
  const { t } = useTranslation();
  return count === 0 ? (
    <EmptyState title={t('search.nothing.title', { text })} hint={t('search.nothing.hint')}>
      <DrunkElsewhere name={text} />
    </EmptyState>
  ) : (
    <EmptyState title={t('search.filteredOut.title')} hint={t('search.filteredOut.hint', { count })}>
      <Button label={t('search.filters.clearAll')} onPress={onClearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
});
