import { STAR_STEPS } from '../../../domain/journal/ratings';
import { hapticTap } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { IconButton, Row, Stack, Text } from '../common';

const VERDICTS = ['poor', 'fair', 'good', 'great', 'superb'] as const;

interface Props {
  label: string;
  /** Zero before anything is chosen. */
  stars: number;
  size?: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, stars, size = 40, onChange }: Props) {
  const { t } = useTranslation();
  const verdict = VERDICTS[stars - 1];
  return (
    <Stack align="center" gap="xs">
      <Row role="radiogroup" aria-label={label} gap="xs">
        {STAR_STEPS.map((step) => (
          <IconButton
            key={step}
            role="radio"
            aria-checked={step === stars}
            label={t('common.stars', { stars: step })}
            icon={step <= stars ? 'star' : 'star-outline'}
            color={step <= stars ? 'star' : 'outline'}
            size={size}
            onPress={() => {
              hapticTap();
              onChange(step);
            }}
          />
        ))}
      </Row>
      <Text variant={verdict ? 'label' : 'body'} color={verdict ? 'heading' : 'dim'} align="center">
        {verdict ? t(`journal.rate.verdicts.${verdict}`) : t('journal.rate.tapAStar')}
      </Text>
    </Stack>
  );
}
