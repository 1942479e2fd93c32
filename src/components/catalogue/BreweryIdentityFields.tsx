import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BreweryFields } from '../../../domain/catalogue/fields';
import {
  PLACES,
  PREFECTURES,
  REGION_NAMES,
  REGIONS,
  type Prefecture,
} from '../../../domain/catalogue/places';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { Button, ChipChoice, FormField, Sheet, Stack, Text } from '../common';
import { PickerField } from './PickerField';
import { termOptions } from './termOptions';

interface Props {
  control: Control<BreweryFields>;
}

function PrefectureField({ control }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field } = useController({ control, name: 'prefecture' });
  const [open, setOpen] = useState(false);
  const label = t('catalogue.fields.prefecture');

  function choose(prefecture: Prefecture | null) {
    field.onChange(prefecture);
    setOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        value={field.value && localised(PLACES[field.value], 'name', locale)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {REGIONS.map((region) => {
            const prefectures = PREFECTURES.filter((code) => PLACES[code].region === region);
            return (
              <Stack key={region} gap="sm">
                <Text color="dim">{localised(REGION_NAMES[region], 'name', locale)}</Text>
                <ChipChoice
                  options={termOptions(prefectures, PLACES, locale)}
                  value={field.value}
                  onChange={choose}
                />
              </Stack>
            );
          })}
          <Button kind="plain" label={t('common.notRecorded')} onPress={() => choose(null)} />
        </Sheet>
      )}
    </>
  );
}

export function BreweryIdentityFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="nameJa" label={t('catalogue.fields.breweryJa')} />
      <FormField control={control} name="reading" label={t('catalogue.fields.breweryReading')} />
      <FormField
        control={control}
        name="nameEn"
        label={t('catalogue.fields.breweryEn')}
        autoCapitalize="words"
      />
      <PrefectureField control={control} />
    </>
  );
}
