import type { Order } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { Row, Tag } from '../../common';

const FLAGS = [
  { name: 'checkId', color: 'gold', raised: (order: Order) => order.firstVisit && order.status !== 'served' },
  { name: 'failed', color: 'dangerText', raised: (order: Order) => order.paymentStatus === 'failed' },
  { name: 'counter', color: 'lavender', raised: (order: Order) => order.counterRequestedAt !== null },
] as const;

/** What staff should know about any of these orders. */
export function OrderFlags({ orders }: { orders: readonly Order[] }) {
  const { t } = useTranslation();
  const flags = FLAGS.filter(({ raised }) => orders.some(raised));
  if (flags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {flags.map(({ name, color }) => (
        <Tag key={name} label={t(`orders.flags.${name}`)} color={color} />
      ))}
    </Row>
  );
}
