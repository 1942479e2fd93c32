import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sakeIdsOf } from '../../domain/orders/placement';
import { IconButton, Screen, Text, TopBar } from '../components/common';
import { OrderHeadline } from '../components/ordering/OrderHeadline';
import { OrderSummary } from '../components/ordering/OrderSummary';
import { OrderTimeline } from '../components/ordering/OrderTimeline';
import { useAppSelector } from '../store/hooks';
import { selectOrder } from '../store/orders';
import { useActiveVisit } from '../store/visit';
import type { ScreenProps } from '../types/routes';
import { QuickRating } from './parts/journal/QuickRating';
import { CallStaffSheet } from './parts/ordering/CallStaffSheet';
import { CancelOrderButton } from './parts/ordering/CancelOrderButton';
import { MissingOrder } from './parts/ordering/MissingOrder';
import { OrderActions } from './parts/ordering/OrderActions';
import { StaffCalls } from './parts/ordering/StaffCalls';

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
    <IconButton icon="hand-left-outline" label={t('ordering.calls.title')} onPress={callStaff} />
  );
  return (
    <Screen
      key={order.id}
      scroll
      padding="lg"
      gap="md"
      header={<TopBar title={t('ordering.orderNumber', { number: order.number })} right={callButton} />}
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
        {order.note ? <Text variant="small">{t('ordering.status.note', { note: order.note })}</Text> : null}
      </OrderSummary>
      {order.status === 'in_preparation' && <CancelOrderButton order={order} />}
      {calling && <CallStaffSheet onClose={() => setCalling(false)} />}
    </Screen>
  );
}
