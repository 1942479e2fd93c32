import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Order } from '../../../../domain/orders/records';
import type { Refusal } from '../../../../domain/refusal';
import { gatewayReferenceForm } from '../../../../domain/till/operations';
import { useDialogs } from '../../../context/dialogs';
import { useTranslation } from '../../../i18n';
import { selectRole } from '../../../store/account/session';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { formatYen } from '../../../utils/format';
import { Button, ChipChoice, FormField, ReasonForm, Rule, Text } from '../../common';

interface Props {
  refusal: Refusal | null;
  orders: readonly Order[];
  onResolved: () => void;
}

/** The way on when a payment is refused because the gateway never answered about one of its orders. */
export function ResolveChargeButton({ refusal, orders, onResolved }: Props) {
  const { t } = useTranslation();
  const admin = useAppSelector(selectRole) === 'admin';
  const [resolving, setResolving] = useState(false);
  const order =
    refusal?.code === 'payment_pending' && orders.find(({ id }) => id === refusal.details?.orderId);
  if (!order) return null;
  if (!admin) return <Text variant="small">{t('till.charge.askAdmin')}</Text>;
  return (
    <>
      <Button kind="secondary" label={t('till.charge.title')} onPress={() => setResolving(true)} />
      {resolving && <ChargeSheet order={order} onResolved={onResolved} onClose={() => setResolving(false)} />}
    </>
  );
}

function ChargeSheet({
  order,
  onResolved,
  onClose,
}: {
  order: Order;
  onResolved: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const { run, busy, refusal } = useOperation('resolveCharge');
  const [charged, setCharged] = useState<boolean | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(gatewayReferenceForm),
    defaultValues: { reference: '' },
  });
  const facts = { number: order.number, amount: formatYen(order.totalJpy) };

  async function resolve(reference: string | null, reason: string) {
    const outcome = await run({ orderId: order.id, reference, reason });
    if (!outcome.ok) return;
    onResolved();
    void inform({ title: t(outcome.result.paid ? 'till.charge.nowPaid' : 'till.charge.stillDue', facts) });
  }

  return (
    <ReasonForm
      title={t('till.charge.title')}
      usual={[t('till.reasons.checked')]}
      action={{ label: t('till.charge.confirm'), busy, disabled: charged === null }}
      refusal={refusal}
      onConfirm={(reason) =>
        charged ? handleSubmit(({ reference }) => resolve(reference, reason))() : resolve(null, reason)
      }
      onClose={onClose}
    >
      <Text>{t('till.charge.question', facts)}</Text>
      <ChipChoice
        options={[
          { value: true, label: t('till.charge.charged') },
          { value: false, label: t('till.charge.notCharged') },
        ]}
        value={charged}
        onChange={setCharged}
      />
      {charged && (
        <FormField
          control={control}
          name="reference"
          label={t('till.charge.reference')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Rule />
    </ReasonForm>
  );
}
