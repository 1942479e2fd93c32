import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../../domain/catalogue/names';
import { PLACES, REGION_NAMES } from '../../../../domain/catalogue/places';
import type { Brewery, Sake } from '../../../../domain/catalogue/records';
import { localised } from '../../../../domain/language';
import { useTranslation } from '../../../i18n';
import { selectBreweryOf, selectUnarchivedSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Button, Section, Stack, Text } from '../../common';
import { ListedSake } from '../../search/ListedSake';
import { FactTags } from './FactTags';

const SAKES_AT_A_TIME = 10;

export function BreweryPanel({ sake, onOpen }: { sake: Sake; onOpen: (sakeId: string) => void }) {
  const { t } = useTranslation();
  const sakes = useAppSelector(selectUnarchivedSakes);
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const [shown, setShown] = useState(SAKES_AT_A_TIME);
  const others = useMemo(
    () => sakes.filter(({ id, breweryId }) => breweryId === sake.breweryId && id !== sake.id),
    [sakes, sake],
  );
  return (
    <Stack gap="xxl">
      {brewery && <BreweryStory brewery={brewery} />}
      {others.length > 0 && (
        <Section title={t('catalogue.brewery.others')}>
          <Stack style={styles.rows}>
            {others.slice(0, shown).map(({ id }) => (
              <ListedSake key={id} sakeId={id} onOpen={onOpen} />
            ))}
          </Stack>
          {others.length > shown && (
            <Button
              kind="secondary"
              label={t('catalogue.brewery.more')}
              onPress={() => setShown(shown + SAKES_AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </Stack>
  );
}

function BreweryStory({ brewery }: { brewery: Brewery }) {
  const { t, locale } = useTranslation();
  const { primary, secondary } = namesOf(brewery, locale);
  const history = localised(brewery, 'history', locale);
  const place = brewery.prefecture && PLACES[brewery.prefecture];
  // Hokkaido is both a prefecture and a region.
  const origin = new Set(
    place && [place, REGION_NAMES[place.region]].map((area) => localised(area, 'name', locale)),
  );
  const founded = brewery.founded === null ? '' : t('catalogue.brewery.founded', { year: brewery.founded });
  return (
    <Stack gap="md">
      <Stack>
        <Text role="heading" variant="title">
          {primary}
        </Text>
        {secondary ? <Text color="dim">{secondary}</Text> : null}
      </Stack>
      <FactTags facts={[joinFacts(...origin), founded].filter(Boolean).map((label) => ({ label }))} />
      <Text variant="prose" color={history ? 'body' : 'dim'}>
        {history || t('catalogue.brewery.noHistory')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own margins.
  rows: { marginHorizontal: -space.lg, marginTop: -space.md },
});
