import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { lanesOf, partiesToPay, type Lane } from '../../../../domain/orders/board';
import type { Order } from '../../../../domain/orders/records';
import { holderIdOf } from '../../../../domain/orders/tab';
import type { Party } from '../../../../domain/visits/parties';
import { hapticTap } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { useParties } from '../../../store/visits/floor';
import { colors, radius, space } from '../../../theme';
import { List, Stack, Text } from '../../common';
import { SettleSheet } from '../../till/counter/SettleSheet';
import { PartySheet } from '../../visits/PartySheet';
import { BoardLanes } from './BoardLanes';
import { OrderButtons } from './OrderButtons';
import { ReasonSheet, type Reversal } from './ReasonSheet';
import { ServedCard } from './ServedCard';
import { Ticket } from './Ticket';
import { UndoButton } from './UndoButton';
import { useHeldServes } from './useHeldServes';

export function Board() {
  const { present, gone, now } = useParties();
  const serves = useHeldServes();
  const [openId, setOpenId] = useState<string>();
  const [settlingId, setSettlingId] = useState<string>();
  const [removal, setRemoval] = useState<Reversal>();

  const parties = [...present, ...gone];
  const lanes = lanesOf(
    parties.flatMap(({ orders }) => orders.map((order) => serves.find(order)?.order ?? order)),
  );
  const toPay = partiesToPay(parties);
  const opened = parties.find(({ holderId }) => holderId === openId);
  // Or the sheet would open by itself when that guest next checks in.
  if (openId !== undefined && !opened) setOpenId(undefined);

  function renderTicket(order: Order) {
    const serve = serves.find(order);
    return (
      <Ticket order={order} now={now} onOpen={() => setOpenId(holderIdOf(order))}>
        {serve ? (
          <UndoButton disabled={serve.sent} onPress={() => serves.undo(order)} />
        ) : (
          <OrderButtons
            order={order}
            onServe={() => {
              hapticTap();
              serves.hold(order);
            }}
            onRemove={setRemoval}
          />
        )}
      </Ticket>
    );
  }

  const renderParty = (party: Party) => (
    <ServedCard
      party={party}
      onOpen={() => setOpenId(party.holderId)}
      onSettle={() => setSettlingId(party.holderId)}
    />
  );

  return (
    <>
      <BoardLanes
        countOf={(lane) => (lane === 'served' ? toPay : lanes[lane]).length}
        renderLane={(lane) =>
          lane === 'served' ? (
            <Cards lane={lane} items={toPay} keyOf={(party) => party.holderId} render={renderParty} />
          ) : (
            <Cards lane={lane} items={lanes[lane]} keyOf={(order) => order.id} render={renderTicket} />
          )
        }
      />
      {opened && (
        <PartySheet
          party={opened}
          onSettle={() => setSettlingId(opened.holderId)}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {settlingId !== undefined && (
        <SettleSheet holderId={settlingId} onClose={() => setSettlingId(undefined)} />
      )}
      {removal && <ReasonSheet {...removal} onClose={() => setRemoval(undefined)} />}
    </>
  );
}

interface CardsProps<Item> {
  lane: Lane;
  items: Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
}

function Cards<Item>({ lane, items, keyOf, render }: CardsProps<Item>) {
  const { t } = useTranslation();
  return (
    <List
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        // Keyed, so that a recycled card never inherits another order's busy button.
        <Stack key={keyOf(item)} style={styles.card}>
          {render(item)}
        </Stack>
      )}
      contentContainerStyle={styles.lane}
      ListEmptyComponent={
        <Stack padding="xl" style={styles.empty}>
          <Text color="dim" align="center">
            {t(`orders.board.empty.${lane}`)}
          </Text>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  lane: { paddingBottom: space.lg },
  card: { paddingTop: space.sm, paddingHorizontal: space.xs },
  empty: {
    marginTop: space.sm,
    marginHorizontal: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongRule,
    borderRadius: radius.panel,
  },
});
