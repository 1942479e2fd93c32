import type { Rating } from '../../../domain/journal/records';
import { useTranslation } from '../../i18n';
import { Callout, Icon, Row, Text } from '../common';

export function WaitingMark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={14} color="warning" />
      <Text variant="caption" color="warning">
        {t('journal.rate.waiting')}
      </Text>
    </Row>
  );
}

/** Tells the author why other guests cannot see their review, if they cannot. */
export function UnpublishedNote({ rating }: { rating: Rating | undefined }) {
  const { t } = useTranslation();
  if (rating?.hidden) return <Callout tone="warning" text={t('journal.rate.hidden')} />;
  if (!rating?.blockedWord) return null;
  return <Callout tone="warning" text={t('journal.rate.withheld', { word: rating.blockedWord })} />;
}
