import { useState } from 'react';
import { styleOf, type Designation } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { TERMS } from '../../../../domain/learn/glossary';
import { PolishedGrain } from '../../../assets/art/PolishedGrain';
import { useTranslation } from '../../../i18n';
import { STYLE_COLORS } from '../../catalogue/DesignationTag';
import { Card, Row, Rule, Stack, Tag, Text } from '../../common';
import { Scale } from './Scale';

const RATIOS = [20, 30, 40, 50, 60, 70, 80, 90, 100];
const LANDMARKS: Record<number, 'tableRice' | 'brownRice'> = { 90: 'tableRice', 100: 'brownRice' };

function gradesAt(ratio: number): { pureRice: Designation; withAlcohol: Designation | null } {
  if (ratio <= 50) return { pureRice: 'junmai_daiginjo', withAlcohol: 'daiginjo' };
  if (ratio <= 60) return { pureRice: 'junmai_ginjo', withAlcohol: 'ginjo' };
  return { pureRice: 'junmai', withAlcohol: ratio <= 70 ? 'honjozo' : null };
}

export function PolishingFigure() {
  const { t, locale } = useTranslation();
  const [ratio, setRatio] = useState(60);
  return (
    <Card color="stage" gap="md">
      <Row gap="sm">
        <PolishedGrain ratio={ratio} size={140} />
        <Stack fill accessible aria-live="polite">
          <Text variant="small">{t('learn.figures.polishing')}</Text>
          <Text variant="display">{ratio}%</Text>
          <Text>{t(`learn.figures.${LANDMARKS[ratio] ?? 'milled'}`, { percent: 100 - ratio })}</Text>
        </Stack>
      </Row>
      <Scale
        name={t('learn.figures.polishing')}
        stops={RATIOS}
        value={ratio}
        colorOf={(stop) => STYLE_COLORS[styleOf(gradesAt(stop).withAlcohol)]}
        onChange={setRatio}
      />
      <Rule />
      <Text variant="caption">{t('learn.figures.qualifies')}</Text>
      {(['pureRice', 'withAlcohol'] as const).map((family) => {
        const grade = gradesAt(ratio)[family];
        return (
          <Row key={family} accessible gap="sm">
            <Text color="heading" fill>
              {t(`learn.figures.${family}`)}
            </Text>
            <Tag
              label={localised(TERMS[grade ?? 'futsushu'], 'name', locale)}
              color={STYLE_COLORS[styleOf(grade)]}
            />
          </Row>
        );
      })}
    </Card>
  );
}
