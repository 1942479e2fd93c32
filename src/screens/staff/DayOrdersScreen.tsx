import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../domain/orders/records';
import { holderIdOf } from '../../../domain/orders/tab';
import { japanTime } from '../../../domain/time';
import {
  CountLine,
  EmptyState,
  List,
  Loadable,
  PillFilter,
  Screen,
  Stack,
  Tag,
  Tappable,
  Text,
  TopBar,
} from '../../components/common';
import { PastOrderSheet } from '../../components/till/books/PastOrderSheet';
import { useDay } from '../../components/till/books/useDay';
import { SettleSheet } from '../../components/till/counter/SettleSheet';
import { guestLabel } from '../../components/visits/labels';
import { useTranslation } from '../../i18n';
import { colors, space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime, formatDateWithWeekday, formatYen, joinFacts } from '../../utils/format';

const FILTERS = ['all', 'paid', 'open', 'refunded', 'writtenOff', 'cancelled'] as const;
type Filter = (typeof FILTERS)[number];

const FATE_COLORS = {
  paid: 'success',
  open: 'warning',
  refunded: 'coral',
  writtenOff: 'slate',
  cancelled: 'slate',
} as const;

function fateOf({ open, refund, receipt, writeOff }: Order): keyof typeof FATE_COLORS {
  if (open) return 'open';
  if (receipt) return refund ? 'refunded' : 'paid';
  return writeOff ? 'writtenOff' : 'cancelled';
}

export default function DayOrdersScreen({ route }: ScreenProps<'DayOrders'>) {
  const { businessDay } = route.params;
  const { t, locale } = useTranslation();
  const { day, loading } = useDay(businessDay);
  const [filter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string>();
  const [payerId, setPayerId] = useState<string>();
  const orders = day?.orders.filter((order) => filter === 'all' || fateOf(order) === filter) ?? [];
  const opened = day?.orders.find((order) => order.id === openId);

  return (
    <Screen header={<TopBar title={t('bar.routes.DayOrders')} />}>
      <Loadable {...loading}>
        <Stack style={styles.filters}>
          <PillFilter
            options={FILTERS.map((value) => ({ value, label: t(`till.dayOrders.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </Stack>
        <CountLine
          text={joinFacts(
            formatDateWithWeekday(businessDay, locale),
            t('orders.list.count', { count: orders.length }),
          )}
        />
        <List
          key={filter}
          data={orders}
          keyExtractor={(order) => order.id}
          renderItem={({ item }) => (
            <OrderRow
              order={item}
              carriedOver={item.businessDay !== businessDay}
              onPress={() => setOpenId(item.id)}
            />
          )}
          ListEmptyComponent={<EmptyState title={t('till.dayOrders.none')} />}
        />
      </Loadable>
      {day && opened && (
        <PastOrderSheet
          order={opened}
          entries={day.entries.filter(({ orderId }) => orderId === opened.id)}
          onSettle={() => {
            setOpenId(undefined);
            setPayerId(holderIdOf(opened));
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {payerId && <SettleSheet holderId={payerId} onClose={() => setPayerId(undefined)} />}
    </Screen>
  );
}

function OrderRow({
  order,
  carriedOver,
  onPress,
}: {
  order: Order;
  carriedOver: boolean;
  onPress: () => void;
}) {
  const { t, locale } = useTranslation();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Stack fill gap="xxs">
        <Text variant="strong">
          {joinFacts(t('orders.shortNumber', { number: order.number }), order.seat)}
        </Text>
        <Text variant="small">
          {joinFacts(
            carriedOver ? formatDateTime(order.createdAt, locale) : japanTime(order.createdAt),
            guestLabel(order, t),
            ...(order.receipt?.methods ?? []).map((method) => t(`common.paymentMethods.${method}`)),
          )}
        </Text>
      </Stack>
      <Stack align="flex-end" gap="xxs">
        <Text variant="strong">{formatYen(order.totalJpy)}</Text>
        <Tag label={t(`till.dayOrders.filters.${fateOf(order)}`)} color={FATE_COLORS[fateOf(order)]} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
