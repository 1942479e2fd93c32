import { useFormContext, useWatch } from 'react-hook-form';
import { priceJpy } from '../../../../domain/menu/offers';
import type { Ware } from '../../../../domain/menu/records';
import { shownPrice } from '../../../../domain/orders/totals';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing } from '../../../store/menu/offers';
import { formatYen } from '../../../utils/format';
import { FormField, FormNumberField } from '../../common';

export const BLANK_WARE = { nameJa: '', nameEn: '', descriptionJa: '', descriptionEn: '' };

export function NameFields() {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<Pick<Ware, 'nameJa' | 'nameEn'>>();

  // Either name will do, so this one mends the other's error.
  function editEnglish(name: string) {
    setValue('nameEn', name, { shouldDirty: true, shouldValidate: true });
    clearErrors('nameJa');
  }

  return (
    <>
      <FormField control={control} name="nameJa" label={t('menu.editor.nameJa')} />
      <FormField
        control={control}
        name="nameEn"
        label={t('menu.editor.nameEn')}
        hint={t('menu.editor.nameHint')}
        onChangeText={editEnglish}
      />
    </>
  );
}

/** The name, price and description, which every ware has. */
export function WareFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<Ware>();
  const pricing = useAppSelector(selectPricing);
  const price = useWatch({ control, name: 'priceJpy' });
  const previewed = !pricing.pricesIncludeTax && priceJpy().isValidSync(price);
  return (
    <>
      <NameFields />
      <FormNumberField
        control={control}
        name="priceJpy"
        label={t(pricing.pricesIncludeTax ? 'menu.pricing.priceWithTax' : 'catalogue.servings.price')}
        hint={
          previewed
            ? t('catalogue.servings.guestsSee', { price: formatYen(shownPrice(price, pricing)) })
            : undefined
        }
        prefix="¥"
        inputMode="numeric"
      />
      <FormField multiline control={control} name="descriptionJa" label={t('menu.editor.descriptionJa')} />
      <FormField multiline control={control} name="descriptionEn" label={t('menu.editor.descriptionEn')} />
    </>
  );
}
