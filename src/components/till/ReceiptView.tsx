import { StyleSheet } from 'react-native';
import { colors, radius, space, type Color } from '../../theme';
import type { ReceiptWords } from '../../utils/receiptText';
import { Card, FactRow, Row, Rule, Stack, Text } from '../common';
import { ChargesCard } from '../orders/OrderSummary';

export function ReceiptView({ words }: { words: ReceiptWords }) {
  return (
    <Stack gap="md">
      <Card gap="lg" padding="xl">
        {words.addressee ? <Text variant="heading">{words.addressee}</Text> : null}
        <Row wrap gap="md" justify="space-between">
          <Stack>
            {words.kind ? <Text variant="caption">{words.kind}</Text> : null}
            <Text variant="display">{words.totals.total.value}</Text>
          </Stack>
          <Row wrap gap="md">
            {words.paidStamp && <Stamp {...words.paidStamp} color="success" />}
            {words.voidStamp && <Stamp {...words.voidStamp} color="dangerText" />}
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
      <ChargesCard lines={words.lines} totals={words.totals}>
        <FactRow {...words.ratedTotal} color="body" />
      </ChargesCard>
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
