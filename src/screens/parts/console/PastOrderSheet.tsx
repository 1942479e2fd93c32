import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/records';
import { Button, Sheet, Text } from '../../../components/common';
import { OrderEvents } from '../../../components/console/OrderEvents';
import { OrderSummary } from '../../../components/ordering/OrderSummary';
import { ReceiptView } from '../../../components/ordering/ReceiptView';
import { ShareReceiptButton } from '../../../components/ordering/ShareReceiptButton';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session';
import { ReasonSheet } from './ReasonSheet';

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
      label={t('staff.dayOrders.refund')}
      onPress={() => setRefunding(true)}
    />
  ) : (
    <Text variant="small" align="center">
      {t('staff.dayOrders.adminRefunds')}
    </Text>
  );
  return (
    <Sheet
      title={t('ordering.orderNumber', { number: order.number })}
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
