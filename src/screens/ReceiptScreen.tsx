import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, TopBar } from '../components/common';
import { ReceiptView } from '../components/ordering/ReceiptView';
import { ShareReceiptButton } from '../components/ordering/ShareReceiptButton';
import { useAppSelector } from '../store/hooks';
import { selectOrder } from '../store/orders';
import type { ScreenProps } from '../types/routes';
import { MissingOrder } from './parts/ordering/MissingOrder';

export default function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  if (!order) return <MissingOrder />;

  const { receipt } = order;
  const orderLink = (
    <Button
      kind={receipt ? 'plain' : 'primary'}
      label={t('ordering.viewOrder', { number: order.number })}
      onPress={() => navigation.popTo('OrderStatus', { orderId: order.id })}
    />
  );
  return (
    <Screen
      scroll
      padding="lg"
      gap="sm"
      header={<TopBar title={t('ordering.receipt.title')} />}
      footer={receipt && <ShareReceiptButton order={order} receipt={receipt} />}
    >
      {receipt ? (
        <>
          <ReceiptView order={order} receipt={receipt} />
          {orderLink}
        </>
      ) : (
        <EmptyState title={t('ordering.receipt.notYet')} hint={t('ordering.receipt.notYetHint')}>
          {orderLink}
        </EmptyState>
      )}
    </Screen>
  );
}
