import { useMemo, useState } from 'react';
import { priceChanges } from '../../../domain/menu/pricing';
import type { MenuItem, Pricing, Ware } from '../../../domain/menu/records';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';
import { selectAllOffers, selectMenu } from '../../store/menu/offers';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Callout, ChoiceCard, FactRow, FormSheet, Loadable, Stack, Text } from '../common';
import { useLineName } from '../orders/cart/useLineName';

const CHANGES_SHOWN = 30;

/** Asks an admin whether the bar's prices include tax, and shows what a switch would do to them. */
export function PricingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const loading = useFeedLoading('menu', 'cellar');
  const menu = useAppSelector(selectMenu);
  const { run, busy, refusal } = useOperation('switchPricing');
  const [chosen, setChosen] = useState(menu.pricingChosen ? menu.pricesIncludeTax : null);

  async function save() {
    if (chosen === null || !(await run({ pricesIncludeTax: chosen })).ok) return;
    onClose();
    toast(t('common.saved'));
  }

  const ready = online && chosen !== null && loading.status === 'ready';
  return (
    <FormSheet
      title={t('menu.pricing.question')}
      action={<Button label={t('common.save')} busy={busy} disabled={!ready} onPress={save} />}
      refusal={refusal}
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label={t('menu.pricing.question')} gap="sm">
        {[true, false].map((included) => (
          <ChoiceCard
            key={String(included)}
            title={t(`menu.pricing.${included ? 'included' : 'added'}.label`)}
            line={t(`menu.pricing.${included ? 'included' : 'added'}.example`)}
            selected={chosen === included}
            onPress={() => setChosen(included)}
          />
        ))}
      </Stack>
      <Loadable {...loading}>
        {chosen !== null && chosen !== menu.pricesIncludeTax && <Preview pricesIncludeTax={chosen} />}
      </Loadable>
    </FormSheet>
  );
}

function Preview({ pricesIncludeTax }: Pricing) {
  const { t } = useTranslation();
  const menu = useAppSelector(selectMenu);
  const offers = useAppSelector(selectAllOffers);
  const all = useMemo(
    () => [...menu.wares, ...Object.values(offers).flatMap(({ items }) => items)],
    [menu.wares, offers],
  );
  if (all.length === 0) return null;
  const changes = priceChanges(all, menu, { pricesIncludeTax });
  return (
    <Stack gap="md">
      {changes.length === 0 ? (
        <Callout tone="success" text={t('menu.pricing.allKept')} />
      ) : (
        <Callout tone="warning" text={t('menu.pricing.lowered', { count: changes.length })} />
      )}
      {changes.slice(0, CHANGES_SHOWN).map((change) => (
        <PriceChange key={change.priced.id} {...change} />
      ))}
      {changes.length > CHANGES_SHOWN && (
        <Text>{t('orders.andMore', { count: changes.length - CHANGES_SHOWN })}</Text>
      )}
      <Text variant="small">{t('menu.pricing.ordersKept')}</Text>
    </Stack>
  );
}

function PriceChange({
  priced,
  beforeJpy,
  afterJpy,
}: {
  priced: MenuItem | Ware;
  beforeJpy: number;
  afterJpy: number;
}) {
  const { t } = useTranslation();
  const size = 'sakeId' in priced ? priced : undefined;
  const { name } = useLineName({ menuItemId: priced.id, sakeIds: size ? [size.sakeId] : [] });
  return (
    <FactRow
      label={joinFacts(name, size && t('common.ml', { ml: size.servingMl }))}
      value={`${formatYen(beforeJpy)} → ${formatYen(afterJpy)}`}
    />
  );
}
