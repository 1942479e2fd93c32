import { useState } from 'react';
import { Keyboard } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { STYLES } from '../../../domain/catalogue/vocabulary';
import { NO_FILTERS, type SakeFilters } from '../../../domain/search/filters';
import { FLAVOURS, OPPOSITES } from '../../../domain/search/meanings';
import { useTranslation } from '../../i18n';
import { selectBreweries } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectUsableFilters } from '../../store/search';
import { Button, ChipChecklist, IconButton, Pill, PillRow, Row, Sheet, Text } from '../common';
import { BreweryPicker } from './BreweryPicker';
import { firstAndMore, flavourLabel, placeNames, polishingLabel } from './filterLabels';
import { PlacePicker } from './PlacePicker';
import { PolishingPicker } from './PolishingPicker';

const SHEET_FILTERS = ['flavours', 'styles', 'prefectures', 'breweryId', 'polishing'] as const;
type SheetFilter = (typeof SHEET_FILTERS)[number];

interface Props {
  filters: SakeFilters;
  /** How many sakes pass the filters as they stand. */
  count: number;
  onChange: (filters: SakeFilters) => void;
}

/** One pill for each filter, which shows the choice once there is one. */
export function FilterBar(props: Props) {
  const { filters, onChange } = props;
  const { t, locale } = useTranslation();
  const breweries = useAppSelector(selectBreweries);
  const usable = useAppSelector(selectUsableFilters);
  const [open, setOpen] = useState<SheetFilter | null>(null);
  const brewery = filters.breweryId && breweries[filters.breweryId];
  const styleNames = filters.styles.map((style) => t(`common.styles.${style}`));
  const choices: Record<SheetFilter, string> = {
    flavours: firstAndMore(
      t,
      filters.flavours.map((flavour) => flavourLabel(t, flavour)),
    ),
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
        {SHEET_FILTERS.filter((name) => usable[name] || choices[name]).map((name) => {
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

/** Edits one filter. Choices apply at once, so the button can say how many sakes are left. */
function FilterSheet({
  name,
  filters,
  count,
  onChange,
  onClose,
}: Props & { name: SheetFilter; onClose: () => void }) {
  const { t } = useTranslation();
  const change = (part: Partial<SakeFilters>) => onChange({ ...filters, ...part });
  return (
    <Sheet
      title={t(`search.filters.${name}`)}
      tall={name === 'prefectures' || name === 'breweryId'}
      onClose={onClose}
      footer={
        <Row gap="md" align="stretch">
          <Button
            kind="secondary"
            label={t('common.clear')}
            onPress={() => change({ [name]: NO_FILTERS[name] })}
          />
          <Button fill label={t('search.filters.show', { count })} onPress={onClose} />
        </Row>
      }
    >
      {name === 'flavours' && (
        <>
          <Text color="dim">{t('search.filters.flavourHint')}</Text>
          <ChipChecklist
            options={FLAVOURS.map((flavour) => ({ value: flavour, label: flavourLabel(t, flavour) }))}
            value={filters.flavours}
            // Choosing dry lets go of sweet.
            onChange={(chosen) =>
              change({ flavours: chosen.filter((one) => OPPOSITES[one] !== chosen.at(-1)) })
            }
          />
        </>
      )}
      {name === 'styles' && (
        <>
          <Text color="dim">{t('search.filters.junmaiHint')}</Text>
          <ChipChecklist
            options={STYLES.map((style) => ({ value: style, label: t(`common.styles.${style}`) }))}
            value={filters.styles}
            onChange={(styles) => change({ styles })}
          />
        </>
      )}
      {name === 'prefectures' && (
        <PlacePicker value={filters.prefectures} onChange={(prefectures) => change({ prefectures })} />
      )}
      {name === 'breweryId' && (
        <BreweryPicker value={filters.breweryId} onChoose={(breweryId) => change({ breweryId })} />
      )}
      {name === 'polishing' && (
        <PolishingPicker value={filters.polishing} onChange={(polishing) => change({ polishing })} />
      )}
    </Sheet>
  );
}
