import { StyleSheet } from 'react-native';
import {
  FLAVOUR_ENDS,
  flavourOf,
  isEstimated,
  type Flavour,
  type FlavourReading,
} from '../../../../domain/catalogue/flavour';
import type { Sake } from '../../../../domain/catalogue/records';
import { ricesOf } from '../../../../domain/catalogue/rice';
import { DESIGNATION_TERMS, FOOD_TERMS, TEMPERATURE_TERMS } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { asServed } from '../../../../domain/menu/servings';
import { useTranslation } from '../../../i18n';
import { selectSettings } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { colors, radius, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Card, FactRow, Row, Section, Stack, Tag, Text } from '../../common';
import { GuestsWords } from '../../journal/TastingWords';
import { TermButton } from '../../learn/TermButton';
import { FactTags } from './FactTags';

const LEVELS = [1, 2, 3, 4, 5] as const;

const percent = (value: number | null) => (value === null ? null : `${value}%`);
const signed = (value: number | null) => (value === null ? null : `${value > 0 ? '+' : ''}${value}`);

export function FlavourPanel({ sake }: { sake: Sake }) {
  const { t, locale } = useTranslation();
  const flavour = flavourOf(sake);
  const notes = localised(sake, 'notes', locale);
  const temperatures = asServed(sake, useAppSelector(selectSettings)).temperatures.map((term) => {
    const { celsius, ...names } = TEMPERATURE_TERMS[term];
    return { term, label: `${localised(names, 'name', locale)} ${celsius}°C` };
  });
  const pairings = sake.pairings.map((food) => ({ label: localised(FOOD_TERMS[food], 'name', locale) }));
  return (
    <Stack gap="xxl">
      <Stack gap="md">
        <Gauge axis="sweetDry" reading={flavour.sweetDry} />
        <Gauge axis="lightRich" reading={flavour.lightRich} />
        {isEstimated(flavour) && <Text variant="caption">{t('catalogue.gauges.estimateHint')}</Text>}
      </Stack>
      <Section title={t('catalogue.detail.notes')}>
        <Text variant="prose" color={notes ? 'body' : 'dim'}>
          {notes || t('catalogue.detail.noNotes')}
        </Text>
      </Section>
      <GuestsWords sakeId={sake.id} />
      {temperatures.length > 0 && (
        <Section title={t('catalogue.detail.temperatures')}>
          <FactTags facts={temperatures} />
        </Section>
      )}
      {pairings.length > 0 && (
        <Section title={t('catalogue.detail.pairings')}>
          <FactTags facts={pairings} />
        </Section>
      )}
      <Section title={t('catalogue.detail.figures')}>
        <LabelFigures sake={sake} />
      </Section>
    </Stack>
  );
}

function Gauge({ axis, reading }: { axis: keyof Flavour; reading: FlavourReading | null }) {
  const { t } = useTranslation();
  const [low, high] = FLAVOUR_ENDS[axis].map((end) => t(`common.flavour.${end}`));
  const level = LEVELS.find((step) => step === reading?.level);
  const description = level ? t(`catalogue.gauges.${axis}.level${level}`) : t('common.notRecorded');
  const estimate = reading?.estimated ? t('catalogue.gauges.estimate') : null;
  const spoken = joinFacts(level && t('catalogue.gauges.level', { level }), description, estimate);
  return (
    <Stack accessible role="img" aria-label={`${t('catalogue.gauges.scale', { low, high })}: ${spoken}`}>
      <Row gap="xs">
        <Text color="dim" style={styles.end}>
          {low}
        </Text>
        {LEVELS.map((step) => (
          <Stack
            key={step}
            style={[styles.segment, step === level && (estimate ? styles.hollow : styles.lit)]}
          />
        ))}
        <Text color="dim" align="right" style={styles.end}>
          {high}
        </Text>
      </Row>
      <Row gap="sm" justify="center">
        <Text variant="small" color={level ? 'body' : 'dim'}>
          {description}
        </Text>
        {estimate ? <Tag label={estimate} color="plum" textColor="lavender" /> : null}
      </Row>
    </Stack>
  );
}

function LabelFigures({ sake }: { sake: Sake }) {
  const { t, locale } = useTranslation();
  const designation = sake.designation && localised(DESIGNATION_TERMS[sake.designation], 'name', locale);
  const figures = [
    ['style', designation ?? t(`common.styles.${sake.style}`)],
    ['rice', joinFacts(...ricesOf(sake.rice).map((rice) => localised(rice, 'name', locale)))],
    ['polishingRatio', percent(sake.polishingRatio)],
    ['abv', percent(sake.abv)],
    ['smv', signed(sake.smv)],
    ['acidity', sake.acidity?.toString()],
  ] as const;
  return (
    <Card color="tile">
      {figures.map(([name, value]) => (
        <TermButton
          key={name}
          term={name === 'style' ? (sake.designation ?? 'specialDesignation') : name}
          label={joinFacts(t(`catalogue.detail.${name}`), value || t('common.notRecorded'))}
        >
          <Stack fill>
            <FactRow
              label={t(`catalogue.detail.${name}`)}
              value={value || t('common.notRecorded')}
              color={value ? 'heading' : 'dim'}
            />
          </Stack>
        </TermButton>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 44, flexShrink: 0 },
  segment: { flex: 1, height: space.sm, borderRadius: radius.tag, backgroundColor: colors.rule },
  lit: { backgroundColor: colors.accentText },
  hollow: { borderWidth: 1.5, borderColor: colors.accentText, backgroundColor: colors.plum },
});
