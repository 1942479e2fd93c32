import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Loadable, Screen, Section, Stack, Text, TopBar } from '../components/common';
import { OrderCard } from '../components/orders/OrderCard';
import { AlcoholCard } from '../components/visits/AlcoholCard';
import { CheckInButton } from '../components/visits/CheckInButton';
import { CheckOutButton } from '../components/visits/CheckOutButton';
import { SeatLink } from '../components/visits/SeatLink';
import { TabActions } from '../components/visits/TabActions';
import { TabTotal } from '../components/visits/TabTotal';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectTabOrders } from '../store/orders/ownOrders';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function TonightScreen({ navigation }: ScreenProps<'Tonight'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('visit', 'orders');
  const visit = useActiveVisit();
  const orders = useAppSelector(selectTabOrders);

  const header = (
    <TopBar
      title={t('visits.tonight.title')}
      right={
        <IconButton
          icon="time-outline"
          label={t('orders.list.title')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
    />
  );
  const running = visit !== undefined || orders.some((order) => order.open);
  if (loading.status !== 'ready' || !running) {
    return (
      <Screen scroll header={header}>
        <Loadable {...loading}>
          <EmptyState title={t('visits.tonight.away')} hint={t('visits.tonight.awayHint')}>
            <CheckInButton />
          </EmptyState>
        </Loadable>
      </Screen>
    );
  }
  return (
    <Screen scroll padding="lg" gap="xxl" header={header} footer={<TabActions />}>
      <Stack gap="md">
        <TabTotal />
        {visit && <AlcoholCard />}
      </Stack>
      <Section title={t('visits.tonight.orders')}>
        <Stack gap="md">
          {orders.map((order) => (
            <OrderCard
              key={order.id}
              order={order}
              onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
            />
          ))}
          {orders.length === 0 && <Text color="dim">{t('visits.tonight.noOrders')}</Text>}
        </Stack>
      </Section>
      {visit && (
        <Stack gap="md">
          <SeatLink />
          <CheckOutButton visitId={visit.id} />
        </Stack>
      )}
    </Screen>
  );
}
