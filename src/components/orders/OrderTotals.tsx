import type { Pricing } from '../../../domain/menu/records';
import type { Totals } from '../../../domain/orders/records';
import { useTranslation } from '../../i18n';
import { describeTotals } from '../../utils/orderText';
import { FactRow, Rule, Stack } from '../common';

export function OrderTotals({ totals }: { totals: Totals & Pricing }) {
  const { t } = useTranslation();
  return <TotalRows {...describeTotals(totals, t)} />;
}

export function TotalRows({ before, total, after }: ReturnType<typeof describeTotals>) {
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
