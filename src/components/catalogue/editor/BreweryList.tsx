import { StyleSheet } from 'react-native';
import { namesOf } from '../../../../domain/catalogue/names';
import { PLACES } from '../../../../domain/catalogue/places';
import type { Brewery } from '../../../../domain/catalogue/records';
import { localised } from '../../../../domain/language';
import { useTranslation } from '../../../i18n';
import { selectBreweriesByName, selectSakeCounts } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { colors, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { EmptyState, Icon, List, Stack, Tappable, Text } from '../../common';
import { useSearch } from '../../search/useSearch';
import { SearchBar } from './SearchBar';

function BreweryRow({ brewery, onPress }: { brewery: Brewery; onPress: () => void }) {
  const { t, locale } = useTranslation();
  const count = useAppSelector((state) => selectSakeCounts(state).get(brewery.id) ?? 0);
  const { primary, secondary } = namesOf(brewery, locale);
  const facts = joinFacts(
    brewery.prefecture && localised(PLACES[brewery.prefecture], 'name', locale),
    secondary,
  );
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Stack fill gap="xxs">
        <Text variant="strong">{primary}</Text>
        {facts ? <Text variant="small">{facts}</Text> : null}
      </Stack>
      <Text variant="small">{t('common.sakes', { count })}</Text>
      <Icon name="chevron-forward" size={18} color="dim" />
    </Tappable>
  );
}

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (breweryId: string) => void;
}

export function BreweryList({ text, onChangeText, onChoose }: Props) {
  const { t } = useTranslation();
  const all = useAppSelector(selectBreweriesByName);
  const breweries = useSearch(text, all).matches;
  const emptiness = all.length === 0 ? 'none' : 'noMatch';
  return (
    <>
      <SearchBar placeholder={t('catalogue.breweries.search')} value={text} onChangeText={onChangeText} />
      <List
        query={text}
        data={breweries}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <BreweryRow brewery={item} onPress={() => onChoose(item.id)} />}
        ListEmptyComponent={
          <EmptyState title={t(`catalogue.breweries.${emptiness}`)} hint={t('catalogue.breweries.addHint')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
