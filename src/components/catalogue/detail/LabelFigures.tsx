import { useTranslation } from 'react-i18next';
import type { Sake } from '../../../../domain/catalogue/records';
import { ricesOf } from '../../../../domain/catalogue/rice';
import { DESIGNATION_TERMS } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { useLocale } from '../../../i18n';
import { joinFacts } from '../../../utils/format';
import { Card, FactRow, Stack } from '../../common';
import { TermButton } from '../../learn/TermButton';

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
