import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BreweryFields } from '../../../../domain/catalogue/fields';
import {
  PLACES,
  prefecturesIn,
  REGION_NAMES,
  REGIONS,
  type Prefecture,
} from '../../../../domain/catalogue/places';
import { localised } from '../../../../domain/language';
import { useLocale } from '../../../i18n';
import { Card, ChipChoice, FormField, Rule, Stack } from '../../common';
import { termOptions } from '../termOptions';
import { PickerField } from './PickerField';

interface Props {
  control: Control<BreweryFields>;
}

/** Unfolds in place, because the form may itself be in a sheet: first a region, then its prefectures. */
function PrefectureField({ control }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field } = useController({ control, name: 'prefecture' });
  const [open, setOpen] = useState(false);
  const [region, setRegion] = useState(field.value && PLACES[field.value].region);

  function choose(prefecture: Prefecture) {
    field.onChange(prefecture);
    setOpen(false);
  }

  return (
    <Stack gap="sm">
      <PickerField
        label={t('catalogue.fields.prefecture')}
        value={field.value && localised(PLACES[field.value], 'name', locale)}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card color="stage" gap="md" padding="md">
          <ChipChoice
            options={termOptions(REGIONS, REGION_NAMES, locale)}
            value={region}
            onChange={setRegion}
          />
          {region && (
            <>
              <Rule color="strongRule" />
              <ChipChoice
                options={termOptions(prefecturesIn(region), PLACES, locale)}
                value={field.value}
                onChange={choose}
              />
            </>
          )}
        </Card>
      )}
    </Stack>
  );
}

export function BreweryIdentityFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="nameJa" label={t('catalogue.fields.breweryJa')} />
      <PrefectureField control={control} />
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
