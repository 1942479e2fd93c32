import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../store/hooks';
import { selectOpenOrders } from '../../store/orders/ownOrders';
import { OrderCard } from './OrderCard';

/** Served orders pile up until the bill; beyond the latest few, the tab speaks for them. */
const LATEST = 2;

export function ActiveOrders() {
  const navigation = useNavigation();
  return useAppSelector(selectOpenOrders)
    .filter((order, index) => index < LATEST || order.status !== 'served' || order.paymentStatus === 'failed')
    .map((order) => (
      <OrderCard
        key={order.id}
        order={order}
        onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
      />
    ));
}
