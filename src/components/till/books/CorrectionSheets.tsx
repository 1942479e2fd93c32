import { useState } from 'react';
import type { Outcome } from '../../../../domain/operations';
import type { Order } from '../../../../domain/orders/records';
import type { Payment } from '../../../../domain/till/records';
import type { Bill } from '../../../../domain/till/settlement';
import { amountOf, partsOf } from '../../../../domain/till/tenders';
import { useDialogs } from '../../../context/dialogs';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { formatYen, joinFacts } from '../../../utils/format';
import { describeTenders } from '../../../utils/receiptText';
import { ReasonForm, Rule, Stack, Text } from '../../common';
import { guestLabel } from '../../visits/labels';
import { TenderFields } from '../counter/TenderFields';
import { useTenders } from '../counter/useTenders';

interface Closing {
  onDone?: () => void;
  onClose: () => void;
}

function useFinish({ onDone, onClose }: Closing, message: string) {
  const { toast } = useDialogs();
  return ({ ok }: Outcome<unknown>) => {
    if (!ok) return;
    onClose();
    onDone?.();
    toast(message);
  };
}

function Subject({ facts, effect }: { facts: string; effect: string }) {
  return (
    <Stack gap="xs">
      <Text variant="strong">{facts}</Text>
      <Text>{effect}</Text>
    </Stack>
  );
}

function PaymentSubject({ payment: { orderIds, tenders }, effect }: { payment: Payment; effect: string }) {
  const { t } = useTranslation();
  const orders = t('orders.list.count', { count: orderIds.length });
  return (
    <Subject
      facts={joinFacts(orders, formatYen(amountOf(tenders)), describeTenders(tenders, t))}
      effect={effect}
    />
  );
}

export function MethodSheet({ payment, ...closing }: Closing & { payment: Payment }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('correctPayment');
  const finish = useFinish(closing, t('till.method.done'));
  const draft = useTenders(amountOf(payment.tenders));
  const { id: paymentId, revision } = payment;
  return (
    <ReasonForm
      title={t('till.method.title')}
      usual={[t('till.reasons.slip'), t('orders.reasons.guestAsked')]}
      action={{ label: t('till.method.confirm'), busy, disabled: !draft.tenders }}
      refusal={refusal}
      onConfirm={(reason) => run({ paymentId, revision, tenders: draft.tenders ?? [], reason }).then(finish)}
      onClose={closing.onClose}
    >
      <PaymentSubject payment={payment} effect={t('till.method.effect')} />
      <TenderFields draft={draft} />
      <Rule />
    </ReasonForm>
  );
}

export function VoidSheet({ payment, ...closing }: Closing & { payment: Payment }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('voidPayment');
  const finish = useFinish(closing, t('till.void.done'));
  return (
    <ReasonForm
      title={t('till.void.title')}
      usual={[t('till.reasons.wrongParty'), t('till.reasons.notPaid')]}
      action={{ kind: 'danger', label: t('till.void.confirm'), busy }}
      refusal={refusal}
      onConfirm={(reason) => run({ paymentId: payment.id, reason }).then(finish)}
      onClose={closing.onClose}
    >
      <PaymentSubject payment={payment} effect={t('till.void.effect')} />
    </ReasonForm>
  );
}

/** `order` is one of the bill's own. */
export function RefundSheet({ order, bill, ...closing }: Closing & { order: Order; bill: Bill }) {
  const { t } = useTranslation();
  const [refundId] = useState(newId);
  const { run, busy, refusal } = useOperation('refund');
  const facts = { number: order.number, amount: formatYen(order.totalJpy) };
  const finish = useFinish(closing, t('till.refund.done', facts));
  const returned = partsOf(order, bill.orders, bill.payment.tenders).flatMap(({ method, totalJpy }) =>
    method ? { method, amountJpy: totalJpy } : [],
  );
  return (
    <ReasonForm
      title={t('till.refund.title', facts)}
      usual={(['wrongSake', 'offCondition', 'wrongCharge'] as const).map((key) => t(`orders.reasons.${key}`))}
      action={{ kind: 'danger', label: t('till.refund.confirm', facts), busy }}
      refusal={refusal}
      onConfirm={(reason) => run({ refundId, orderId: order.id, reason }).then(finish)}
      onClose={closing.onClose}
    >
      <Subject
        facts={joinFacts(order.seat, guestLabel(order, t), facts.amount, describeTenders(returned, t))}
        effect={t('till.refund.effect')}
      />
    </ReasonForm>
  );
}

export function ReinstateSheet({ order, ...closing }: Closing & { order: Order }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('reinstateOrder');
  const finish = useFinish(closing, t('till.reinstate.done', { number: order.number }));
  return (
    <ReasonForm
      title={t('till.reinstate.title')}
      usual={[t('till.reasons.cameBack'), t('till.reasons.slip')]}
      action={{ label: t('till.reinstate.confirm'), busy }}
      refusal={refusal}
      onConfirm={(reason) =>
        run({ orderId: order.id, reinstatements: order.reinstatements, reason }).then(finish)
      }
      onClose={closing.onClose}
    >
      <Subject
        facts={joinFacts(order.seat, guestLabel(order, t), formatYen(order.totalJpy))}
        effect={t('till.reinstate.effect')}
      />
    </ReasonForm>
  );
}
