import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import type { Offer } from '../../../domain/menu/records';
import { countsOf, recountForm, STOCK_UNITS, unitOf, type Recount } from '../../../domain/menu/recount';
import { sumOf } from '../../../domain/numbers';
import { pouredOf } from '../../../domain/till/sellers';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useAction, useAppSelector } from '../../store/hooks';
import { recountStock } from '../../store/menu/stock';
import { selectLanes } from '../../store/orders/board';
import { formatNumber } from '../../utils/format';
import { Button, Callout, ChipChoice, FormNumberField, FormSheet, Stack, Text } from '../common';

interface Props {
  sake: Sake;
  offer: Offer;
  onClose: () => void;
}

export function RecountSheet({ sake, offer, onClose }: Props) {
  const { t, locale } = useTranslation();
  const online = useOnline();
  const { toast } = useDialogs();
  const { run, busy, refusal } = useAction(recountStock);
  const unpouredMl = useAppSelector((state) =>
    sumOf(pouredOf(selectLanes(state).in_preparation), ({ sakeId, ml }) => (sakeId === sake.id ? ml : 0)),
  );
  const [opened] = useState(offer);
  const [warned, setWarned] = useState(false);
  const [unit, setUnit] = useState(unitOf(offer));
  const switching = unit !== unitOf(opened);
  const counts = countsOf(offer, unit);
  const { control, handleSubmit } = useForm<Recount>({
    resolver: yupResolver(recountForm(counts, switching)),
  });

  const dirty = Object.values(useWatch({ control })).some((amount) => typeof amount === 'number');

  const submit = handleSubmit(async (amounts) => {
    // The count is held against the stock as it was when counting began, until staff have been told that it moved.
    const outcome = await run(warned ? offer : opened, unit, amounts);
    if (!outcome.ok) return setWarned(warned || outcome.refusal.code === 'stock_changed');
    onClose();
    toast(t('menu.stock.saved'));
  });

  return (
    <FormSheet
      title={namesOf(sake, locale).primary}
      action={<Button label={t('common.save')} busy={busy} disabled={!online} onPress={() => submit()} />}
      dirty={dirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Stack gap="sm">
        <ChipChoice
          options={STOCK_UNITS.map((value) => ({ value, label: t(`menu.stock.units.${value}.label`) }))}
          value={unit}
          onChange={setUnit}
        />
        <Text variant="small">{t(`menu.stock.units.${unit}.hint`)}</Text>
      </Stack>
      {unpouredMl > 0 && <Callout text={t('menu.stock.unpoured', { ml: formatNumber(unpouredMl) })} />}
      {counts.map(({ field, size, left }) => (
        <FormNumberField
          key={field}
          control={control}
          name={field}
          label={size ? t('menu.stock.servingsOf', { ml: size.servingMl }) : t('menu.stock.mlLeft')}
          hint={switching ? t('menu.stock.afresh') : t('menu.stock.now', { left: formatNumber(left) })}
          suffix={size ? undefined : 'ml'}
          inputMode="numeric"
        />
      ))}
    </FormSheet>
  );
}
