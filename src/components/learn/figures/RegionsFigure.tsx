import { useState } from 'react';
import type { FigureOf } from '../../../../domain/learn/lessons/lesson';
import { useLocale } from '../../../i18n';
import { ChipChoice } from '../../common';
import { PrefectureMap } from '../../taste/PrefectureMap';
import { FigureCard } from './FigureCard';

export function RegionsFigure({ exhibits }: FigureOf<'map'>) {
  const locale = useLocale();
  const [shown, setShown] = useState(exhibits[0]);
  const options = exhibits.map((value) => ({ value, label: value.name[locale] }));
  return (
    <FigureCard exhibit={shown}>
      <PrefectureMap lit={shown.prefectures} />
      <ChipChoice options={options} value={shown} onChange={setShown} />
    </FigureCard>
  );
}
