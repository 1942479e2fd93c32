import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Brewery, Sake } from '../../../../domain/catalogue/records';
import type { Score } from '../../../../domain/journal/records';
import { useLocale } from '../../../i18n';
import { joinFacts } from '../../../utils/format';
import { AverageScore, Row, Stack, Text } from '../../common';
import { factsOf } from './facts';
import { FactTags } from './FactTags';

interface Props {
  sake: Sake;
  brewery: Brewery | undefined;
  score: Score | undefined;
  children: ReactNode;
}

export function Overview({ sake, brewery, score, children }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { primary, secondary } = namesOf(sake, locale);
  const otherNames = joinFacts(secondary, sake.reading !== sake.nameJa && sake.reading);
  return (
    <Stack gap="md" padding="xl">
      <Stack gap="xs">
        <Text role="heading" variant="hero">
          {primary}
        </Text>
        {otherNames ? <Text color="dim">{otherNames}</Text> : null}
        <Row wrap gap="sm" justify="space-between">
          {brewery && <Text variant="prose">{namesOf(brewery, locale).primary}</Text>}
          {score?.ratingCount ? (
            <AverageScore score={score} />
          ) : (
            <Text variant="small">{t('catalogue.detail.unrated')}</Text>
          )}
        </Row>
      </Stack>
      <FactTags facts={factsOf(sake, brewery, t, locale)} />
      {children}
    </Stack>
  );
}
