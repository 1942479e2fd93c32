import { orderMessage } from '../../../domain/notices/messages';
import { linesInBrief } from '../../../domain/orders/lines';
import type { Order } from '../../../domain/orders/records';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissCancellation, selectCancelledByBar } from '../../store/orders/ownOrders';
import { Card, Icon, IconButton, Row, Stack, Text } from '../common';

/** Orders that the bar has cancelled, whole or in part, with its reasons, until the guest dismisses them. */
export function CancelledOrders() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectCancelledByBar).map((order) => (
    <Card key={order.id} role="alert" color="banner" padding="md">
      <Row gap="sm" align="flex-start">
        <Icon name="close-circle" size={22} color="dangerText" />
        <Stack fill gap="xxs">
          {order.status === 'cancelled' ? <Whole order={order} /> : <Part order={order} />}
        </Stack>
        <IconButton
          icon="close"
          size={20}
          label={t('orders.status.dismiss')}
          onPress={() => dispatch(dismissCancellation(order.id, 'guest'))}
        />
      </Row>
    </Card>
  ));
}

function Whole({ order }: { order: Order }) {
  const { t, locale } = useTranslation();
  return (
    <>
      <Text variant="label">{orderMessage(order, locale).title}</Text>
      <Loss what={linesInBrief(order.lines, locale)} reason={order.cancelReason} />
      <Text variant="small" color="body">
        {t('orders.status.nothingToPay')}
      </Text>
    </>
  );
}

function Part({ order }: { order: Order }) {
  const { t, locale } = useTranslation();
  return (
    <>
      <Text variant="label">{t('orders.status.partCancelled', { number: order.number })}</Text>
      {order.takenOff.map((cut, index) => (
        <Loss key={index} what={linesInBrief([cut], locale)} reason={cut.reason} />
      ))}
    </>
  );
}

function Loss({ what, reason }: { what: string; reason: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{what}</Text>
      <Text color="heading">{t('orders.status.reason', { reason })}</Text>
    </>
  );
}
