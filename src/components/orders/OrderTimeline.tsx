import { StyleSheet } from 'react-native';
import type { Order, OrderStatus } from '../../../domain/orders/records';
import { japanTime, type Instant } from '../../../domain/time';
import { MovingView } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { colors, radius, space, type Color } from '../../theme';
import { Card, Icon, Row, Stack, Text, useGlide, type IconName } from '../common';

interface Step {
  status: OrderStatus;
  at: Instant | null;
}

const MARKS: Record<'done' | 'current' | 'ahead' | 'stopped', { fill: Color; icon?: IconName }> = {
  done: { fill: 'success', icon: 'checkmark' },
  current: { fill: 'accent' },
  ahead: { fill: 'rule' },
  stopped: { fill: 'slate', icon: 'close' },
};

function stepsOf(order: Order): Step[] {
  const first: Step = { status: 'in_preparation', at: order.createdAt };
  if (order.status === 'cancelled') return [first, { status: 'cancelled', at: order.cancelledAt }];
  return [first, { status: 'ready', at: order.readyAt }, { status: 'served', at: order.servedAt }];
}

function markOf({ status, at }: Step, order: Order): keyof typeof MARKS {
  if (status === 'cancelled') return 'stopped';
  if (at === null) return 'ahead';
  return status === order.status && status !== 'served' && !order.writeOff ? 'current' : 'done';
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Card role="list" aria-label={t('orders.status.timeline')} padding="xl">
      {stepsOf(order).map((step, index) => (
        <Stack key={step.status} role="listitem" accessible>
          {index > 0 && <Stack style={[styles.link, step.at !== null && styles.travelled]} />}
          <Row gap="md">
            <Mark number={index + 1} {...MARKS[markOf(step, order)]} />
            <Text variant="strong" color={step.at === null ? 'dim' : 'heading'} fill>
              {t(`common.orderStatus.${step.status}`)}
            </Text>
            {step.at !== null && <Text color="dim">{japanTime(step.at)}</Text>}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

function Mark({ number, fill, icon }: { number: number; fill: Color; icon?: IconName }) {
  const glide = useGlide();
  return (
    <MovingView aria-hidden style={[styles.mark, glide, { backgroundColor: colors[fill] }]}>
      {icon ? (
        <Icon name={icon} size={16} color="ink" />
      ) : (
        <Text variant="label" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </MovingView>
  );
}

const MARK_SIZE = 28;

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  link: {
    width: 2,
    height: space.md,
    marginLeft: MARK_SIZE / 2 - 1,
    marginVertical: space.xxs,
    backgroundColor: colors.strongRule,
  },
  travelled: { backgroundColor: colors.success },
});
