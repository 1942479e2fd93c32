import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '../../domain/orders/records';
import {
  Button,
  CountLine,
  EmptyState,
  Loadable,
  PillFilter,
  Screen,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { OrderCard } from '../components/orders/OrderCard';
import { useLocale } from '../i18n';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOrders } from '../store/orders/ownOrders';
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

function OrderList({ orders, onOpen }: { orders: Order[]; onOpen: (order: Order) => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [filter, setFilter] = useState<Filter>('all');
  const shown = orders.filter(KEEPS[filter]);
  const options = FILTERS.map((value) => ({ value, label: t(`orders.list.filters.${value}`) }));
  return (
    <Stack fill style={styles.page}>
      <PillFilter options={options} value={filter} onChange={setFilter} />
      <CountLine text={t('orders.list.count', { count: shown.length })} />
      <FlashList
        key={filter}
        data={shown}
        keyExtractor={(order) => order.id}
        maintainVisibleContentPosition={{ disabled: true }}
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
        ListEmptyComponent={filter === 'all' ? null : <EmptyState title={t(`orders.list.none.${filter}`)} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.md },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
  day: { marginTop: space.md },
});
