import { leaningOf, type Spot } from '../../../domain/taste/flavourMap';
import { phraseFor } from '../../../domain/taste/phrases';
import { useTranslation } from '../../i18n';
import { Card, Text } from '../common';

export function PhraseCard({ taste }: { taste: Spot }) {
  const { t, locale } = useTranslation();
  const { written, spoken } = phraseFor(leaningOf(taste));
  return (
    <Card color="selected" gap="xs">
      <Text variant="small" color="lavender">
        {t('taste.mine.sayIt')}
      </Text>
      <Text variant="heading">{written}</Text>
      {locale === 'en' && <Text>{spoken}</Text>}
    </Card>
  );
}
