import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { PLACES } from '../../../domain/catalogue/places';
import { localised } from '../../../domain/language';
import { sortByName } from '../../../domain/search/sorting';
import { useTranslation } from '../../i18n';
import { selectBreweries } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { colors, space } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Icon, List, SearchField, Stack, Tappable, Text } from '../common';
import { useSearch } from './useSearch';

interface Props {
  value: string | null;
  onChoose: (breweryId: string) => void;
}

export function BreweryPicker({ value, onChoose }: Props) {
  const { t, locale } = useTranslation();
  const breweries = useAppSelector(selectBreweries);
  const [text, setText] = useState('');
  const sorted = useMemo(() => sortByName(Object.values(breweries), locale), [breweries, locale]);
  const { matches } = useSearch(text, sorted);
  return (
    <>
      <Stack style={styles.field}>
        <SearchField
          placeholder={t('search.filters.breweryPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </Stack>
      <List
        query={text}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Stack padding="section">
            <Text color="dim" align="center">
              {t('search.filters.noBrewery')}
            </Text>
          </Stack>
        }
        renderItem={({ item }) => {
          const { primary, secondary } = namesOf(item, locale);
          const place = item.prefecture && localised(PLACES[item.prefecture], 'name', locale);
          const chosen = item.id === value;
          return (
            <Tappable role="radio" aria-checked={chosen} onPress={() => onChoose(item.id)} style={styles.row}>
              <Stack fill>
                <Text variant="strong" color={chosen ? 'accentText' : 'heading'}>
                  {primary}
                </Text>
                <Text variant="small">{joinFacts(secondary, place)}</Text>
              </Stack>
              {chosen && <Icon name="checkmark" color="accentText" />}
            </Tappable>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.xl,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
