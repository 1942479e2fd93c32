import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ORDERS_PER_PAGE } from '../../domain/orders/operations';
import type { Order } from '../../domain/orders/records';
import {
  Button,
  CountLine,
  EmptyState,
  List,
  Loadable,
  PillFilter,
  RefusalNote,
  Screen,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { OrderCard } from '../components/orders/OrderCard';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { useAction, useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOrders } from '../store/orders/ownOrders';
import { fetchOrdersBefore } from '../store/orders/past';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';
import { formatDateWithWeekday } from '../utils/format';

const FILTERS = ['all', 'open', 'receipts'] as const;
type Filter = (typeof FILTERS)[number];

const KEEPS: Record<Filter, (order: Order) => boolean> = {
  all: () => true,
  open: (order) => order.open,
  receipts: (order) => order.receipt !== null,
};

export default function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  const orders = useAppSelector(selectOrders);
  return (
    <Screen header={<TopBar title={t('orders.list.title')} />}>
      <Loadable {...useFeedLoading('orders')}>
        {orders.length > 0 ? (
          <OrderList
            orders={orders}
            onOpen={({ id, receipt }) =>
              navigation.navigate(receipt ? 'Receipt' : 'OrderStatus', { orderId: id })
            }
          />
        ) : (
          <EmptyState title={t('orders.list.empty')} hint={t('orders.list.emptyHint')}>
            <Button label={t('menu.open')} onPress={openMenu} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}

/** Past its latest page the phone may hold only some orders, so it shows further ones as the server confirms them. */
function usePages(orders: Order[]) {
  const online = useOnline();
  const [confirmed, setConfirmed] = useState(ORDERS_PER_PAGE);
  const { run, busy, refusal } = useAction(fetchOrdersBefore);
  const last = online ? orders[confirmed - 1] : undefined;
  if (!last) return { unbroken: orders, next: null };

  const load = async () => {
    const outcome = await run(last);
    if (outcome.ok)
      setConfirmed(outcome.result.length < ORDERS_PER_PAGE ? Infinity : confirmed + ORDERS_PER_PAGE);
  };
  return { unbroken: orders.slice(0, confirmed), next: { load, busy, refusal } };
}

function OrderList({ orders, onOpen }: { orders: Order[]; onOpen: (order: Order) => void }) {
  const { t, locale } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const pages = usePages(orders);
  // The phone holds every open order, however old.
  const { unbroken, next } = filter === 'open' ? { unbroken: orders, next: null } : pages;
  const shown = unbroken.filter(KEEPS[filter]);
  const options = FILTERS.map((value) => ({ value, label: t(`orders.list.filters.${value}`) }));
  return (
    <Stack fill style={styles.page}>
      <PillFilter options={options} value={filter} onChange={setFilter} />
      <CountLine text={t(next ? 'orders.list.latest' : 'orders.list.count', { count: shown.length })} />
      <List
        key={filter}
        data={shown}
        keyExtractor={(order) => order.id}
        renderItem={({ item, index }) => (
          <Stack gap="sm" style={styles.row}>
            {item.businessDay !== shown[index - 1]?.businessDay && (
              <Text role="heading" variant="label" style={index > 0 && styles.day}>
                {formatDateWithWeekday(item.businessDay, locale)}
              </Text>
            )}
            <OrderCard order={item} onPress={() => onOpen(item)} />
          </Stack>
        )}
        ListFooterComponent={
          next && (
            <Stack gap="sm" style={styles.row}>
              <RefusalNote refusal={next.refusal} />
              <Button
                kind="secondary"
                label={t('orders.list.earlier')}
                busy={next.busy}
                onPress={next.load}
              />
            </Stack>
          )
        }
        ListEmptyComponent={
          filter === 'all' || next ? null : <EmptyState title={t(`orders.list.none.${filter}`)} />
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.md },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
  day: { marginTop: space.md },
});
