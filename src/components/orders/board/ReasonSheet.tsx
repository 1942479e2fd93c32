import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reasonForm } from '../../../../domain/orders/operations';
import type { Order } from '../../../../domain/orders/records';
import { canWriteOff } from '../../../../domain/orders/tab';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { useOperation } from '../../../store/hooks';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, ChipChoice, FormField, FormSheet, Stack, Text } from '../../common';
import { guestLabel } from '../../visits/labels';

const USUAL_REASONS = {
  cancelOrder: ['guestAsked', 'ranOut', 'mistake'],
  writeOff: ['spilt', 'guestLeft', 'onTheHouse'],
  refund: ['wrongSake', 'offCondition', 'wrongCharge'],
} as const;

export const REVERSAL_TEXTS = {
  cancelOrder: 'orders.cancelOrder',
  writeOff: 'till.writeOff',
  refund: 'till.refund',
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

interface Props extends Reversal {
  onDone?: () => void;
  onClose: () => void;
}

/** Cancels, writes off or refunds an order, each of which is recorded with its reason. */
export function ReasonSheet({ operation, order, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const { run, busy, refusal } = useOperation(operation);
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(reasonForm),
    defaultValues: { reason: '' },
  });
  const typed = useWatch({ control, name: 'reason' });
  const usual = USUAL_REASONS[operation].map((reason) => t(`orders.reasons.${reason}`));
  const dirty = typed !== '' && !usual.includes(typed);
  const facts = { number: order.number, amount: formatYen(order.totalJpy) };

  const submit = handleSubmit(async ({ reason }) => {
    if (!(await run({ orderId: order.id, reason })).ok) return;
    onClose();
    onDone?.();
    toast(t(`${REVERSAL_TEXTS[operation]}.done`, facts));
  });

  return (
    <FormSheet
      title={t(`${REVERSAL_TEXTS[operation]}.title`, facts)}
      action={
        <Button
          kind="danger"
          label={t(`${REVERSAL_TEXTS[operation]}.confirm`, facts)}
          busy={busy}
          disabled={!online}
          onPress={() => submit()}
        />
      }
      dirty={dirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Text variant="strong">
          {joinFacts(
            order.seat,
            guestLabel(order, t),
            facts.amount,
            order.receipt && t(`common.paymentMethods.${order.receipt.method}`),
          )}
        </Text>
        <Text>{t(`${REVERSAL_TEXTS[operation]}.effect`)}</Text>
      </Stack>
      <ChipChoice
        options={usual.map((label) => ({ label, value: label }))}
        value={typed}
        onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
      />
      <FormField control={control} name="reason" label={t('orders.reason')} />
    </FormSheet>
  );
}
