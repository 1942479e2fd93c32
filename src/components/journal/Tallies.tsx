import { useTranslation } from 'react-i18next';
import { countsOf } from '../../../domain/journal/badges';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectProgress } from '../../store/journal/badges';
import { formatNumber } from '../../utils/format';
import { Card, Row, Stack, Text } from '../common';

const TALLIED = ['visits', 'regions_tried', 'styles_tried', 'reviews_written'] as const;

export function Tallies() {
  const { t } = useTranslation();
  const ready = useFeedLoading('progress').status === 'ready';
  const counts = countsOf(useAppSelector(selectProgress));
  return (
    <Card color="tile" padding="md">
      <Row align="flex-start">
        {TALLIED.map((rule) => (
          <Stack key={rule} accessible fill>
            <Text variant="hero" align="center">
              {ready ? formatNumber(counts[rule]) : '–'}
            </Text>
            <Text variant="caption" align="center">
              {t(`journal.badges.rules.${rule}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
