import { useTranslation } from 'react-i18next';
import { flavourOf } from '../../../../domain/catalogue/flavour';
import type { Sake } from '../../../../domain/catalogue/records';
import { FOOD_TERMS, TEMPERATURE_TERMS } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { useLocale } from '../../../i18n';
import { Section, Stack, Text } from '../../common';
import { FactTags } from './FactTags';
import { FlavourGauges } from './FlavourGauges';
import { LabelFigures } from './LabelFigures';

export function FlavourPanel({ sake }: { sake: Sake }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const notes = localised(sake, 'notes', locale);
  const temperatures = sake.temperatures.map((term) => {
    const { celsius, ...names } = TEMPERATURE_TERMS[term];
    return { term, label: `${localised(names, 'name', locale)} ${celsius}°C` };
  });
  const pairings = sake.pairings.map((food) => ({ label: localised(FOOD_TERMS[food], 'name', locale) }));
  return (
    <Stack gap="xxl">
      <FlavourGauges flavour={flavourOf(sake)} />
      <Section title={t('catalogue.detail.notes')}>
        <Text variant="prose" color={notes ? 'body' : 'dim'}>
          {notes || t('catalogue.detail.noNotes')}
        </Text>
      </Section>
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
