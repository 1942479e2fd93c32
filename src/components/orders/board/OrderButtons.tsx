import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { wantsToPay } from '../../../../domain/orders/board';
import type { Order } from '../../../../domain/orders/records';
import { useOnline } from '../../../context/online';
import { colors, radius } from '../../../theme';
import { Button, IconButton } from '../../common';
import { removalOf, REVERSAL_TEXTS, type Reversal } from './ReasonSheet';
import { useQuickOperation } from './useQuickOperation';

interface Props {
  order: Order;
  onServe: () => void;
  onSettle: () => void;
  onRemove: (removal: Reversal) => void;
}

/** A card's next step, and the way to take it off the board without one. */
export function OrderButtons({ order, onServe, onSettle, onRemove }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const advance = useQuickOperation('advanceOrder');
  const removal = removalOf(order);
  return (
    <>
      {order.status === 'in_preparation' && (
        <Button
          fill
          label={t('common.orderStatus.ready')}
          busy={advance.busy}
          disabled={!online}
          onPress={() => advance.run({ orderId: order.id, to: 'ready' })}
        />
      )}
      {order.status === 'ready' && <Button fill label={t('common.orderStatus.served')} onPress={onServe} />}
      {order.status === 'served' && (
        <Button
          fill
          kind={wantsToPay(order) ? 'primary' : 'secondary'}
          label={t('till.counter.take')}
          disabled={!online}
          onPress={onSettle}
          style={!wantsToPay(order) && styles.quiet}
        />
      )}
      <IconButton
        icon="trash-outline"
        size={20}
        color="dim"
        disc="rule"
        label={t(`${REVERSAL_TEXTS[removal.operation]}.title`, { number: order.number })}
        disabled={!online}
        onPress={() => onRemove(removal)}
        style={styles.square}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quiet: { backgroundColor: colors.strongRule },
  square: { width: 50, borderRadius: radius.card },
});
