import { useState } from 'react';
import {
  PLACES,
  prefecturesIn,
  REGION_NAMES,
  REGIONS,
  type Prefecture,
} from '../../../domain/catalogue/places';
import { localised } from '../../../domain/language';
import { useTranslation } from '../../i18n';
import { Card, ChipChoice, Rule, Stack } from '../common';
import { PickerField } from './PickerField';
import { termOptions } from './termOptions';

interface Props {
  value: Prefecture | null;
  /** Choosing the same one again clears it. */
  onChange: (prefecture: Prefecture | null) => void;
}

/** Unfolds in place, because the form may itself be in a sheet: first a region, then its prefectures. */
export function PrefectureField({ value, onChange }: Props) {
  const { t, locale } = useTranslation();
  const [open, setOpen] = useState(false);
  const [region, setRegion] = useState(value && PLACES[value].region);

  function choose(prefecture: Prefecture) {
    onChange(prefecture === value ? null : prefecture);
    setOpen(false);
  }

  return (
    <Stack gap="sm">
      <PickerField
        label={t('catalogue.fields.prefecture')}
        value={value && localised(PLACES[value], 'name', locale)}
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
                value={value}
                onChange={choose}
              />
            </>
          )}
        </Card>
      )}
    </Stack>
  );
}
