import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sakeIdsOf } from '../../domain/orders/placement';
import { IconButton, Screen, Text, TopBar } from '../components/common';
import { QuickRating } from '../components/journal/QuickRating';
import { CancelOrderButton } from '../components/orders/CancelOrderButton';
import { MissingOrder } from '../components/orders/MissingOrder';
import { OrderActions } from '../components/orders/OrderActions';
import { OrderHeadline } from '../components/orders/OrderHeadline';
import { OrderSummary } from '../components/orders/OrderSummary';
import { OrderTimeline } from '../components/orders/OrderTimeline';
import { CallStaffSheet } from '../components/visits/CallStaffSheet';
import { StaffCalls } from '../components/visits/StaffCalls';
import { useAppSelector } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function OrderStatusScreen({ route }: ScreenProps<'OrderStatus'>) {
  const { t } = useTranslation();
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  const visit = useActiveVisit();
  const [calling, setCalling] = useState(false);
  if (!order) return <MissingOrder />;

  const callStaff = visit && (() => setCalling(true));
  // While the guest waits, calling has a place in the footer; afterwards it moves up to the bar.
  const waiting = order.open && order.status !== 'served';
  const callButton = callStaff && !waiting && (
    <IconButton icon="hand-left-outline" label={t('visits.calls.title')} onPress={callStaff} />
  );
  return (
    <Screen
      key={order.id}
      scroll
      padding="lg"
      gap="md"
      header={<TopBar title={t('orders.orderNumber', { number: order.number })} right={callButton} />}
      footer={
        <>
          <StaffCalls />
          <OrderActions order={order} onCallStaff={callStaff} />
        </>
      }
    >
      <OrderHeadline order={order} />
      {order.status === 'served' &&
        sakeIdsOf(order.lines).map((sakeId) => <QuickRating key={sakeId} sakeId={sakeId} />)}
      <OrderTimeline order={order} />
      <OrderSummary order={order}>
        {order.note ? <Text variant="small">{t('orders.status.note', { note: order.note })}</Text> : null}
      </OrderSummary>
      {order.status === 'in_preparation' && <CancelOrderButton order={order} />}
      {calling && <CallStaffSheet onClose={() => setCalling(false)} />}
    </Screen>
  );
}
