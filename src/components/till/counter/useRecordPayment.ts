import { useEffect, useEffectEvent, useState } from 'react';
import type { InputOf } from '../../../../domain/operations';
import type { Refusal } from '../../../../domain/refusal';
import type { Payment } from '../../../../domain/till/records';
import { SECOND } from '../../../../domain/time';
import { newId } from '../../../device/ids';
import { useOperation } from '../../../store/hooks';
import { usePaymentReceiptQuery } from '../../../store/till/payments';

const ASK_AGAIN_MS = 4 * SECOND;

const isLostReply = (refusal: Refusal | null): boolean =>
  refusal?.code === 'timeout' || refusal?.code === 'unavailable';

/** Records one payment, however often it is tried. If a reply is lost, it keeps asking what was recorded. */
export function useRecordPayment(onRecorded: (payment: Payment, replyWasLost: boolean) => void) {
  const [paymentId] = useState(newId);
  const { run, busy, refusal } = useOperation('recordPayment');
  const [unsure, setUnsure] = useState(false);
  const [answer, setAnswer] = useState<Payment>();
  const found = usePaymentReceiptQuery(paymentId, { skip: !unsure, pollingInterval: ASK_AGAIN_MS });

  const payment = answer ?? found.currentData?.payment;
  const recorded = payment !== undefined;
  const announce = useEffectEvent(() => payment && onRecorded(payment, unsure));
  useEffect(() => void announce(), [recorded]);

  async function record(input: Omit<InputOf<'recordPayment'>, 'paymentId'>) {
    const outcome = await run({ paymentId, ...input });
    if (outcome.ok) setAnswer(outcome.result);
    else if (isLostReply(outcome.refusal)) setUnsure(true);
  }

  const lost = isLostReply(refusal);
  return { record, busy: busy || recorded, lost, refusal: lost ? null : refusal };
}
