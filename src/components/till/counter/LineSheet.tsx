import { useState } from 'react';
import { clamp } from '../../../../domain/numbers';
import type { Order, OrderLine } from '../../../../domain/orders/records';
import { canTakeOff, fewestKept } from '../../../../domain/till/reductions';
import { useDialogs } from '../../../context/dialogs';
import { useLocale, useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { joinFacts } from '../../../utils/format';
import { describeLine } from '../../../utils/orderText';
import { ReasonForm, Row, Stepper, Text, TextTabs } from '../../common';
import { useRanOut } from '../../orders/board/useRanOut';

const USUAL_REASONS = {
  takeOff: ['orders.reasons.guestAsked', 'orders.reasons.ranOut', 'orders.reasons.mistake'],
  comp: ['till.reasons.regular', 'till.reasons.celebration', 'till.reasons.apology'],
} as const;
type Change = keyof typeof USUAL_REASONS;

/** Takes some of a line off its order, or sets how many are on the house. */
export function LineSheet({ order, line, onClose }: { order: Order; line: OrderLine; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { name, serving } = describeLine(line, t, useLocale());
  const cut = useOperation('cutLine');
  const comp = useOperation('setComp');
  // As it was on opening, so that trying again after a lost reply takes no more off.
  const [qty] = useState(line.qty);
  const removable = canTakeOff(order, line) ? qty - fewestKept(order) : 0;
  const [change, setChange] = useState<Change>(removable > 0 ? 'takeOff' : 'comp');
  const [wanted, setWanted] = useState(line.compedQty || 1);
  const [min, max] = change === 'comp' ? [0, qty] : [1, Math.max(1, removable)];
  const count = clamp(wanted, min, max);
  const { soldOutIds, renderQuestion } = useRanOut([{ ...line, qty: count }]);
  const { busy, refusal } = change === 'comp' ? comp : cut;
  const outcome = change === 'comp' && count === 0 ? 'charge' : change;

  async function confirm(reason: string) {
    const target = { orderId: order.id, lineId: line.id, reason };
    const sent =
      change === 'comp'
        ? comp.run({ ...target, compedQty: count })
        : cut.run({ ...target, qty: qty - count, soldOutIds: soldOutIds(reason) });
    if (!(await sent).ok) return;
    onClose();
    toast(t('till.line.done', { number: order.number }));
  }

  return (
    <ReasonForm
      title={name}
      usual={
        outcome === 'charge' ? [t('till.reasons.slip')] : USUAL_REASONS[change].map((reason) => t(reason))
      }
      action={{
        label: t(`till.line.${outcome}.confirm`, { qty: count }),
        busy,
        disabled: change === 'comp' && count === line.compedQty,
      }}
      renderQuestion={change === 'takeOff' ? renderQuestion : undefined}
      refusal={refusal}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text color="dim">{joinFacts(t('orders.orderNumber', { number: order.number }), serving)}</Text>
      {(removable > 0 || change === 'takeOff') && (
        <TextTabs
          tabs={(['takeOff', 'comp'] as const).map((value) => ({
            value,
            label: t(`till.line.${value}.tab`),
          }))}
          value={change}
          onChange={setChange}
        />
      )}
      <Row gap="md">
        <Text variant="strong" fill>
          {t(`till.line.${change}.howMany`)}
        </Text>
        <Stepper name={name} value={count} min={min} max={max} onStep={(step) => setWanted(count + step)} />
      </Row>
      <Text variant="small">{t(`till.line.${change}.effect`)}</Text>
    </ReasonForm>
  );
}
