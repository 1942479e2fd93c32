import type { Order } from '../../../domain/orders/records';
import { useTranslation } from '../../i18n';
import type { Color } from '../../theme';
import { Tag } from '../common';

const TEXT_COLORS = {
  unpaid: 'body',
  failed: 'dangerText',
  paid: 'success',
  refunded: 'warning',
  writtenOff: 'body',
} satisfies Record<string, Color>;

/** Where an order's money stands. Nothing until that is a question. */
export function PaymentTag({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.status !== 'served' && !order.writeOff) return null;
  const state = order.writeOff ? 'writtenOff' : order.paymentStatus;
  return <Tag label={t(`till.payment.states.${state}`)} color="rule" textColor={TEXT_COLORS[state]} />;
}
