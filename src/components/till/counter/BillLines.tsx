import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { describeLine } from '../../../utils/orderText';
import { Icon, Stack, Tappable, Text } from '../../common';
import { LineSheet } from './LineSheet';

/** An open order's lines, each of which staff can tap to change. */
export function BillLines({ order }: { order: Order }) {
  const { t, locale } = useTranslation();
  const [changingId, setChangingId] = useState<string>();
  const changing = order.lines.find(({ id }) => id === changingId);
  return (
    <>
      {order.lines
        .map((line) => describeLine(line, t, locale))
        .map(({ id, name, serving, amount }) => (
          <Tappable
            key={id}
            accessibilityHint={t('till.line.hint')}
            onPress={() => setChangingId(id)}
            style={styles.line}
          >
            <Stack fill>
              <Text variant="label">{name}</Text>
              <Text variant="small">{serving}</Text>
            </Stack>
            <Text>{amount}</Text>
            <Icon name="create-outline" size={20} color="accentText" />
          </Tappable>
        ))}
      {order.discountJpy > 0 && (
        <Text variant="small">{t('till.discount.withTax', { amount: formatYen(order.discountJpy) })}</Text>
      )}
      {changing && <LineSheet order={order} line={changing} onClose={() => setChangingId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingRight: space.md,
  },
});
