import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../domain/orders/records';
import type { Receipt } from '../../../domain/till/records';
import { useLocale } from '../../i18n';
import { colors, radius, space, type Color } from '../../theme';
import { formatYen } from '../../utils/format';
import { describeReceipt } from '../../utils/receiptText';
import { Card, FactRow, Row, Rule, Stack, Text } from '../common';
import { OrderSummary } from '../orders/OrderSummary';

export function ReceiptView({ order, receipt }: { order: Order; receipt: Receipt }) {
  const { t } = useTranslation();
  const words = describeReceipt(order, receipt, t, useLocale());
  return (
    <Stack gap="md">
      <Card gap="lg" padding="xl">
        <Row wrap gap="md" justify="space-between">
          <Stack>
            {words.kind ? <Text variant="caption">{words.kind}</Text> : null}
            <Text variant="display">{formatYen(order.totalJpy)}</Text>
          </Stack>
          <Row wrap gap="md">
            <Stamp {...words.paidStamp} color="success" />
            {words.refundStamp && <Stamp {...words.refundStamp} color="dangerText" />}
          </Row>
        </Row>
        <Rule color="strongRule" />
        <Stack gap="xxs">
          <Text variant="strong">{words.issuer}</Text>
          {words.issuerDetails.map((detail) => (
            <Text key={detail} variant="small">
              {detail}
            </Text>
          ))}
        </Stack>
      </Card>
      <OrderSummary order={order}>
        <FactRow {...words.ratedTotal} color="body" />
      </OrderSummary>
      <Card gap="md" padding="xl">
        {words.facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </Card>
    </Stack>
  );
}

function Stamp({ label, date, color }: { label: string; date: string; color: Color }) {
  return (
    <Stack accessible align="center" style={[styles.stamp, { borderColor: colors[color] }]}>
      <Text variant="heading" color={color}>
        {label}
      </Text>
      <Text variant="tag" color={color}>
        {date}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stamp: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.field,
    transform: [{ rotate: '-6deg' }],
  },
});
