import { useTranslation } from 'react-i18next';
import { leaningOf, type Spot } from '../../../domain/taste/flavourMap';
import { phraseFor } from '../../data/phrases';
import { useLocale } from '../../i18n';
import { Card, Text } from '../common';

export function PhraseCard({ taste }: { taste: Spot }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { written, spoken } = phraseFor(leaningOf(taste));
  return (
    <Card color="selected" gap="xs">
      <Text variant="small" color="lavender">
        {t('learn.taste.sayIt')}
      </Text>
      <Text variant="heading">{written}</Text>
      {locale === 'en' && <Text>{spoken}</Text>}
    </Card>
  );
}
