import { useTranslation } from 'react-i18next';
import { priceQuestionsOf } from '../../../../domain/catalogue/sheet/priceColumns';
import type { SheetChoices } from '../../../../domain/catalogue/sheet/types';
import { ChoiceCard, Question, Section, Stack, Text } from '../../common';
import { SizeChoice } from './SizeChoice';
import { chosenColumns, type ImportDraft } from './useImport';

interface Props {
  draft: ImportDraft;
  onChoose: (change: Partial<SheetChoices>) => void;
}

export function PricesStep({ draft, onChoose }: Props) {
  const { t } = useTranslation();
  const { pricesIncludeTax, servingMl } = draft.choices;
  const asked = priceQuestionsOf(chosenColumns(draft));
  const title = t(`catalogue.import.prices.${asked.tax ? 'tax' : 'taxInHeadings'}`);
  return (
    <Stack gap="xxl" padding="xl">
      <Question title={title} hint={t('catalogue.import.prices.hint')} />
      {asked.tax && (
        <Stack role="radiogroup" aria-label={title} gap="md">
          {(['included', 'excluded'] as const).map((answer) => (
            <ChoiceCard
              key={answer}
              title={t(`catalogue.import.prices.${answer}`)}
              line={t(`catalogue.import.prices.${answer}Example`)}
              selected={pricesIncludeTax === (answer === 'included')}
              onPress={() => onChoose({ pricesIncludeTax: answer === 'included' })}
            />
          ))}
        </Stack>
      )}
      {asked.size && (
        <Section title={t('catalogue.import.prices.size')}>
          <Text color="dim">{t('catalogue.import.prices.sizeHint')}</Text>
          <SizeChoice value={servingMl} onChange={(ml) => onChoose({ servingMl: ml })} />
        </Section>
      )}
    </Stack>
  );
}
