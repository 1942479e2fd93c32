import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FLAVOUR_ENDS,
  isEstimated,
  type Flavour,
  type FlavourReading,
} from '../../../../domain/catalogue/flavour';
import { colors, radius, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Row, Stack, Tag, Text } from '../../common';

const LEVELS = [1, 2, 3, 4, 5] as const;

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
          <View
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

export function FlavourGauges({ flavour }: { flavour: Flavour }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <Gauge axis="sweetDry" reading={flavour.sweetDry} />
      <Gauge axis="lightRich" reading={flavour.lightRich} />
      {isEstimated(flavour) && <Text variant="caption">{t('catalogue.gauges.estimateHint')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 44, flexShrink: 0 },
  segment: { flex: 1, height: space.sm, borderRadius: radius.tag, backgroundColor: colors.rule },
  lit: { backgroundColor: colors.accentText },
  hollow: { borderWidth: 1.5, borderColor: colors.accentText, backgroundColor: colors.plum },
});
