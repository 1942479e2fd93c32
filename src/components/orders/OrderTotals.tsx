import { useTranslation } from 'react-i18next';
import type { Pricing } from '../../../domain/menu/records';
import type { Totals } from '../../../domain/orders/records';
import { describeTotals } from '../../utils/orderText';
import { FactRow, Rule, Stack } from '../common';

export function OrderTotals({ totals }: { totals: Totals & Pricing }) {
  const { t } = useTranslation();
  const { before, total, after } = describeTotals(totals, t);
  return (
    <Stack gap="md">
      {before.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {before.length > 0 && <Rule color="strongRule" />}
      <FactRow strong {...total} />
      {after.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </Stack>
  );
}
