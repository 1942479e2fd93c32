import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { Button, Sheet, Text } from '../common';
import { ReasonSheet } from '../orders/board/ReasonSheet';
import { OrderSummary } from '../orders/OrderSummary';
import { OrderEvents } from './OrderEvents';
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
