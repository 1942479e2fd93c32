import { StyleSheet } from 'react-native';
import { grandTotalOf, tabOf } from '../../../domain/orders/tab';
import type { Instant } from '../../../domain/time';
import type { Party, Table } from '../../../domain/visits/parties';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Card, Icon, Row, Stack, Tappable, Text, useWideScreen } from '../common';
import { OrderFlags } from '../orders/board/OrderFlags';
import type { Settling } from '../till/counter/SettleSheet';
import { guestLabel, placeLabel, whenLabel } from './labels';

const LEAST_CARD_WIDTH = 340;

interface Props {
  now: Instant;
  onOpen: (party: Party) => void;
  onSettle: (bill: Settling) => void;
}

/** One card for each table, as many to a row as the screen has room for. */
export function PartyCards({ tables, ...props }: Props & { tables: readonly Table[] }) {
  const columns = Math.max(1, Math.floor(useWideScreen().width / LEAST_CARD_WIDTH));
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {tables.map((table) => (
        <Stack
          key={table[0].holderId}
          style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        >
          <TableCard table={table} {...props} />
        </Stack>
      ))}
    </Row>
  );
}

function TableCard({ table, now, onOpen, onSettle }: Props & { table: Table }) {
  const { t, locale } = useTranslation();
  const online = useOnline();
  const [first] = table;
  const shared = table.length > 1;
  const orders = table.flatMap((party) => party.orders);
  const { dueJpy, comingJpy, payable } = tabOf(orders);
  const since = (party: Party) => t('visits.seats.since', { time: whenLabel(party.since, now, locale) });
  const chevron = <Icon name="chevron-forward" size={18} color="dim" />;
  return (
    <Card
      fill
      role="article"
      aria-label={joinFacts(first.seat, ...table.map((party) => guestLabel(party, t)))}
      color={first.visit ? 'card' : 'banner'}
      gap="sm"
      justify="space-between"
    >
      {shared ? (
        <Stack gap="xs">
          <Text variant="title">{first.seat}</Text>
          {table.map((party) => (
            <Tappable key={party.holderId} onPress={() => onOpen(party)} style={styles.party}>
              <Stack fill>
                <Text variant="label">{guestLabel(party, t)}</Text>
                <Text variant="small">{since(party)}</Text>
              </Stack>
              <Text>{formatYen(grandTotalOf(party.orders))}</Text>
              {chevron}
            </Tappable>
          ))}
        </Stack>
      ) : (
        <Tappable onPress={() => onOpen(first)}>
          <Row gap="sm">
            <Text variant="title" fill>
              {placeLabel(first, t)}
            </Text>
            {chevron}
          </Row>
          <Text color="dim">{joinFacts(first.seat !== null && guestLabel(first, t), since(first))}</Text>
        </Tappable>
      )}
      <OrderFlags orders={orders} />
      <Row wrap gap="sm" justify="space-between">
        <Stack>
          {payable.length > 0 && <Text variant="strong">{t('till.due', { amount: formatYen(dueJpy) })}</Text>}
          {comingJpy > 0 && <Text>{t('visits.seats.coming', { amount: formatYen(comingJpy) })}</Text>}
          {orders.length === 0 && <Text color="dim">{t('visits.seats.nothingDue')}</Text>}
        </Stack>
        {payable.length > 0 && (
          <Button
            size="small"
            label={t(shared ? 'till.counter.table' : 'visits.seats.settle')}
            disabled={!online}
            onPress={() => onSettle({ holderId: first.holderId, wholeTable: true })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.md / 2 },
  party: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cell: { padding: space.md / 2 },
});
