import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  BLANK_BREWERY,
  changesIn,
  sameFieldsOf,
  type BreweryFields,
} from '../../../../domain/catalogue/fields';
import { breweryForm, isSameBrewery } from '../../../../domain/catalogue/forms';
import type { Brewery } from '../../../../domain/catalogue/records';
import { HOUR } from '../../../../domain/time';
import { newId } from '../../../device/ids';
import { selectBreweries } from '../../../store/catalogue';
import { useAppSelector, useNow, useOperation } from '../../../store/hooks';

/** Edits the brewery, or without one makes a new one. */
export function useBreweryForm(stored?: Brewery) {
  const [{ breweryId, opened }] = useState(() => ({
    breweryId: stored?.id ?? newId(),
    opened: sameFieldsOf<BreweryFields>(stored ?? BLANK_BREWERY, BLANK_BREWERY),
  }));
  const breweries = useAppSelector(selectBreweries);
  const { run, busy, refusal } = useOperation('saveBrewery');
  const { control, formState, handleSubmit, register, setError, setValue } = useForm<BreweryFields>({
    resolver: yupResolver(breweryForm(useNow(HOUR))),
    defaultValues: opened,
  });
  register('nameEn', { deps: 'nameJa' });

  const saveThen = (onSaved: (breweryId: string) => void) =>
    handleSubmit(async (values) => {
      const taken = Object.values(breweries).some(
        (other) => other.id !== breweryId && isSameBrewery(other, values),
      );
      if (taken)
        return setError('nameJa', { message: 'catalogue.problems.breweryExists' }, { shouldFocus: true });
      const outcome = await run({
        breweryId,
        fields: stored ? changesIn<BreweryFields>(opened, values) : values,
      });
      if (outcome.ok) onSaved(breweryId);
    });

  return { control, dirty: formState.isDirty, busy, refusal, setValue, saveThen };
}
