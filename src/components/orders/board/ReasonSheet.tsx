import type { Order } from '../../../../domain/orders/records';
import { canWriteOff } from '../../../../domain/orders/tab';
import { useDialogs } from '../../../context/dialogs';
import { useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { formatYen, joinFacts } from '../../../utils/format';
import { ReasonForm, Stack, Text } from '../../common';
import { guestLabel } from '../../visits/labels';
import { useKeptCover } from './useKeptCover';
import { useRanOut } from './useRanOut';

const USUAL_REASONS = {
  cancelOrder: ['guestAsked', 'ranOut', 'mistake'],
  writeOff: ['spilt', 'guestLeft'],
} as const;

export const REVERSAL_TEXTS = {
  cancelOrder: 'orders.cancelOrder',
  writeOff: 'till.writeOff',
} as const;

export interface Reversal {
  operation: keyof typeof USUAL_REASONS;
  order: Order;
}

/** How an open order leaves the board unpaid: cancelled before it is poured, and written off after. */
export const removalOf = (order: Order): Reversal => ({
  order,
  operation: canWriteOff(order) ? 'writeOff' : 'cancelOrder',
});

/** Cancels or writes off an order. */
export function ReasonSheet({ operation, order, onClose }: Reversal & { onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { run, busy, refusal } = useOperation(operation);
  const { soldOutIds, renderQuestion } = useRanOut(operation === 'cancelOrder' ? order.lines : []);
  const cover = useKeptCover(order);
  const facts = { number: order.number, amount: formatYen(order.totalJpy) };
  // With a cover, the sum that is lost depends on the answer.
  const label = t(cover ? 'till.writeOff.title' : `${REVERSAL_TEXTS[operation]}.confirm`, facts);

  async function confirm(reason: string) {
    const particulars =
      operation === 'cancelOrder'
        ? { soldOutIds: soldOutIds(reason) }
        : { reinstatements: order.reinstatements, keepCover: cover?.isKept(reason) ?? false };
    if (!(await run({ orderId: order.id, reason, ...particulars })).ok) return;
    onClose();
    toast(t(`${REVERSAL_TEXTS[operation]}.done`, facts));
  }

  return (
    <ReasonForm
      title={t(`${REVERSAL_TEXTS[operation]}.title`, facts)}
      usual={USUAL_REASONS[operation].map((reason) => t(`orders.reasons.${reason}`))}
      action={{ kind: 'danger', label, busy }}
      renderQuestion={cover?.renderQuestion ?? renderQuestion}
      refusal={refusal}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Text variant="strong">{joinFacts(order.seat, guestLabel(order, t), facts.amount)}</Text>
        <Text>{t(`${REVERSAL_TEXTS[operation]}.effect`)}</Text>
      </Stack>
    </ReasonForm>
  );
}
