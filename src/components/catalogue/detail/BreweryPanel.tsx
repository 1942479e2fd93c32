import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sake } from '../../../../domain/catalogue/records';
import { selectBreweryOf, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { space } from '../../../theme';
import { Button, Section, Stack } from '../../common';
import { ListedSake } from '../../search/ListedSake';
import { BreweryStory } from './BreweryStory';

const SAKES_AT_A_TIME = 10;

export function BreweryPanel({ sake, onOpen }: { sake: Sake; onOpen: (sakeId: string) => void }) {
  const { t } = useTranslation();
  const sakes = useAppSelector(selectSakes);
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const [shown, setShown] = useState(SAKES_AT_A_TIME);
  const others = useMemo(
    () =>
      Object.values(sakes).filter(
        ({ id, breweryId, archived }) => breweryId === sake.breweryId && id !== sake.id && !archived,
      ),
    [sakes, sake],
  );
  return (
    <Stack gap="xxl">
      {brewery && <BreweryStory brewery={brewery} />}
      {others.length > 0 && (
        <Section title={t('catalogue.brewery.others')}>
          <View style={styles.rows}>
            {others.slice(0, shown).map(({ id }) => (
              <ListedSake key={id} sakeId={id} onOpen={onOpen} />
            ))}
          </View>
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

const styles = StyleSheet.create({
  // Rows bring their own margins.
  rows: { marginHorizontal: -space.lg, marginTop: -space.md },
});
