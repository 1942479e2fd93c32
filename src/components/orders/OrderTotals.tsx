import { useTranslation } from 'react-i18next';
import type { Totals } from '../../../domain/orders/records';
import { describeTotals } from '../../utils/orderText';
import { FactRow, Rule, Stack } from '../common';

export function OrderTotals({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const { subtotal, tax, total } = describeTotals(totals, t);
  return (
    <Stack gap="md">
      <FactRow {...subtotal} />
      <FactRow {...tax} />
      <Rule color="strongRule" />
      <FactRow strong {...total} />
    </Stack>
  );
}
