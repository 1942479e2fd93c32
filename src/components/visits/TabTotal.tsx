import { useTranslation } from 'react-i18next';
import { Masu } from '../../assets/art/Masu';
import { useAppSelector } from '../../store/hooks';
import { selectTab } from '../../store/orders/ownOrders';
import { formatYen, joinFacts } from '../../utils/format';
import { Card, FactRow, Row, Rule, Stack, Text } from '../common';

/** States no tax of its own: each order's was rounded once, and stands on that order's receipt. */
export function TabTotal() {
  const { t } = useTranslation();
  const { dueJpy, comingJpy, paidJpy } = useAppSelector(selectTab);
  return (
    <Card gap="md" padding="xl">
      <Row gap="md">
        <Stack accessible fill>
          <Text>{joinFacts(t('visits.tonight.due'), t('common.taxIncluded'))}</Text>
          <Text variant="display">{formatYen(dueJpy)}</Text>
        </Stack>
        <Masu size={64} />
      </Row>
      {comingJpy + paidJpy > 0 && <Rule color="strongRule" />}
      {comingJpy > 0 && <FactRow label={t('visits.tonight.unserved')} value={formatYen(comingJpy)} />}
      {paidJpy > 0 && <FactRow label={t('visits.tonight.paid')} value={formatYen(paidJpy)} />}
    </Card>
  );
}
