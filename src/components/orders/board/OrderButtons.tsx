import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/records';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { noteOrdersSeen } from '../../../store/orders/board';
import { colors, space } from '../../../theme';
import { Button, IconButton } from '../../common';
import { removalOf, REVERSAL_TEXTS, type Reversal } from './ReasonSheet';
import { useQuickOperation } from './useQuickOperation';

interface Props {
  order: Order;
  onServe: () => void;
  onRemove: (removal: Reversal) => void;
}

/** A ticket's next steps, and the way to take it off the board without them. */
export function OrderButtons({ order, onServe, onRemove }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const advance = useQuickOperation('advanceOrder');
  const removal = removalOf(order);
  // Whoever works a ticket has the others before their eyes.
  const seeing = (act: () => unknown) => () => {
    dispatch(noteOrdersSeen());
    act();
  };
  return (
    <>
      {order.status === 'in_preparation' && (
        <Button
          fill
          kind="secondary"
          size="small"
          label={t('common.orderStatus.ready')}
          disabled={!online || advance.busy}
          onPress={seeing(() => advance.run({ orderId: order.id, to: 'ready' }))}
          style={[styles.narrow, styles.ready]}
        />
      )}
      <Button
        fill
        size="small"
        label={t('common.orderStatus.served')}
        onPress={seeing(onServe)}
        style={styles.narrow}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="dim"
        label={t(`${REVERSAL_TEXTS[removal.operation]}.title`, { number: order.number })}
        disabled={!online}
        onPress={() => onRemove(removal)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: space.xs },
  ready: { borderWidth: 1.5, borderColor: colors.success },
});
