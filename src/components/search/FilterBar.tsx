import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { NO_FILTERS } from '../../../domain/search/filters';
import { useLocale } from '../../i18n';
import { IconButton, Pill, PillRow } from '../common';
import { firstAndMore, placeNames, polishingLabel } from './filterLabels';
import { FilterSheet, SHEET_FILTERS, type FilterProps, type SheetFilter } from './FilterSheet';

/** One pill for each filter, which shows the choice once there is one. */
export function FilterBar(props: FilterProps) {
  const { filters, breweries, onChange } = props;
  const { t } = useTranslation();
  const locale = useLocale();
  const [open, setOpen] = useState<SheetFilter | null>(null);
  const brewery = filters.breweryId && breweries[filters.breweryId];
  const styleNames = filters.styles.map((style) => t(`common.styles.${style}`));
  const choices: Record<SheetFilter, string> = {
    styles: firstAndMore(t, styleNames),
    prefectures: firstAndMore(t, placeNames(filters.prefectures, locale)),
    breweryId: brewery ? namesOf(brewery, locale).primary : '',
    polishing: filters.polishing ? polishingLabel(t, filters.polishing) : '',
  };
  return (
    <>
      <PillRow>
        {(filters.onMenu || Object.values(choices).some(Boolean)) && (
          <IconButton
            icon="close-circle-outline"
            color="accentText"
            label={t('search.filters.clearAll')}
            onPress={() => onChange(NO_FILTERS)}
          />
        )}
        <Pill
          role="checkbox"
          aria-checked={filters.onMenu}
          label={t('search.filters.onMenu')}
          selected={filters.onMenu}
          onPress={() => onChange({ ...filters, onMenu: !filters.onMenu })}
        />
        {SHEET_FILTERS.map((name) => {
          const [title, choice] = [t(`search.filters.${name}`), choices[name]];
          return (
            <Pill
              key={name}
              label={choice || title}
              aria-label={choice ? `${title}: ${choice}` : title}
              selected={Boolean(choice)}
              trailingIcon="chevron-down"
              onPress={() => {
                Keyboard.dismiss();
                setOpen(name);
              }}
            />
          );
        })}
      </PillRow>
      {open && <FilterSheet {...props} name={open} onClose={() => setOpen(null)} />}
    </>
  );
}
