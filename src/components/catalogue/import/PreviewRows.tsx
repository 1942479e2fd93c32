import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingParts, PreviewedChange } from '../../../../domain/catalogue/import/types';
import { PLACES } from '../../../../domain/catalogue/places';
import { COLUMN_FIELDS, type ColumnField, type Remark } from '../../../../domain/catalogue/sheet/types';
import {
  DESIGNATION_TERMS,
  FOOD_TERMS,
  METHOD_TERMS,
  TEMPERATURE_TERMS,
} from '../../../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../../../domain/language';
import { useTranslation } from '../../../i18n';
import { useShownPrice } from '../../../store/menu/offers';
import { colors, space } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { remarkPlace, remarkText } from '../../../utils/importRemarks';
import { Row, Stack, Text } from '../../common';

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Text variant="small">
      {label}{' '}
      <Text variant="small" color="heading">
        {children}
      </Text>
    </Text>
  );
}

/** All that was read for a new sake, or what changes in one of the bar's sakes or breweries. */
export function ChangeRow({ change }: { change: PreviewedChange }) {
  const { t, locale } = useTranslation();
  const shown = useShownPrice();
  const name = localised(change, 'name', locale);
  const after = describeParts(change.after, t, locale, shown);
  const before = change.before && describeParts(change.before, t, locale, shown);
  const labels = [...new Set([...after.keys(), ...(before?.keys() ?? [])])].filter(
    (label) => before?.get(label) !== after.get(label),
  );
  const none = t('catalogue.none');
  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="sm" align="baseline">
        <Text variant="strong" fill>
          {name}
        </Text>
        <Text variant="caption">{t('catalogue.import.row', { row: change.row })}</Text>
      </Row>
      {before ? (
        labels.map((label) => (
          <Fact key={label} label={`${label}: ${before.get(label) ?? none} →`}>
            {after.get(label) ?? none}
          </Fact>
        ))
      ) : (
        <Row wrap style={styles.facts}>
          {[...after].map(
            ([label, value]) =>
              value !== name && (
                <Fact key={label} label={label}>
                  {value}
                </Fact>
              ),
          )}
        </Row>
      )}
    </Stack>
  );
}

export function RemarkRow({ remark, color }: { remark: Remark; color: 'warning' | 'info' }) {
  const { t } = useTranslation();
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Text variant="label" color={color}>
        {remarkPlace(t, remark)}
      </Text>
      <Text>{remarkText(t, remark)}</Text>
    </Stack>
  );
}

/** Each part that has a value, in words, by its label. Prices are those that guests see. */
function describeParts(
  { sake = {}, brewery, offer: { items = [], onMenu, stockMl } = {} }: ListingParts,
  t: TFunction,
  locale: Locale,
  shown: (priceJpy: number) => number,
): Map<string, string> {
  const name = (term: Bilingual<'name'>) => localised(term, 'name', locale);
  const answer = (flag?: boolean) => (flag === undefined ? null : t(flag ? 'catalogue.yes' : 'catalogue.no'));
  const values: Partial<Record<ColumnField, string | number | null>> = {
    ...sake,
    designation: sake.designation && name(DESIGNATION_TERMS[sake.designation]),
    tags: sake.tags?.map((tag) => name(METHOD_TERMS[tag])).join(', '),
    temperatures: sake.temperatures?.map((warmth) => name(TEMPERATURE_TERMS[warmth])).join(', '),
    pairings: sake.pairings?.map((food) => name(FOOD_TERMS[food])).join(', '),
    archived: answer(sake.archived),
    onMenu: answer(onMenu),
    stockMl,
    breweryJa: brewery.nameJa,
    breweryEn: brewery.nameEn,
    breweryReading: brewery.reading,
    prefecture: brewery.prefecture && name(PLACES[brewery.prefecture]),
    founded: brewery.founded,
    historyJa: brewery.historyJa,
    historyEn: brewery.historyEn,
  };

  const words = new Map<string, string>();
  for (const { servingMl: ml, priceJpy, stockServings } of items) {
    words.set(t('catalogue.import.preview.priceOf', { ml }), formatYen(shown(priceJpy)));
    words.set(t('catalogue.import.preview.stockOf', { ml }), String(stockServings));
  }
  for (const field of COLUMN_FIELDS) {
    const text = String(values[field] ?? '');
    if (text) words.set(t(`catalogue.fields.${field}`), text);
  }
  return words;
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.xl,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  facts: { columnGap: space.md, rowGap: space.xxs },
});
