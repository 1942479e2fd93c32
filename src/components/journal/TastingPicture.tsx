import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { PLACES } from '../../../domain/catalogue/places';
import { breweryOf, type JournalRow } from '../../../domain/journal/rows';
import { TASTING_TERMS } from '../../../domain/journal/tastingWords';
import { localised } from '../../../domain/language';
import type { PlainDate } from '../../../domain/time';
import { Bottle } from '../../assets/art/Bottle';
import { Masu } from '../../assets/art/Masu';
import { SelfContained } from '../../assets/art/shading';
import { useLocale, useTranslation } from '../../i18n';
import { selectBreweries } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectRating } from '../../store/journal/ratings';
import { colors, space } from '../../theme';
import { formatDateWithWeekday, joinFacts } from '../../utils/format';
import { Row, Stack, Stars, Text } from '../common';

const ON_SHELF = 5;
const LISTED = 8;

interface Props {
  ref: Ref<View>;
  day: PlainDate;
  /** One for each sake, in the order that they were tasted. */
  rows: JournalRow[];
  places: string[];
}

/** A day's sakes on a shelf, for sharing. It leaves out private notes, and how much was drunk. */
export function TastingPicture({ ref, day, rows, places }: Props) {
  const { t, locale } = useTranslation();
  return (
    <SelfContained value>
      <View ref={ref} collapsable={false} style={styles.picture}>
        <Stack align="center" gap="xs" style={styles.wall}>
          <Text variant="label" color="gold" align="center">
            {formatDateWithWeekday(day, locale)}
          </Text>
          <Text role="heading" variant="display" align="center">
            {t('journal.picture.heading')}
          </Text>
          <Text color="lavender" align="center">
            {joinFacts(...places.slice(0, 2))}
          </Text>
          <Row gap="sm" align="flex-end" style={styles.bottles}>
            {rows.slice(0, ON_SHELF).map(({ sake }) => (
              <Bottle key={sake.id} sake={sake} height={rows.length > 3 ? 138 : 168} />
            ))}
          </Row>
        </Stack>
        <Stack gap="md" padding="xl">
          {rows.slice(0, LISTED).map((row) => (
            <Tasting key={row.id} row={row} />
          ))}
          {rows.length > LISTED && (
            <Text color="dim">{t('journal.picture.more', { count: rows.length - LISTED })}</Text>
          )}
        </Stack>
        <Row gap="sm" style={styles.foot}>
          <Masu size={28} />
          <Text variant="label">Mokkiri</Text>
          <Text variant="caption" align="right" fill>
            {t('journal.picture.ofAge')}
          </Text>
        </Row>
      </View>
    </SelfContained>
  );
}

function Tasting({ row }: { row: JournalRow }) {
  const locale = useLocale();
  const brewery = breweryOf(row, useAppSelector(selectBreweries));
  const words = useAppSelector((state) => selectRating(state, row.sake.id))?.words ?? [];
  const origin = joinFacts(
    namesOf(brewery, locale).primary,
    brewery.prefecture && localised(PLACES[brewery.prefecture], 'name', locale),
  );
  return (
    <Row gap="md" align="flex-start">
      <Stack fill>
        <Text variant="strong">{namesOf(row.sake, locale).primary}</Text>
        {origin ? <Text variant="caption">{origin}</Text> : null}
        {words.length > 0 && (
          <Text variant="caption" color="lavender">
            {joinFacts(...words.map((word) => localised(TASTING_TERMS[word], 'name', locale)))}
          </Text>
        )}
      </Stack>
      <Stack style={styles.stars}>{row.stars && <Stars stars={row.stars} />}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 400, backgroundColor: colors.deepPage },
  wall: {
    paddingTop: space.xxl,
    paddingHorizontal: space.md,
    borderBottomWidth: 6,
    borderBottomColor: colors.gold,
    backgroundColor: colors.plum,
  },
  bottles: { marginTop: space.md, marginBottom: -space.xs },
  stars: { paddingTop: space.xs },
  foot: {
    marginHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
