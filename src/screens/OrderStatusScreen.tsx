import type { TFunction } from 'i18next';
import { useState } from 'react';
import { flightsOf, guestMayCancel, sakeIdsOf } from '../../domain/orders/lines';
import type { Order } from '../../domain/orders/records';
import { Host, type HostPose } from '../assets/art/Host';
import { WarePicture } from '../assets/art/WarePicture';
import { Button, IconButton, LinkCard, Row, Screen, Stack, Text, TopBar } from '../components/common';
import { QuickRating } from '../components/journal/QuickRating';
import { ReadyPromise } from '../components/notices/ReadyPromise';
import { MissingOrder } from '../components/orders/MissingOrder';
import { OrderActions } from '../components/orders/OrderActions';
import { OrderSummary } from '../components/orders/OrderSummary';
import { OrderTimeline } from '../components/orders/OrderTimeline';
import { StatusChip } from '../components/orders/StatusChip';
import { PaymentTag } from '../components/till/PaymentTag';
import { CallStaffSheet } from '../components/visits/CallStaffSheet';
import { OwnCalls } from '../components/visits/OwnCalls';
import { useDialogs } from '../context/dialogs';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { refusalText } from '../i18n/messages';
import { useAppSelector, useOperation } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function OrderStatusScreen({ navigation, route }: ScreenProps<'OrderStatus'>) {
  const { t } = useTranslation();
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  const visit = useActiveVisit();
  const [calling, setCalling] = useState(false);
  if (!order) return <MissingOrder orderId={route.params.orderId} />;

  const glasses = order.lines.filter(({ kind }) => kind === 'glass');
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
          <OwnCalls />
          <OrderActions order={order} onCallStaff={callStaff} />
        </>
      }
    >
      <OrderHeadline order={order} />
      {flightsOf(order).length > 0 && (
        <LinkCard
          picture={<WarePicture name="flight" size={56} />}
          title={t('menu.flight.open')}
          line={t('menu.flight.openHint')}
          onPress={() => navigation.navigate('Flight', { orderId: order.id })}
        />
      )}
      {order.status === 'served' &&
        sakeIdsOf(glasses).map((sakeId) => <QuickRating key={sakeId} sakeId={sakeId} />)}
      <OrderTimeline order={order} />
      <OrderSummary order={order}>
        {order.note ? <Text variant="small">{t('orders.status.note', { note: order.note })}</Text> : null}
      </OrderSummary>
      {guestMayCancel(order) && <CancelOrderButton order={order} />}
      {calling && <CallStaffSheet onClose={() => setCalling(false)} />}
    </Screen>
  );
}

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
  return order.seat ? t('orders.status.toSeat', { seat: order.seat }) : t('orders.status.toCounter');
}

function OrderHeadline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const stage = order.writeOff ? 'writtenOff' : order.status;
  // Two of the headlines speak of sake.
  const sakeless = sakeIdsOf(order.lines).length === 0 && (stage === 'in_preparation' || stage === 'served');
  const headline = sakeless
    ? (`menu.wares.headlines.${stage}` as const)
    : (`orders.status.headlines.${stage}` as const);
  return (
    <Stack gap="sm">
      <Row justify="center">
        <Host pose={POSES[stage]} size={140} />
      </Row>
      <Stack gap="xxs">
        <Text role="heading" variant="question" align="center">
          {t(headline, { number: order.number })}
        </Text>
        {stage === 'in_preparation' ? (
          <ReadyPromise />
        ) : (
          <Text align="center">{whatHappensNext(order, t)}</Text>
        )}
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

function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { confirm, inform } = useDialogs();
  const online = useOnline();
  const { run, busy } = useOperation('cancelOrder');

  async function cancel() {
    const sure = await confirm({
      title: t('orders.status.cancelTitle', { number: order.number }),
      message: t('orders.status.cancelMessage'),
      confirmLabel: t('orders.status.cancel'),
      cancelLabel: t('orders.status.keep'),
      destructive: true,
    });
    if (!sure) return;
    const outcome = await run({ orderId: order.id, reason: '' });
    // An alert, because this button is gone by the time a cancel has lost to Ready.
    if (!outcome.ok)
      await inform({ title: t('orders.status.notCancelled'), message: refusalText(t, outcome.refusal) });
  }

  return (
    <Button
      kind="plainDanger"
      label={t('orders.status.cancel')}
      busy={busy}
      disabled={!online}
      onPress={cancel}
    />
  );
}
