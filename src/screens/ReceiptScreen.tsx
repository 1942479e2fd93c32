import { latestReceipt } from '../../domain/till/corrections';
import { Button, EmptyState, Screen, TopBar } from '../components/common';
import { MissingOrder } from '../components/orders/MissingOrder';
import { ReceiptView } from '../components/till/ReceiptView';
import { ShareReceiptButton } from '../components/till/ShareReceiptButton';
import { useTranslation } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import type { ScreenProps } from '../types/routes';
import { describeReceipt } from '../utils/receiptText';

export default function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { t, locale } = useTranslation();
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  if (!order) return <MissingOrder orderId={route.params.orderId} />;

  const { receipt } = order;
  const latest = latestReceipt(order);
  const words = latest && describeReceipt(order, latest, t, locale);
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
      footer={receipt && words && <ShareReceiptButton words={words} />}
    >
      {words ? (
        <>
          <ReceiptView words={words} />
          {receipt && (
            <Button
              kind="secondary"
              icon="receipt-outline"
              label={t('till.receipt.whole')}
              onPress={() => navigation.navigate('PaymentReceipt', { paymentId: receipt.paymentId })}
            />
          )}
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
