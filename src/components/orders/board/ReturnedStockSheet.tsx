import { useState } from 'react';
import type { Order } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { Button, FormSheet, Text } from '../../common';
import { ReturningStock } from './useRanOut';

interface Props {
  order: Order;
  onDone: () => void;
  onClose: () => void;
}

/** What a guest's cancellation has put back on sale, for staff to say what they no longer have. */
export function ReturnedStockSheet({ order, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('markSoldOut');
  const [soldOutIds, setSoldOutIds] = useState<string[]>([]);
  const confirm = async () => (soldOutIds.length === 0 || (await run({ soldOutIds })).ok) && onDone();
  return (
    <FormSheet
      title={t('orders.returned.title')}
      action={<Button label={t('common.done')} busy={busy} onPress={confirm} />}
      refusal={refusal}
      onClose={onClose}
    >
      <Text>{t('orders.returned.lead', { number: order.number })}</Text>
      <ReturningStock returned lines={order.lines} soldOutIds={soldOutIds} onChange={setSoldOutIds} />
    </FormSheet>
  );
}
