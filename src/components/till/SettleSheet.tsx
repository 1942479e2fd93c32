import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wantsToPay } from '../../../domain/orders/board';
import type { Order } from '../../../domain/orders/records';
import { grandTotalOf, type Tab } from '../../../domain/orders/tab';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { hapticSuccess } from '../../device/haptics';
import { newId } from '../../device/ids';
import { useOperation } from '../../store/hooks';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Callout, ChipChoice, FormSheet, Stack, Text } from '../common';
import { guestLabel } from '../visits/labels';
import { MethodChoice, type CounterMethod } from './MethodChoice';

export interface Bill {
  /** The party's tab when the sheet opened. It is not live, so the sum never changes in mid-payment. */
  tab: Tab;
  /** Offers this order alone, and starts with that unless the guest has asked to pay for all. */
  only?: Order;
}

export function SettleSheet({ tab, only, onClose }: Bill & { onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const { run, busy, refusal } = useOperation('recordPayment');
  const [paymentId] = useState(newId);
  const [method, setMethod] = useState<CounterMethod>('cash');
  const [wholeTab, setWholeTab] = useState(() => tab.payable.every(wantsToPay));
  const orders = only && !wholeTab ? [only] : tab.payable;
  const dueJpy = grandTotalOf(orders);
  const [customer] = orders;

  async function record() {
    if (!(await run({ paymentId, method, orderIds: orders.map((order) => order.id) })).ok) return;
    hapticSuccess();
    onClose();
    toast(
      t('till.counter.done', { amount: formatYen(dueJpy), method: t(`common.paymentMethods.${method}`) }),
    );
  }

  return (
    <FormSheet
      title={t('till.counter.take')}
      action={
        <Button
          label={t('till.counter.record')}
          detail={formatYen(dueJpy)}
          busy={busy}
          disabled={!online}
          onPress={record}
        />
      }
      refusal={refusal}
      onClose={onClose}
    >
      <Stack align="center" gap="xxs">
        {customer && <Text align="center">{joinFacts(customer.seat, guestLabel(customer, t))}</Text>}
        <Text variant="display">{formatYen(dueJpy)}</Text>
        <Text variant="small" align="center">
          {joinFacts(...orders.map(({ number }) => t('orders.shortNumber', { number })))}
        </Text>
      </Stack>
      {only && tab.payable.length > 1 && (
        <ChipChoice
          options={[
            { value: false, label: t('till.counter.thisOrder'), detail: formatYen(only.totalJpy) },
            {
              value: true,
              label: t('till.counter.wholeTab', { orders: tab.payable.length }),
              detail: formatYen(tab.dueJpy),
            },
          ]}
          value={wholeTab}
          onChange={setWholeTab}
        />
      )}
      <MethodChoice dueJpy={dueJpy} value={method} onChange={setMethod} />
      {tab.comingJpy > 0 && (
        <Callout text={t('till.counter.notServed', { amount: formatYen(tab.comingJpy) })} />
      )}
    </FormSheet>
  );
}
