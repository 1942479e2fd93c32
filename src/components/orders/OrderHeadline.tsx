import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import { Host, type HostPose } from '../../assets/art/Host';
import { Row, Stack, Text } from '../common';
import { PaymentTag } from '../till/PaymentTag';
import { StatusChip } from './StatusChip';

const POSES = {
  in_preparation: 'pouring',
  ready: 'serving',
  served: 'toasting',
  cancelled: 'sorry',
  writtenOff: 'sorry',
} satisfies Record<string, HostPose>;

function whatHappensNext(order: Order, t: TFunction): string {
  if (order.writeOff || order.status === 'cancelled') return t('orders.status.nothingToPay');
  if (order.refund) return t('orders.status.refunded');
  if (order.receipt) return t('orders.status.paid');
  if (order.status === 'served') return t('orders.status.payLater');
  if (order.status === 'in_preparation') return t('orders.status.preparing');
  return order.seat ? t('orders.status.toSeat', { seat: order.seat }) : t('orders.status.toCounter');
}

export function OrderHeadline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const stage = order.writeOff ? 'writtenOff' : order.status;
  return (
    <Stack gap="sm">
      <Row justify="center">
        <Host pose={POSES[stage]} size={140} />
      </Row>
      <Stack gap="xxs">
        <Text role="heading" variant="question" align="center">
          {t(`orders.status.headlines.${stage}`, { number: order.number })}
        </Text>
        <Text align="center">{whatHappensNext(order, t)}</Text>
        {order.cancelReason ? (
          <Text color="dim" align="center">
            {t('orders.status.reason', { reason: order.cancelReason })}
          </Text>
        ) : null}
      </Stack>
      <Row wrap gap="sm" justify="center">
        <StatusChip status={order.status} />
        <PaymentTag order={order} />
      </Row>
    </Stack>
  );
}
