import { useTranslation } from 'react-i18next';
import type { SheetChoices } from '../../../../domain/catalogue/sheet/types';
import { ChoiceCard, Question, Section, Stack, Text } from '../../common';
import { SizeChoice } from './SizeChoice';

interface Props {
  choices: SheetChoices;
  onChoose: (change: Partial<SheetChoices>) => void;
}

export function PricesStep({ choices, onChoose }: Props) {
  const { t } = useTranslation();
  const lacksSize = choices.columns?.some(({ field, servingMl }) => field === 'price' && servingMl === null);
  const title = t('catalogue.import.prices.title');
  return (
    <Stack gap="xxl" padding="xl">
      <Question title={title} hint={t('catalogue.import.prices.hint')} />
      <Stack role="radiogroup" aria-label={title} gap="md">
        {(['included', 'excluded'] as const).map((answer) => (
          <ChoiceCard
            key={answer}
            title={t(`catalogue.import.prices.${answer}`)}
            line={t(`catalogue.import.prices.${answer}Example`)}
            selected={choices.pricesIncludeTax === (answer === 'included')}
            onPress={() => onChoose({ pricesIncludeTax: answer === 'included' })}
          />
        ))}
      </Stack>
      {lacksSize && (
        <Section title={t('catalogue.import.prices.size')}>
          <Text color="dim">{t('catalogue.import.prices.sizeHint')}</Text>
          <SizeChoice value={choices.servingMl} onChange={(servingMl) => onChoose({ servingMl })} />
        </Section>
      )}
    </Stack>
  );
}
