import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import type { Order } from '../../../../domain/orders/records';
import { grandTotalOf } from '../../../../domain/orders/tab';
import { discountForm } from '../../../../domain/till/operations';
import { discountOn } from '../../../../domain/till/reductions';
import { useTranslation } from '../../../i18n';
import { useOperation } from '../../../store/hooks';
import { formatYen } from '../../../utils/format';
import { FactRow, FormNumberField, ReasonForm } from '../../common';

const USUAL_REASONS = ['rounding', 'regular', 'apology'] as const;

export function DiscountSheet({ orders, onClose }: { orders: readonly Order[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useOperation('setDiscount');
  const fullJpy = grandTotalOf(orders) + discountOn(orders);
  const schema = discountForm(fullJpy);
  const { control, handleSubmit } = useForm<{ discountJpy: number }>({
    resolver: yupResolver(schema),
    defaultValues: { discountJpy: discountOn(orders) || undefined },
  });
  const typedJpy = useWatch({ control, name: 'discountJpy' });
  const dueJpy = schema.isValidSync({ discountJpy: typedJpy }) ? fullJpy - typedJpy : fullJpy;

  const apply = (reason: string) =>
    handleSubmit(async ({ discountJpy }) => {
      if ((await run({ orderIds: orders.map(({ id }) => id), discountJpy, reason })).ok) onClose();
    })();

  return (
    <ReasonForm
      title={t('till.discount.title')}
      usual={USUAL_REASONS.map((reason) => t(`till.reasons.${reason}`))}
      action={{ label: t('till.discount.confirm'), detail: formatYen(dueJpy), busy }}
      refusal={refusal}
      onConfirm={apply}
      onClose={onClose}
    >
      <FactRow label={t('till.discount.before')} value={formatYen(fullJpy)} />
      <FormNumberField
        control={control}
        name="discountJpy"
        label={t('till.discount.amount')}
        hint={t('till.discount.hint')}
        prefix="¥"
        inputMode="numeric"
      />
    </ReasonForm>
  );
}
