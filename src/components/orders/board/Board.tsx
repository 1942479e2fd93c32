import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/records';
import { holderIdOf } from '../../../../domain/orders/tab';
import { SECOND } from '../../../../domain/time';
import { hapticTap } from '../../../device/haptics';
import { useAppSelector, useNow } from '../../../store/hooks';
import { selectLanes } from '../../../store/orders/board';
import { colors, radius, space } from '../../../theme';
import { Stack, Text } from '../../common';
import { SettleSheet, type Settling } from '../../till/counter/SettleSheet';
import { BoardCard } from './BoardCard';
import { BoardLanes } from './BoardLanes';
import { OrderButtons } from './OrderButtons';
import { ReasonSheet, type Reversal } from './ReasonSheet';
import { UndoButton } from './UndoButton';
import { useHeldServes } from './useHeldServes';

export function Board() {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND);
  const lanes = useAppSelector(selectLanes);
  const serves = useHeldServes();
  const [bill, setBill] = useState<Settling>();
  const [removal, setRemoval] = useState<Reversal>();

  const renderCard = ({ item: order }: { item: Order }) => (
    // Keyed, so that a recycled card never inherits another order's busy button.
    <BoardCard key={order.id} order={order} now={now}>
      {order.status === 'ready' && serves.heldIds.includes(order.id) ? (
        <UndoButton onPress={() => serves.undo(order.id)} />
      ) : (
        <OrderButtons
          order={order}
          onServe={() => {
            hapticTap();
            serves.hold(order.id);
          }}
          onSettle={() => setBill({ holderId: holderIdOf(order) })}
          onRemove={setRemoval}
        />
      )}
    </BoardCard>
  );

  return (
    <>
      <BoardLanes
        countOf={(lane) => lanes[lane].length}
        renderLane={(lane) => (
          <FlashList
            data={lanes[lane]}
            keyExtractor={(order) => order.id}
            renderItem={renderCard}
            // Otherwise a card that moves to the top would land above what is in view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.lane}
            ListEmptyComponent={
              <Stack padding="section" style={styles.empty}>
                <Text color="dim" align="center">
                  {t(`orders.board.empty.${lane}`)}
                </Text>
              </Stack>
            }
          />
        )}
      />
      {bill && <SettleSheet {...bill} onClose={() => setBill(undefined)} />}
      {removal && <ReasonSheet {...removal} onClose={() => setRemoval(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { paddingBottom: space.lg },
  empty: {
    marginTop: space.md,
    marginHorizontal: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongRule,
    borderRadius: radius.panel,
  },
});
