import { useState } from 'react';
import { TERMS } from '../../../../domain/learn/glossary';
import type { FigureOf } from '../../../../domain/learn/lessons/lesson';
import { ROOM_CELSIUS, TemperedFlask } from '../../../assets/art/TemperedFlask';
import { useLocale, useTranslation } from '../../../i18n';
import type { Color } from '../../../theme';
import { Row, Stack, Text } from '../../common';
import { FigureCard } from './FigureCard';
import { Scale } from './Scale';

function colorOf({ celsius }: { celsius: number }): Color {
  if (celsius < ROOM_CELSIUS) return 'info';
  if (celsius === ROOM_CELSIUS) return 'slate';
  return celsius <= 40 ? 'warning' : 'dangerText';
}

export function TemperatureFigure({ stops }: FigureOf<'temperatures'>) {
  const { t } = useTranslation();
  const english = useLocale() === 'en';
  const [stop, setStop] = useState(stops[0]);
  const { nameJa, nameEn, reading, gloss, meaning } = TERMS[stop.term];
  return (
    <FigureCard exhibit={{ name: { en: gloss, ja: `${nameJa}（${reading}）` }, text: meaning }}>
      <Row gap="sm">
        <TemperedFlask celsius={stop.celsius} size={140} />
        <Stack fill accessible>
          <Text variant="display">{stop.celsius}°C</Text>
          {english && <Text variant="small">{stop.celsius * 1.8 + 32}°F</Text>}
          <Text variant="heading">{nameJa}</Text>
          {english && <Text>{nameEn}</Text>}
        </Stack>
      </Row>
      <Scale
        name={t('learn.figures.temperature')}
        stops={stops}
        value={stop}
        colorOf={colorOf}
        onChange={setStop}
      />
    </FigureCard>
  );
}
