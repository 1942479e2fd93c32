import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListingParts, PreviewedSake } from '../../../../domain/catalogue/import/types';
import { PLACES } from '../../../../domain/catalogue/places';
import { COLUMN_FIELDS, type ColumnField, type Remark } from '../../../../domain/catalogue/sheet/types';
import {
  DESIGNATION_TERMS,
  FOOD_TERMS,
  METHOD_TERMS,
  TEMPERATURE_TERMS,
} from '../../../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../../../domain/language';
import { EMPTY_MENU } from '../../../../domain/menu/records';
import { shownPrice } from '../../../../domain/orders/totals';
import { useLocale } from '../../../i18n';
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

/** All that was read for a new sake, or what changes in one that the bar has. */
export function PreviewedSakeRow({ sake }: { sake: PreviewedSake }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = localised(sake, 'name', locale);
  const after = describeParts(sake.after, t, locale);
  const before = sake.before && describeParts(sake.before, t, locale);
  const labels = [...new Set([...after.keys(), ...(before?.keys() ?? [])])];
  const none = t('catalogue.none');
  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="sm" align="baseline">
        <Text variant="strong" fill>
          {name}
        </Text>
        <Text variant="caption">{t('catalogue.import.row', { row: sake.row })}</Text>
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
  { sake, brewery, prices, onMenu }: ListingParts,
  t: TFunction,
  locale: Locale,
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
    breweryJa: brewery.nameJa,
    breweryEn: brewery.nameEn,
    breweryReading: brewery.reading,
    prefecture: brewery.prefecture && name(PLACES[brewery.prefecture]),
    founded: brewery.founded,
    historyJa: brewery.historyJa,
    historyEn: brewery.historyEn,
  };

  const words = new Map<string, string>();
  for (const [ml, priceJpy = 0] of Object.entries(prices)) {
    words.set(t('catalogue.import.review.priceOf', { ml }), formatYen(shownPrice(priceJpy, EMPTY_MENU)));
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
