import { useState } from 'react';
import { priceQuestionsOf } from '../../../../domain/catalogue/sheet/priceColumns';
import type { SheetChoices } from '../../../../domain/catalogue/sheet/types';
import { useTranslation } from '../../../i18n';
import { selectRole } from '../../../store/account/session';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing } from '../../../store/menu/offers';
import { Button, Callout, ChoiceCard, Question, Section, Stack, Text } from '../../common';
import { PricingSheet } from '../../menu/PricingSheet';
import { SizeChoice } from './SizeChoice';
import { chosenColumns, type ImportDraft } from './useImport';

/** A bar that adds tax to its prices cannot keep every round figure, so an admin may switch here. */
function OfferRoundPrices() {
  const { t } = useTranslation();
  const [switching, setSwitching] = useState(false);
  const isAdmin = useAppSelector(selectRole) === 'admin';
  const { pricesIncludeTax } = useAppSelector(selectPricing);
  if (pricesIncludeTax && !switching) return null;
  return (
    <Stack gap="sm">
      <Callout text={t('catalogue.import.prices.barAddsTax')} />
      {isAdmin && (
        <Button
          kind="secondary"
          label={t('catalogue.import.prices.switch')}
          onPress={() => setSwitching(true)}
        />
      )}
      {switching && <PricingSheet onClose={() => setSwitching(false)} />}
    </Stack>
  );
}

interface Props {
  draft: ImportDraft;
  onChoose: (change: Partial<SheetChoices>) => void;
}

export function PricesStep({ draft, onChoose }: Props) {
  const { t } = useTranslation();
  const { pricesIncludeTax, servingMl } = draft.choices;
  const columns = chosenColumns(draft);
  const asked = priceQuestionsOf(columns);
  const someIncludeTax = columns.some(
    ({ field, includesTax }) => field === 'price' && (includesTax ?? pricesIncludeTax),
  );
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
      {someIncludeTax && <OfferRoundPrices />}
    </Stack>
  );
}
