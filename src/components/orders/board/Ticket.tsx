import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TEMPERATURE_TERMS, type Temperature } from '../../../../domain/catalogue/vocabulary';
import { localised } from '../../../../domain/language';
import { minutesSince, urgencyOf, waitingSince, type Urgency } from '../../../../domain/orders/board';
import type { Order, OrderLine } from '../../../../domain/orders/records';
import type { Instant } from '../../../../domain/time';
import { useLocale, useTranslation } from '../../../i18n';
import { colors, radius, space, type Color } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { portionSize, temperatureName } from '../../../utils/orderText';
import { Card, Icon, Row, Tag, Tappable, Text } from '../../common';
import { guestLabel, placeLabel } from '../../visits/labels';
import { OrderFlags } from './OrderFlags';

const LOOKS: Record<Urgency, { fill: Color; edge: Color; age: Color }> = {
  calm: { fill: 'card', edge: 'strongRule', age: 'dim' },
  slow: { fill: 'card', edge: 'warning', age: 'warning' },
  late: { fill: 'banner', edge: 'dangerText', age: 'dangerText' },
};

interface Props {
  order: Order;
  now: Instant;
  onOpen: () => void;
  /** The ticket's buttons: beside its lines where there is room, and otherwise beneath them. */
  children: ReactNode;
}

export function Ticket({ order, now, onOpen, children }: Props) {
  const { t } = useTranslation();
  const urgency = urgencyOf(order, now);
  const { fill, edge, age } = LOOKS[urgency];
  return (
    <Card
      role="article"
      aria-label={t('orders.orderNumber', { number: order.number })}
      color={fill}
      padding="sm"
      gap="sm"
      style={[styles.ticket, { borderLeftColor: colors[edge] }]}
    >
      <Tappable onPress={onOpen} style={styles.contents}>
        <Row wrap style={styles.spaced}>
          <Text variant="label" color="lavender">
            {placeLabel(order, t)}
          </Text>
          <Text variant="small" numberOfLines={1} style={styles.who}>
            {joinFacts(
              t('orders.shortNumber', { number: order.number }),
              order.seat !== null && guestLabel(order, t),
            )}
          </Text>
          <Row gap="xxs">
            <Icon name={urgency === 'late' ? 'alert-circle' : 'time-outline'} size={14} color={age} />
            <Text variant="small" color={age}>
              {t('common.minutes', { minutes: minutesSince(waitingSince(order), now) })}
            </Text>
          </Row>
          <OrderFlags orders={[order]} />
        </Row>
        {order.lines.map((line) => (
          <TicketLine key={line.id} line={line} />
        ))}
        {order.note ? (
          <Row gap="xs" align="flex-start">
            <Icon name="chatbubble-ellipses" size={18} color="warning" />
            <Text color="warning" fill>
              {order.note}
            </Text>
          </Row>
        ) : null}
      </Tappable>
      <Row gap="xs" align="stretch" style={styles.buttons}>
        {children}
      </Row>
    </Card>
  );
}

function TicketLine({ line }: { line: OrderLine }) {
  const { t, locale } = useTranslation();
  return (
    <Row gap="xs" align="flex-start">
      <Text variant="lead" color={line.qty > 1 ? 'warning' : 'dim'} style={styles.quantity}>
        {line.qty} ×
      </Text>
      <Row fill wrap style={styles.spaced}>
        <Text variant="strong">{localised(line.nameSnapshot, 'name', locale)}</Text>
        {line.servingMl !== null && <Text>{portionSize(line.pours.length, line.servingMl, t)}</Text>}
        {line.temperature && <TemperatureTag temperature={line.temperature} />}
        {line.kind === 'flight' &&
          line.pours.map(({ sakeId, nameSnapshot }, place) => (
            <Text key={sakeId} variant="label" style={styles.pour}>
              {`${place + 1}. ${localised(nameSnapshot, 'name', locale)}`}
            </Text>
          ))}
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
  ticket: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderLeftWidth: 4,
    borderRadius: radius.card,
  },
  // On one line with the buttons, this takes all of the spare room.
  contents: { flexGrow: 1000, flexShrink: 1, flexBasis: 260, gap: space.xxs, paddingLeft: space.xs },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 212 },
  spaced: { columnGap: space.sm },
  who: { maxWidth: 110 },
  quantity: { flexShrink: 0 },
  pour: { width: '100%' },
});
