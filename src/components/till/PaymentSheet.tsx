import { useState } from 'react';
import type { Order } from '../../../domain/orders/records';
import { Host } from '../../assets/art/Host';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useOperation } from '../../store/hooks';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Callout, RefusalNote, Sheet, Stack, Text } from '../common';

interface Props {
  order: Order;
  /** Whether the server has a payment gateway; undefined until it has said. */
  inAppOffered: boolean | undefined;
  onClose: () => void;
}

export function PaymentSheet({ order, inAppOffered, onClose }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const declined = order.paymentStatus === 'failed';
  const staffTold = order.counterRequestedAt !== null;
  const inApp = useOperation('pay', staffTold);
  const atCounter = useOperation('payAtCounter', staffTold);
  const [failure, setFailure] = useState<{ reason: string; staffTold: boolean }>();

  // Nothing was refused, so this is no error: the counter is simply the one way left.
  const noGateway = failure?.reason === 'no_gateway';
  // Choosing the counter answers an earlier decline, but not a later one.
  const justDeclined = declined && !inApp.busy && (!staffTold || (failure?.staffTold === true && !noGateway));
  const canPayInApp = !noGateway && (inAppOffered ?? declined);
  const blocked = !online || inApp.busy || atCounter.busy;

  async function pay() {
    const outcome = await inApp.run({ orderId: order.id });
    if (!outcome.ok || outcome.result.status !== 'failed') setFailure(undefined);
    else setFailure({ reason: outcome.result.reason, staffTold });
  }

  const footer = (
    <>
      <RefusalNote refusal={online ? (atCounter.refusal ?? inApp.refusal) : { code: 'offline' }} />
      {staffTold ? (
        <Button kind="secondary" label={t('common.done')} onPress={onClose} />
      ) : (
        <Button
          icon="storefront-outline"
          label={t('till.payment.counter')}
          busy={atCounter.busy}
          disabled={blocked}
          onPress={() => atCounter.run({ orderIds: [order.id] })}
        />
      )}
      {canPayInApp && (
        <Button
          kind={staffTold ? 'plain' : 'secondary'}
          icon={declined ? 'refresh' : 'phone-portrait-outline'}
          label={t(declined ? 'till.payment.retry' : 'till.payment.inApp')}
          busy={inApp.busy}
          disabled={blocked}
          onPress={pay}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('till.payment.title')} onClose={onClose} footer={footer}>
      <Stack accessible align="center">
        {staffTold && <Host pose="waiting" size={120} />}
        <Text color="dim">
          {joinFacts(t('orders.orderNumber', { number: order.number }), t('common.taxIncluded'))}
        </Text>
        <Text variant="display">{formatYen(order.totalJpy)}</Text>
      </Stack>
      {justDeclined && <Callout tone="danger" text={t('till.payment.declined')} />}
      {staffTold && (
        <Stack gap="xxs" aria-live="polite">
          <Text variant="heading" align="center">
            {t('till.payment.waiting')}
          </Text>
          <Text align="center">{t('till.payment.waitingHint')}</Text>
        </Stack>
      )}
      {!staffTold && !justDeclined && <Text align="center">{t('till.payment.counterHint')}</Text>}
    </Sheet>
  );
}
