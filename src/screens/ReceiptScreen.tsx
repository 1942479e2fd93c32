import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, TopBar } from '../components/common';
import { MissingOrder } from '../components/orders/MissingOrder';
import { ReceiptView } from '../components/till/ReceiptView';
import { ShareReceiptButton } from '../components/till/ShareReceiptButton';
import { useAppSelector } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import type { ScreenProps } from '../types/routes';

export default function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  if (!order) return <MissingOrder />;

  const { receipt } = order;
  const orderLink = (
    <Button
      kind={receipt ? 'plain' : 'primary'}
      label={t('orders.viewOrder', { number: order.number })}
      onPress={() => navigation.popTo('OrderStatus', { orderId: order.id })}
    />
  );
  return (
    <Screen
      scroll
      padding="lg"
      gap="sm"
      header={<TopBar title={t('till.receipt.title')} />}
      footer={receipt && <ShareReceiptButton order={order} receipt={receipt} />}
    >
      {receipt ? (
        <>
          <ReceiptView order={order} receipt={receipt} />
          {orderLink}
        </>
      ) : (
        <EmptyState title={t('till.receipt.notYet')} hint={t('till.receipt.notYetHint')}>
          {orderLink}
        </EmptyState>
      )}
    </Screen>
  );
}
