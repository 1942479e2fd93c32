import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { flavourOf, type Flavour } from '../../../domain/catalogue/flavour';
import { namesOf } from '../../../domain/catalogue/names';
import { PLACES } from '../../../domain/catalogue/places';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { DESIGNATION_TERMS } from '../../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../../domain/language';
import type { OrderLine } from '../../../domain/orders/records';
import { useLocale, useTranslation } from '../../i18n';
import { selectBreweries, selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectRating } from '../../store/journal/ratings';
import { colors, radius, space } from '../../theme';
import { SakePicture } from '../catalogue/SakePicture';
import { Button, Row, Section, Stack, Stars, Tappable, Text } from '../common';
import { PourNumber } from '../menu/wares/PourNumber';

/** On a phone, half of a fourth column shows that there are more to scroll to. */
const COLUMNS_IN_VIEW = 3.5;
const ROOMY_COLUMN = 114;
const LEVELS = [1, 2, 3, 4, 5] as const;
const FACTS = ['sweetDry', 'lightRich', 'designation', 'polishingRatio', 'prefecture'] as const;

function factsOf(sake: Sake, brewery: Brewery | undefined, t: TFunction, locale: Locale) {
  const taste = (axis: keyof Flavour) => {
    const reading = flavourOf(sake)[axis];
    const level = LEVELS.find((step) => step === reading?.level);
    const leaning = level && t(`catalogue.gauges.${axis}.level${level}`);
    return reading?.estimated ? t('menu.flight.estimated', { leaning }) : leaning;
  };
  return {
    sweetDry: taste('sweetDry'),
    lightRich: taste('lightRich'),
    designation: sake.designation && localised(DESIGNATION_TERMS[sake.designation], 'name', locale),
    polishingRatio: sake.polishingRatio === null ? null : `${sake.polishingRatio}%`,
    prefecture: brewery?.prefecture && localised(PLACES[brewery.prefecture], 'name', locale),
  };
}

interface Props {
  line: OrderLine;
  inHandId: string;
  onPickUp: (sakeId: string) => void;
}

/** A flight's sakes side by side, as they stand on the tray, and more about whichever is in hand. */
export function FlightTasting({ line, inHandId, onPickUp }: Props) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const column = Math.min(ROOMY_COLUMN, (width - 2 * space.lg) / COLUMNS_IN_VIEW) * fontScale;
  const sakes = useAppSelector(
    (state) => line.pours.flatMap(({ sakeId }) => selectSake(state, sakeId) ?? []),
    shallowEqual,
  );
  const inHand = sakes.find(({ id }) => id === inHandId);
  const notes = inHand && localised(inHand, 'notes', locale);
  return (
    <Section title={localised(line.nameSnapshot, 'name', locale)}>
      <ScrollView horizontal contentContainerStyle={[styles.table, { width: sakes.length * column }]}>
        <Row role="radiogroup" aria-label={t('menu.flight.title')} align="stretch">
          {sakes.map((sake, index) => (
            <Glass
              key={sake.id}
              sake={sake}
              index={index}
              inHand={sake === inHand}
              onPress={() => onPickUp(sake.id)}
            />
          ))}
        </Row>
        <Comparison sakes={sakes} />
      </ScrollView>
      {notes ? <Text variant="prose">{notes}</Text> : null}
      {inHand && (
        <Button
          kind="secondary"
          label={t('orders.status.story')}
          onPress={() => navigation.navigate('SakeDetail', { sakeId: inHand.id })}
        />
      )}
    </Section>
  );
}

function Glass({
  sake,
  index,
  inHand,
  onPress,
}: {
  sake: Sake;
  index: number;
  inHand: boolean;
  onPress: () => void;
}) {
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  return (
    <Tappable
      role="radio"
      aria-checked={inHand}
      onPress={onPress}
      style={[styles.glass, inHand && styles.inHand]}
    >
      <Row align="flex-start">
        <PourNumber index={index} />
        <SakePicture sake={sake} size={56} />
      </Row>
      <Text variant="label" align="center" numberOfLines={3} style={styles.name}>
        {namesOf(sake, useLocale()).primary}
      </Text>
      <Stars stars={rating?.stars ?? 0} />
    </Tappable>
  );
}

/** Leaves out whatever is recorded for none of them. */
function Comparison({ sakes }: { sakes: Sake[] }) {
  const { t, locale } = useTranslation();
  const breweries = useAppSelector(selectBreweries);
  const columns = sakes.map((sake) => factsOf(sake, breweries[sake.breweryId], t, locale));
  return FACTS.filter((fact) => columns.some((facts) => facts[fact])).map((fact) => (
    <Stack key={fact} accessible style={styles.fact}>
      <Text variant="caption" align="center">
        {t(`catalogue.fields.${fact}`)}
      </Text>
      <Row align="flex-start" gap="xs">
        {columns.map((facts, index) => (
          <Text key={index} variant="small" color="heading" align="center" fill>
            {facts[fact] ?? '–'}
          </Text>
        ))}
      </Row>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column' },
  glass: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.clear,
    borderRadius: radius.card,
  },
  inHand: { borderColor: colors.accentText, backgroundColor: colors.selected },
  name: { flexGrow: 1 },
  fact: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
});
