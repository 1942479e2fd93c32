import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import type { Instant } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { formatDateTime, joinFacts } from '../../utils/format';
import { Button, Card, FactRow, Sheet, Stack, Text } from '../common';
import { ReasonSheet } from '../orders/board/ReasonSheet';
import { OrderSummary } from '../orders/OrderSummary';
import { guestLabel } from '../visits/labels';
import { ReceiptView } from './ReceiptView';
import { ShareReceiptButton } from './ShareReceiptButton';

interface Props {
  order: Order;
  staffNames: Record<string, string>;
  onRefunded: () => void;
  onClose: () => void;
}

export function PastOrderSheet({ order, staffNames, onRefunded, onClose }: Props) {
  const { t } = useTranslation();
  const admin = useAppSelector(selectRole) === 'admin';
  const [refunding, setRefunding] = useState(false);
  const { receipt } = order;
  const refund = admin ? (
    <Button
      kind="plainDanger"
      size="small"
      label={t('till.dayOrders.refund')}
      onPress={() => setRefunding(true)}
    />
  ) : (
    <Text variant="small" align="center">
      {t('till.dayOrders.adminRefunds')}
    </Text>
  );
  return (
    <Sheet
      title={t('orders.orderNumber', { number: order.number })}
      onClose={onClose}
      footer={
        receipt && (
          <>
            <ShareReceiptButton order={order} receipt={receipt} />
            {order.paymentStatus === 'paid' && refund}
          </>
        )
      }
    >
      {receipt ? <ReceiptView order={order} receipt={receipt} /> : <OrderSummary order={order} />}
      <OrderEvents order={order} staffNames={staffNames} />
      {refunding && (
        <ReasonSheet
          operation="refund"
          order={order}
          onDone={onRefunded}
          onClose={() => setRefunding(false)}
        />
      )}
    </Sheet>
  );
}

interface OrderEvent {
  kind: 'placed' | 'cancelled' | 'paid' | 'writtenOff' | 'refunded';
  at: Instant;
  by?: string | null;
  reason?: string | null;
}

/** What became of an order, and which member of staff recorded it. */
function OrderEvents({ order, staffNames }: { order: Order; staffNames: Record<string, string> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { createdAt, cancelledAt, cancelReason, receipt, writeOff, refund } = order;
  const events: (OrderEvent | null)[] = [
    { kind: 'placed', at: createdAt, reason: joinFacts(order.seat, guestLabel(order, t), order.note) },
    cancelledAt === null ? null : { kind: 'cancelled', at: cancelledAt, reason: cancelReason },
    receipt && { kind: 'paid', ...receipt },
    writeOff && { kind: 'writtenOff', ...writeOff },
    refund && { kind: 'refunded', ...refund },
  ];
  return (
    <Card gap="md" padding="xl">
      {events
        .filter((event) => event !== null)
        .map(({ kind, at, by, reason }) => {
          const name = by && staffNames[by];
          const detail = joinFacts(reason, name && t('till.dayOrders.by', { name }));
          return (
            <Stack key={kind}>
              <FactRow label={t(`till.dayOrders.events.${kind}`)} value={formatDateTime(at, locale)} />
              {detail ? <Text variant="small">{detail}</Text> : null}
            </Stack>
          );
        })}
    </Card>
  );
}
