import { useTranslation } from '../../i18n';
import { selectProfile } from '../../store/account/profile';
import { useAppSelector } from '../../store/hooks';
import { Button, Row, Text } from '../common';
import { usePermission } from './usePermission';

/** Promises word of an order only where the phone can give it. */
export function ReadyPromise() {
  const { t } = useTranslation();
  const wanted = useAppSelector((state) => selectProfile(state)?.notifyOrders);
  const { allowed, unasked, ask } = usePermission();
  return (
    <>
      <Text align="center">
        {t(wanted && allowed ? 'orders.status.willTell' : 'orders.status.preparing')}
      </Text>
      {wanted && unasked && !allowed && (
        <Row justify="center">
          <Button
            kind="plain"
            size="small"
            icon="notifications-outline"
            label={t('orders.status.tellMe')}
            onPress={ask}
          />
        </Row>
      )}
    </>
  );
}
