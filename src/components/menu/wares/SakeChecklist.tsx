import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { without } from '../../../../domain/lists';
import { search } from '../../../../domain/search/search';
import { useTranslation } from '../../../i18n';
import { selectBreweries, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuSakeIds } from '../../../store/menu/sorting';
import { space } from '../../../theme';
import { SakeRow } from '../../catalogue/SakeRow';
import { Icon, List, SearchField, Stack, Text } from '../../common';
import { NoMatch } from '../../search/NoMatch';
import { PourNumber } from './PourNumber';

interface Props {
  lead: string;
  value: string[];
  /** For a flight, whose sakes are numbered in the order chosen. */
  most?: number;
  /** Unless given, every sake on the menu. */
  offeredIds?: readonly string[];
  onChange: (sakeIds: string[]) => void;
}

export function SakeChecklist({ lead, value, most, offeredIds, onChange }: Props) {
  const { t } = useTranslation();
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  const menuIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'name'), shallowEqual);
  const isOffered = (sakeId: string) => (offeredIds ?? menuIds).includes(sakeId);
  // Fixed at opening, with what was already chosen on top, so that no row moves under a thumb.
  const [listedIds] = useState(() => [...new Set([...value, ...menuIds.filter(isOffered)])]);
  const [text, setText] = useState('');
  const { matches } = useMemo(
    () =>
      search(
        text,
        listedIds.flatMap((sakeId) => sakes[sakeId] ?? []),
        breweries,
      ),
    [text, listedIds, sakes, breweries],
  );
  return (
    <>
      <Stack gap="sm" style={styles.top}>
        <Text>{lead}</Text>
        <SearchField placeholder={t('menu.stock.search')} value={text} onChangeText={setText} />
      </Stack>
      <List
        query={text}
        data={matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatch searching={text !== ''} onReset={() => setText('')} />}
        renderItem={({ item: sake }) => {
          const checked = value.includes(sake.id);
          const mark = (
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={checked ? 'accentText' : 'outline'}
            />
          );
          return (
            <SakeRow
              sake={sake}
              brewery={breweries[sake.breweryId]}
              detail={
                isOffered(sake.id) ? undefined : (
                  <Text variant="small" color="warning">
                    {t('menu.flight.unavailable')}
                  </Text>
                )
              }
              checked={checked}
              disabled={!checked && (value.length === most || !isOffered(sake.id))}
              aside={checked && most ? <PourNumber index={value.indexOf(sake.id)} /> : mark}
              onPress={() => onChange(checked ? without(value, sake.id) : [...value, sake.id])}
            />
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
