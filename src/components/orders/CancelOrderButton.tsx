import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { refusalText } from '../../i18n/messages';
import { useOperation } from '../../store/hooks';
import { Button } from '../common';

export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { confirm, inform } = useDialogs();
  const online = useOnline();
  const { run, busy } = useOperation('cancelOrder');

  async function cancel() {
    const sure = await confirm({
      title: t('orders.status.cancelTitle', { number: order.number }),
      message: t('orders.status.cancelMessage'),
      confirmLabel: t('orders.status.cancel'),
      cancelLabel: t('orders.status.keep'),
      destructive: true,
    });
    if (!sure) return;
    const outcome = await run({ orderId: order.id, reason: '' });
    // An alert, because this button is gone by the time a cancel has lost to Ready.
    if (!outcome.ok)
      await inform({ title: t('orders.status.notCancelled'), message: refusalText(t, outcome.refusal) });
  }

  return (
    <Button
      kind="plainDanger"
      label={t('orders.status.cancel')}
      busy={busy}
      disabled={!online}
      onPress={cancel}
    />
  );
}
