import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Loadable, Screen, Section, Stack, Text, TopBar } from '../components/common';
import { OrderCard } from '../components/ordering/OrderCard';
import { TabTotal } from '../components/ordering/TabTotal';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectTab, selectTabOrders } from '../store/orders';
import { useActiveVisit } from '../store/visit';
import type { ScreenProps } from '../types/routes';
import { AlcoholCard } from './parts/ordering/AlcoholCard';
import { CheckOutButton } from './parts/ordering/CheckOutButton';
import { CheckInButton } from './parts/ordering/CheckInButton';
import { SeatLink } from './parts/ordering/SeatLink';
import { TabActions } from './parts/ordering/TabActions';

export default function TonightScreen({ navigation }: ScreenProps<'Tonight'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('visit', 'orders');
  const visit = useActiveVisit();
  const orders = useAppSelector(selectTabOrders);
  const tab = useAppSelector(selectTab);

  const header = (
    <TopBar
      title={t('ordering.tonight.title')}
      right={
        <IconButton
          icon="time-outline"
          label={t('ordering.orders.title')}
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
          <EmptyState title={t('ordering.tonight.away')} hint={t('ordering.tonight.awayHint')}>
            <CheckInButton />
          </EmptyState>
        </Loadable>
      </Screen>
    );
  }
  return (
    <Screen scroll padding="lg" gap="xxl" header={header} footer={<TabActions />}>
      <Stack gap="md">
        <TabTotal tab={tab} />
        {visit && <AlcoholCard />}
      </Stack>
      <Section title={t('ordering.tonight.orders')}>
        <Stack gap="md">
          {orders.map((order) => (
            <OrderCard
              key={order.id}
              order={order}
              onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
            />
          ))}
          {orders.length === 0 && <Text color="dim">{t('ordering.tonight.noOrders')}</Text>}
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
