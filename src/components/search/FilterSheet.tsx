import { useTranslation } from 'react-i18next';
import type { Brewery } from '../../../domain/catalogue/records';
import { STYLES } from '../../../domain/catalogue/vocabulary';
import { NO_FILTERS, type SakeFilters } from '../../../domain/search/filters';
import { Button, ChipChecklist, Row, Sheet, Text } from '../common';
import { BreweryPicker } from './BreweryPicker';
import { PlacePicker } from './PlacePicker';
import { PolishingPicker } from './PolishingPicker';

export const SHEET_FILTERS = ['styles', 'prefectures', 'breweryId', 'polishing'] as const;
export type SheetFilter = (typeof SHEET_FILTERS)[number];

export interface FilterProps {
  filters: SakeFilters;
  breweries: Readonly<Record<string, Brewery>>;
  /** How many sakes pass the filters as they stand. */
  count: number;
  onChange: (filters: SakeFilters) => void;
}

/** Edits one filter. Choices apply at once, so the button can say how many sakes are left. */
export function FilterSheet({
  name,
  filters,
  breweries,
  count,
  onChange,
  onClose,
}: FilterProps & { name: SheetFilter; onClose: () => void }) {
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
        <BreweryPicker
          breweries={breweries}
          value={filters.breweryId}
          onChoose={(breweryId) => change({ breweryId })}
        />
      )}
      {name === 'polishing' && (
        <PolishingPicker value={filters.polishing} onChange={(polishing) => change({ polishing })} />
      )}
    </Sheet>
  );
}
