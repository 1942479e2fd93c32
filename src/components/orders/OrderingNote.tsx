import { lastOrdersMessage } from '../../../domain/notices/messages';
import { useLocale, useTranslation } from '../../i18n';
import { useOrderingHours } from '../../store/orders/lastOrders';
import { Callout } from '../common';

/** Beside the way to order: whatever stands in it, or soon will. */
export function OrderingNote() {
  const { t } = useTranslation();
  const { stop } = useOrderingHours();
  if (!stop) return <LastOrdersNote />;
  return (
    <Callout
      tone="warning"
      text={t(stop === 'ordering_paused' ? 'menu.paused' : `orders.refusals.${stop}`)}
    />
  );
}

export function LastOrdersNote() {
  const locale = useLocale();
  const { lastOrdersAt } = useOrderingHours();
  return (
    lastOrdersAt !== null && <Callout tone="warning" text={lastOrdersMessage(lastOrdersAt, locale).title} />
  );
}
