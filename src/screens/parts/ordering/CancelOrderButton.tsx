import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/records';
import { Button } from '../../../components/common';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { refusalText } from '../../../i18n/messages';
import { useOperation } from '../../../store/hooks';

export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { confirm, inform } = useDialogs();
  const online = useOnline();
  const { run, busy } = useOperation('cancelOrder');

  async function cancel() {
    const sure = await confirm({
      title: t('ordering.status.cancelTitle', { number: order.number }),
      message: t('ordering.status.cancelMessage'),
      confirmLabel: t('ordering.status.cancel'),
      cancelLabel: t('ordering.status.keep'),
      destructive: true,
    });
    if (!sure) return;
    const outcome = await run({ orderId: order.id, reason: '' });
    // An alert, because this button is gone by the time a cancel has lost to Ready.
    if (!outcome.ok)
      await inform({ title: t('ordering.status.notCancelled'), message: refusalText(t, outcome.refusal) });
  }

  return (
    <Button
      kind="plainDanger"
      label={t('ordering.status.cancel')}
      busy={busy}
      disabled={!online}
      onPress={cancel}
    />
  );
}
