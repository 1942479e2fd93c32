import type { ReactNode } from 'react';
import { localised } from '../../../domain/language';
import type { Order } from '../../../domain/orders/records';
import { useTranslation } from '../../i18n';
import { describeLine, describeTotals } from '../../utils/orderText';
import { Card, Row, Rule, Stack, Text } from '../common';
import { TotalRows } from './OrderTotals';

export function OrderSummary({ order, children }: { order: Order; children?: ReactNode }) {
  const { t, locale } = useTranslation();
  return (
    <ChargesCard
      lines={order.lines.map((line) => describeLine(line, t, locale))}
      totals={describeTotals(order, t)}
    >
      {order.takenOff.map(({ nameSnapshot, qty, reason }, index) => (
        <Text key={index} variant="small">
          {t('till.line.takenOff', { name: localised(nameSnapshot, 'name', locale), qty, reason })}
        </Text>
      ))}
      {children}
    </ChargesCard>
  );
}

interface ChargesProps {
  lines: ReturnType<typeof describeLine>[];
  totals: ReturnType<typeof describeTotals>;
  /** They go beneath the total. */
  children: ReactNode;
}

export function ChargesCard({ lines, totals, children }: ChargesProps) {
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
      <TotalRows {...totals} />
      {children}
    </Card>
  );
}
