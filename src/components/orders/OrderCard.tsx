import { localised } from '../../../domain/language';
import type { Order } from '../../../domain/orders/records';
import { japanTime } from '../../../domain/time';
import { useTranslation } from '../../i18n';
import { formatYen, joinFacts } from '../../utils/format';
import { LinkCard, Row, Stack, Text, useCramped } from '../common';
import { PaymentTag } from '../till/PaymentTag';
import { LinePicture } from './LinePicture';
import { StatusChip } from './StatusChip';

export function OrderCard({ order, onPress }: { order: Order; onPress: () => void }) {
  const { t, locale } = useTranslation();
  const cramped = useCramped();
  const [first, ...others] = order.lines;
  if (!first) return null;
  const glasses = `${localised(first.nameSnapshot, 'name', locale)}\u00a0×\u00a0${first.qty}`;
  const tags = (
    <>
      {/* Keyed, so that a recycled list row does not animate from another order's state. */}
      <StatusChip key={order.id} status={order.status} />
      <PaymentTag order={order} />
    </>
  );
  return (
    <LinkCard
      picture={<LinePicture menuItemId={first.menuItemId} sakeId={first.sakeId} size={56} />}
      title={t('orders.orderNumber', { number: order.number })}
      line={others.length > 0 ? `${glasses} ${t('orders.andMore', { count: others.length })}` : glasses}
      right={
        !cramped && (
          <Stack align="flex-end" gap="xs">
            {tags}
          </Stack>
        )
      }
      onPress={onPress}
    >
      <Text variant="small" color="body">
        {joinFacts(japanTime(order.createdAt), formatYen(order.totalJpy))}
      </Text>
      {cramped && (
        <Row wrap gap="xs">
          {tags}
        </Row>
      )}
    </LinkCard>
  );
}
