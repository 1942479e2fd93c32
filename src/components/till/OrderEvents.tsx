import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/orders/records';
import type { Instant } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { formatDateTime, joinFacts } from '../../utils/format';
import { Card, FactRow, Stack, Text } from '../common';
import { guestLabel } from '../visits/labels';

interface OrderEvent {
  kind: 'placed' | 'cancelled' | 'paid' | 'writtenOff' | 'refunded';
  at: Instant;
  by?: string | null;
  reason?: string | null;
}

/** What became of an order, and which member of staff recorded it. */
export function OrderEvents({ order, staffNames }: { order: Order; staffNames: Record<string, string> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { createdAt, cancelledAt, cancelReason, receipt, writeOff, refund } = order;
  const events: (OrderEvent | null)[] = [
    { kind: 'placed', at: createdAt, reason: joinFacts(order.seat, guestLabel(order, t), order.note) },
    cancelledAt === null ? null : { kind: 'cancelled', at: cancelledAt, reason: cancelReason },
    receipt && { kind: 'paid', ...receipt },
    writeOff && { kind: 'writtenOff', ...writeOff },
    refund && { kind: 'refunded', ...refund },
  ];
  return (
    <Card gap="md" padding="xl">
      {events
        .filter((event) => event !== null)
        .map(({ kind, at, by, reason }) => {
          const name = by && staffNames[by];
          const detail = joinFacts(reason, name && t('till.dayOrders.by', { name }));
          return (
            <Stack key={kind}>
              <FactRow label={t(`till.dayOrders.events.${kind}`)} value={formatDateTime(at, locale)} />
              {detail ? <Text variant="small">{detail}</Text> : null}
            </Stack>
          );
        })}
    </Card>
  );
}
