import { STAR_STEPS } from '../../../domain/journal/ratings';
import type { Score } from '../../../domain/journal/records';
import { clamp } from '../../../domain/numbers';
import { useTranslation } from '../../i18n';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const FILLS = ['star', 'star-half', 'star-outline'] as const;

/** To the nearest half. */
export function Stars({ stars, size = 14 }: { stars: number; size?: number }) {
  const { t } = useTranslation();
  const halves = Math.round(2 * stars);
  return (
    <Row accessible role="img" aria-label={t('common.stars', { stars })}>
      {STAR_STEPS.map((star) => (
        <Icon
          key={star}
          name={FILLS[clamp(2 * star - halves, 0, 2)] ?? 'star'}
          size={size}
          color={2 * star - 1 <= halves ? 'star' : 'outline'}
        />
      ))}
    </Row>
  );
}

/** A sake's average and how many ratings made it. Nothing until it has one. */
export function AverageScore({ score }: { score: Score | undefined }) {
  const { t } = useTranslation();
  if (!score?.ratingCount) return null;
  const stars = score.ratingAvg.toFixed(1);
  return (
    <Row accessible role="img" aria-label={`${t('common.stars', { stars })} (${score.ratingCount})`} gap="xs">
      <Icon name="star" size={14} color="star" />
      <Text variant="label">{stars}</Text>
      <Text variant="small">({score.ratingCount})</Text>
    </Row>
  );
}
