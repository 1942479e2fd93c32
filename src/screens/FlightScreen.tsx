import { useState } from 'react';
import { flightsOf, sakeIdsOf } from '../../domain/orders/lines';
import { AwaitedRecord, Loadable, Screen, Text, TopBar } from '../components/common';
import { QuickRating } from '../components/journal/QuickRating';
import { FlightTasting } from '../components/orders/FlightTasting';
import { MissingOrder } from '../components/orders/MissingOrder';
import { useTranslation } from '../i18n';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOrder } from '../store/orders/ownOrders';
import type { ScreenProps } from '../types/routes';

export default function FlightScreen({ route }: ScreenProps<'Flight'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue');
  const order = useAppSelector((state) => selectOrder(state, route.params.orderId));
  const [pickedUp, setPickedUp] = useState<string>();
  if (!order) return <MissingOrder orderId={route.params.orderId} />;

  const flights = flightsOf(order);
  const inHandId = pickedUp ?? sakeIdsOf(flights)[0];
  const served = order.status === 'served';
  if (!inHandId) return <AwaitedRecord title={t('menu.flight.title')} loading={loading} />;
  return (
    <Screen
      scroll
      padding="lg"
      gap="lg"
      header={<TopBar title={t('menu.flight.title')} />}
      footer={served && <QuickRating key={inHandId} sakeId={inHandId} />}
    >
      <Loadable {...loading}>
        <Text>{t(served ? 'menu.flight.howTo' : 'menu.flight.notYet')}</Text>
        {flights.map((line) => (
          <FlightTasting key={line.id} line={line} inHandId={inHandId} onPickUp={setPickedUp} />
        ))}
      </Loadable>
    </Screen>
  );
}
