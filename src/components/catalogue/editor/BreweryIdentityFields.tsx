import { useController, type Control } from 'react-hook-form';
import type { BreweryFields } from '../../../../domain/catalogue/fields';
import { useTranslation } from '../../../i18n';
import { FormField } from '../../common';
import { PrefectureField } from '../PrefectureField';

export function BreweryIdentityFields({ control }: { control: Control<BreweryFields> }) {
  const { t } = useTranslation();
  const { field: prefecture } = useController({ control, name: 'prefecture' });
  return (
    <>
      <FormField control={control} name="nameJa" label={t('catalogue.fields.breweryJa')} />
      <PrefectureField value={prefecture.value} onChange={prefecture.onChange} />
      <FormField control={control} name="reading" label={t('catalogue.fields.breweryReading')} />
      <FormField
        control={control}
        name="nameEn"
        label={t('catalogue.fields.breweryEn')}
        autoCapitalize="words"
      />
    </>
  );
}
