import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../domain/orders/records';
import { grandTotalOf } from '../../../domain/orders/tab';
import type { Party } from '../../../domain/visits/parties';
import type { Visit } from '../../../domain/visits/records';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Card, IconButton, Row, Sheet, Stack, Text } from '../common';
import { removalOf, REVERSAL_TEXTS, ReasonSheet, type Reversal } from '../orders/board/ReasonSheet';
import { useQuickOperation } from '../orders/board/useQuickOperation';
import { useOrderingFor } from '../orders/spoken/useOrderingFor';
import { StatusChip } from '../orders/StatusChip';
import { BillLines } from '../till/counter/BillLines';
import { GuestRecord } from './GuestRecord';
import { HeadCount } from './HeadCount';
import { guestLabel } from './labels';
import { SeatChoice } from './SeatChoice';

interface Props {
  party: Party;
  onClose: () => void;
}

/** A party can vanish with its last payment, so the payment sheet belongs to the screen, which outlives it. */
export function PartySheet({ party, onSettle, onClose }: Props & { onSettle: () => void }) {
  const { t } = useTranslation();
  const [removal, setRemoval] = useState<Reversal>();
  const { again, another } = useOrderingFor(party, onClose);
  const { tab } = party;
  const settle = tab.payable.length > 0 && (
    <Button
      label={t('visits.seats.settle')}
      detail={formatYen(tab.dueJpy)}
      onPress={() => {
        onClose();
        onSettle();
      }}
    />
  );
  return (
    <Sheet title={joinFacts(party.seat, guestLabel(party, t))} onClose={onClose} footer={settle}>
      {party.guestName !== null && <GuestRecord holderId={party.holderId} />}
      <Row wrap gap="sm">
        {again && <Button kind="secondary" {...again} style={styles.grow} />}
        <Button kind="secondary" {...another} style={styles.grow} />
      </Row>
      <Stack gap="sm">
        {party.orders.length === 0 && <Text color="dim">{t('visits.seats.noOrders')}</Text>}
        {party.orders.map((order) => (
          <OpenOrder key={order.id} order={order} onRemove={setRemoval} />
        ))}
      </Stack>
      <HeadCount party={party} />
      {party.visit && <VisitActions party={party} visit={party.visit} onClose={onClose} />}
      {removal && <ReasonSheet {...removal} onClose={() => setRemoval(undefined)} />}
    </Sheet>
  );
}

function OpenOrder({ order, onRemove }: { order: Order; onRemove: (removal: Reversal) => void }) {
  const { t } = useTranslation();
  const removal = removalOf(order);
  return (
    <Card padding="md">
      <Row gap="sm">
        <Row fill wrap gap="sm">
          <Text variant="strong">
            {joinFacts(t('orders.shortNumber', { number: order.number }), formatYen(order.totalJpy))}
          </Text>
          <StatusChip status={order.status} />
        </Row>
        <IconButton
          icon="trash-outline"
          size={20}
          color="dim"
          label={t(`${REVERSAL_TEXTS[removal.operation]}.title`, { number: order.number })}
          onPress={() => onRemove(removal)}
        />
      </Row>
      <BillLines order={order} />
    </Card>
  );
}

function VisitActions({ party, visit: { id: visitId, holderId, seat }, onClose }: Props & { visit: Visit }) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const { seats } = useAppSelector(selectSettings);
  const move = useQuickOperation('moveGuest');
  const end = useQuickOperation('endVisit');
  const [moving, setMoving] = useState(false);

  async function moveTo(next: string) {
    if (!(await move.run({ holderId, seat: next }))) return;
    onClose();
    toast(t('visits.seats.moved', { seat: next }));
  }

  async function endVisit() {
    const effect =
      party.orders.length > 0
        ? t('visits.seats.endWithDebt', { amount: formatYen(grandTotalOf(party.orders)) })
        : t('visits.seats.endMessage');
    const confirmed = await confirm({
      title: t('visits.seats.endTitle'),
      message: `${joinFacts(seat, guestLabel(party, t))}\n\n${effect}`,
      confirmLabel: t('visits.seats.end'),
      destructive: true,
    });
    if (confirmed && (await end.run({ holderId, visitId }))) onClose();
  }

  if (moving) {
    return (
      <Stack gap="sm">
        <Text variant="label">{t('visits.seats.move')}</Text>
        <SeatChoice value={seat} onChange={moveTo} />
        <Button kind="plain" label={t('common.cancel')} onPress={() => setMoving(false)} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      {seats.length > 0 && (
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label={t('visits.seats.move')}
          onPress={() => setMoving(true)}
        />
      )}
      <Button
        kind="plainDanger"
        icon="exit-outline"
        label={t('visits.seats.end')}
        busy={end.busy}
        onPress={endVisit}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, maxWidth: '100%' },
});
