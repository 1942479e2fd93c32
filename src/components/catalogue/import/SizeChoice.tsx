import { useState } from 'react';
import { USUAL_SIZES } from '../../../../domain/catalogue/forms';
import { servingMl } from '../../../../domain/menu/offers';
import { toHalfWidth } from '../../../../domain/text';
import { useTranslation } from '../../../i18n';
import { ChipChoice, Field, Stack } from '../../common';

/** One of the usual sizes, or any other that is typed. */
export function SizeChoice({ value, onChange }: { value: number | null; onChange: (ml: number) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const sizeIn = (text: string) => [Number(toHalfWidth(text))].find((ml) => servingMl().isValidSync(ml));
  const sizes = [...new Set([...USUAL_SIZES, ...(value ? [value] : [])])];
  return (
    <Stack gap="md">
      <ChipChoice
        options={sizes.map((ml) => ({ value: ml, label: t('common.ml', { ml }) }))}
        value={value}
        onChange={(ml) => {
          setTyped('');
          onChange(ml);
        }}
      />
      <Field
        label={t('catalogue.servings.other')}
        suffix="ml"
        inputMode="numeric"
        value={typed}
        error={typed.length > 1 && !sizeIn(typed) ? t('common.problems.invalid') : undefined}
        onChangeText={(text) => {
          const ml = sizeIn(text);
          setTyped(text);
          if (ml) onChange(ml);
        }}
      />
    </Stack>
  );
}
