import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import { useLocale } from '../../i18n';
import { describeLine } from '../../utils/orderText';
import { Card, Row, Rule, Stack, Text } from '../common';
import { OrderTotals } from './OrderTotals';

/** A card of an order's lines and totals. Children go beneath the total. */
export function OrderSummary({ order, children }: { order: Order; children?: ReactNode }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const lines = order.lines.map((line) => describeLine(line, t, locale));
  return (
    <Card gap="md" padding="xl">
      {lines.map(({ id, name, serving, amount }) => (
        <Row key={id} accessible align="flex-start" gap="lg">
          <Stack fill gap="xxs">
            <Text variant="label">{name}</Text>
            <Text variant="small">{serving}</Text>
          </Stack>
          <Text color="heading">{amount}</Text>
        </Row>
      ))}
      <Rule color="strongRule" />
      <OrderTotals totals={order} />
      {children}
    </Card>
  );
}
