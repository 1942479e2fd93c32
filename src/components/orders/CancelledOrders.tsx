import { useTranslation } from 'react-i18next';
import { orderMessage } from '../../../domain/notices/messages';
import { linesInBrief } from '../../../domain/orders/lines';
import { useLocale } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissCancellation, selectCancelledByBar } from '../../store/orders/ownOrders';
import { Card, Icon, IconButton, Row, Stack, Text } from '../common';

/** Orders that the bar has cancelled, with its reasons, until the guest dismisses them. */
export function CancelledOrders() {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  return useAppSelector(selectCancelledByBar).map((order) => (
    <Card key={order.id} role="alert" color="banner" padding="md">
      <Row gap="sm" align="flex-start">
        <Icon name="close-circle" size={22} color="dangerText" />
        <Stack fill gap="xxs">
          <Text variant="label">{orderMessage(order, locale).title}</Text>
          <Text color="heading">{t('orders.status.reason', { reason: order.cancelReason })}</Text>
          <Text variant="small" color="body">
            {linesInBrief(order.lines, locale)}
          </Text>
          <Text variant="small" color="body">
            {t('orders.status.nothingToPay')}
          </Text>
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
