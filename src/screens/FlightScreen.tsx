import { useTranslation } from 'react-i18next';
import { flightsOf } from '../../domain/orders/lines';
import { AwaitedRecord, Loadable, Screen, TopBar } from '../components/common';
import { FlightTasting } from '../components/orders/FlightTasting';
import { MissingOrder } from '../components/orders/MissingOrder';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import type { ScreenProps } from '../types/routes';

export default function FlightScreen({ route }: ScreenProps<'Flight'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue');
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  if (!order) return <MissingOrder />;

  const flights = flightsOf(order);
  if (flights.length === 0) return <AwaitedRecord title={t('menu.flight.title')} loading={loading} />;
  return (
    <Screen scroll padding="lg" gap="section" header={<TopBar title={t('menu.flight.title')} />}>
      <Loadable {...loading}>
        {flights.map((line) => (
          <FlightTasting key={line.id} line={line} served={order.status === 'served'} />
        ))}
      </Loadable>
    </Screen>
  );
}
