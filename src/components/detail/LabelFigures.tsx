import { useTranslation } from 'react-i18next';
import type { Sake } from '../../../domain/catalogue/records';
import { ricesOf } from '../../../domain/catalogue/rice';
import { DESIGNATION_TERMS } from '../../../domain/catalogue/vocabulary';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { joinFacts } from '../../utils/format';
import { Card, FactRow } from '../common';

const percent = (value: number | null) => (value === null ? null : `${value}%`);
const signed = (value: number | null) => (value === null ? null : `${value > 0 ? '+' : ''}${value}`);

export function LabelFigures({ sake }: { sake: Sake }) {
  const { t } = useTranslation();
  const locale = useLocale();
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
    <Card color="tile" gap="md">
      {figures.map(([name, value]) => (
        <FactRow
          key={name}
          label={t(`discover.detail.${name}`)}
          value={value || t('common.notRecorded')}
          color={value ? 'heading' : 'dim'}
        />
      ))}
    </Card>
  );
}
