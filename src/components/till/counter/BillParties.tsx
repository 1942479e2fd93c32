import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { without } from '../../../../domain/lists';
import { grandTotalOf } from '../../../../domain/orders/tab';
import type { Party } from '../../../../domain/visits/parties';
import { useTranslation } from '../../../i18n';
import { space, TOUCH_TARGET } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { listLines } from '../../../utils/orderText';
import { Card, Icon, IconButton, Row, Stack, Tappable, Text } from '../../common';
import { guestLabel } from '../../visits/labels';
import type { OpenBill } from './useBill';

export function BillParties({ bill }: { bill: OpenBill }) {
  if (bill.listed.length === 0) return null;
  return (
    <Card padding="xs">
      {bill.listed.map((party) => (
        <PartyTicks key={party.holderId} party={party} bill={bill} />
      ))}
    </Card>
  );
}

function PartyTicks({ party, bill }: { party: Party; bill: OpenBill }) {
  const { t, locale } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const { payable } = party.tab;
  const ticked = payable.filter((order) => bill.orders.includes(order));
  const all = ticked.length === payable.length;
  const name = guestLabel(party, t);
  return (
    <>
      <Row>
        <TickRow
          label={name}
          detail={joinFacts(party.seat, ...payable.map(({ number }) => t('orders.shortNumber', { number })))}
          amountJpy={grandTotalOf(ticked.length > 0 ? ticked : payable)}
          checked={all || (ticked.length > 0 && 'mixed')}
          onPress={() => bill.tick(party, all ? [] : payable)}
        />
        <IconButton
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="dim"
          label={t('till.counter.ordersOf', { name })}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      </Row>
      {unfolded &&
        payable.map((order) => (
          <Row key={order.id} style={styles.order}>
            <TickRow
              label={t('orders.orderNumber', { number: order.number })}
              detail={listLines(order, locale)}
              amountJpy={order.totalJpy}
              checked={ticked.includes(order)}
              onPress={() =>
                bill.tick(party, ticked.includes(order) ? without(ticked, order) : [...ticked, order])
              }
            />
          </Row>
        ))}
    </>
  );
}

const BOXES = { true: 'checkbox', mixed: 'checkbox-outline', false: 'square-outline' } as const;

interface TickProps {
  label: string;
  detail: string;
  amountJpy: number;
  checked: boolean | 'mixed';
  onPress: () => void;
}

function TickRow({ label, detail, amountJpy, checked, onPress }: TickProps) {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.row}>
      <Icon name={BOXES[`${checked}`]} size={24} color={checked ? 'accentText' : 'dim'} />
      <Stack fill>
        <Text variant="label">{label}</Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </Stack>
      <Text color={checked ? 'heading' : 'dim'}>{formatYen(amountJpy)}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
  order: { paddingLeft: space.xl, paddingRight: TOUCH_TARGET },
});
