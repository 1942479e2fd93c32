import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEMPERATURE_TERMS, type Temperature } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { minutesSince, urgencyOf, waitingSince, type Urgency } from '../../../../domain/orders/board';
import type { Order, OrderLine } from '../../../../domain/orders/records';
import type { Instant } from '../../../../domain/time';
import { useLocale } from '../../../i18n';
import { colors, radius, space, type Color } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { contentsOf, portionSize, temperatureName } from '../../../utils/orderText';
import { Card, Icon, Row, Stack, Tag, Text } from '../../common';
import { guestLabel, placeLabel, whenLabel } from '../../visits/labels';
import { OrderFlags } from './OrderFlags';

const LOOKS: Record<Urgency, { fill: Color; edge: Color; age: Color }> = {
  calm: { fill: 'card', edge: 'strongRule', age: 'dim' },
  slow: { fill: 'card', edge: 'warning', age: 'warning' },
  late: { fill: 'banner', edge: 'dangerText', age: 'dangerText' },
};

interface Props {
  order: Order;
  now: Instant;
  /** The card's buttons. */
  children: ReactNode;
}

export function BoardCard({ order, now, children }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const urgency = urgencyOf(order, now);
  const { fill, edge, age } = LOOKS[urgency];
  return (
    <Card
      role="article"
      aria-label={t('orders.orderNumber', { number: order.number })}
      color={fill}
      gap="sm"
      style={[styles.card, { borderLeftColor: colors[edge] }]}
    >
      <Stack>
        <Row wrap justify="space-between" style={styles.top}>
          <Text variant="hero">{placeLabel(order, t)}</Text>
          <Row gap="xs">
            <Icon name={urgency === 'late' ? 'alert-circle' : 'time-outline'} size={16} color={age} />
            <Text variant="label" color={age}>
              {order.servedAt === null
                ? t('common.minutes', { minutes: minutesSince(waitingSince(order), now) })
                : whenLabel(order.servedAt, now, locale)}
            </Text>
          </Row>
        </Row>
        <Text color="dim">
          {joinFacts(
            t('orders.shortNumber', { number: order.number }),
            order.seat !== null && guestLabel(order, t),
            order.status === 'served' && t('till.due', { amount: formatYen(order.totalJpy) }),
          )}
        </Text>
      </Stack>
      <OrderFlags orders={[order]} now={now} />
      {order.lines.map((line) => (
        <BoardLine key={line.id} line={line} />
      ))}
      {order.note ? (
        <Row gap="sm" padding="sm" align="flex-start" style={styles.note}>
          <Icon name="chatbubble-ellipses" size={18} color="lavender" />
          <Text color="heading" fill>
            {order.note}
          </Text>
        </Row>
      ) : null}
      <Row gap="sm" align="stretch" style={styles.buttons}>
        {children}
      </Row>
    </Card>
  );
}

function BoardLine({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = localised(line.nameSnapshot, 'name', locale);
  return (
    <Row gap="sm" align="flex-start">
      <Text variant="strong" style={styles.quantity}>
        {line.qty} ×
      </Text>
      <Row fill wrap style={styles.top}>
        <Text variant="lead">{name}</Text>
        <Text variant="strong">
          {joinFacts(portionSize(line.pours.length, line.servingMl, t), contentsOf(line, locale))}
        </Text>
        {line.temperature && <TemperatureTag temperature={line.temperature} />}
      </Row>
    </Row>
  );
}

function TemperatureTag({ temperature }: { temperature: Temperature }) {
  const { celsius } = TEMPERATURE_TERMS[temperature];
  const room = TEMPERATURE_TERMS.hiya.celsius;
  const unwarmed = celsius < room ? 'info' : 'slate';
  return (
    <Tag
      label={`${temperatureName(temperature, useLocale())} ${celsius}°`}
      color={celsius > room ? 'coral' : unwarmed}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, marginHorizontal: space.sm, borderLeftWidth: 4 },
  top: { columnGap: space.sm },
  quantity: { flexShrink: 0 },
  note: { borderRadius: radius.field, backgroundColor: colors.page },
  buttons: { marginTop: space.xs },
});
