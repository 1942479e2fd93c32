import { localised, type Bilingual, type Locale } from '../../language';
import { emptyOffer } from '../../menu/offers';
import { BLANK_BREWERY } from '../fields';
import { PLACES } from '../places';
import { DESIGNATION_TERMS, FOOD_TERMS, METHOD_TERMS, TEMPERATURE_TERMS } from '../vocabulary';
import { isUnrecorded } from './breweries';
import type { Catalogue, Listing } from './types';

type Value = string | number | null | undefined;
type ExportColumn = [ja: string, en: string, value: (listing: Listing & { qrTokens: string[] }) => Value];

function columnsFor(sizes: number[], pricesIncludeTax: boolean, locale: Locale): ExportColumn[] {
  const ja = locale === 'ja';
  const name = (term: Bilingual<'name'>) => localised(term, 'name', locale);
  const names = <Term extends string>(terms: Term[], words: Record<Term, Bilingual<'name'>>) =>
    terms.map((term) => name(words[term])).join(ja ? '、' : ', ');
  const [yes, no] = ja ? ['はい', 'いいえ'] : ['Yes', 'No'];
  const [priceJa, priceEn] = pricesIncludeTax
    ? ['税込価格', 'Price with tax']
    : ['税抜価格', 'Price before tax'];

  const servingColumns = sizes.flatMap((ml): ExportColumn[] => {
    const item = ({ offer }: Listing) => offer.items.find(({ servingMl }) => servingMl === ml);
    const stock = (listing: Listing) =>
      listing.offer.stockMl === null ? item(listing)?.stockServings : null;
    return [
      [`${priceJa} ${ml}ml`, `${priceEn} ${ml} ml`, (listing) => item(listing)?.priceJpy],
      [`在庫 ${ml}ml`, `Stock ${ml} ml`, stock],
    ];
  });

  return [
    ['酒名', 'Name (Japanese)', ({ sake }) => sake.nameJa],
    ['英語名', 'Name (English)', ({ sake }) => sake.nameEn],
    ['よみがな', 'Reading', ({ sake }) => sake.reading],
    ['蔵元', 'Brewery (Japanese)', ({ brewery }) => brewery.nameJa],
    ['蔵元（英語）', 'Brewery (English)', ({ brewery }) => brewery.nameEn],
    ['都道府県', 'Prefecture', ({ brewery }) => brewery.prefecture && name(PLACES[brewery.prefecture])],
    ['特定名称', 'Designation', ({ sake }) => sake.designation && name(DESIGNATION_TERMS[sake.designation])],
    ...servingColumns,
    ['在庫（ml）', 'Stock (ml)', ({ offer }) => offer.stockMl],
    ['メニュー掲載', 'On menu', ({ offer }) => (offer.onMenu ? yes : no)],
    ['原料米', 'Rice', ({ sake }) => sake.rice],
    ['精米歩合', 'Polishing ratio', ({ sake }) => sake.polishingRatio],
    // A bare 0.2 would read back as a workbook's way of writing 20%.
    ['アルコール度数', 'ABV', ({ sake: { abv } }) => (abv && abv < 1 ? `${abv}%` : abv)],
    ['日本酒度', 'SMV', ({ sake }) => sake.smv],
    ['酸度', 'Acidity', ({ sake }) => sake.acidity],
    ['甘辛（1〜5）', 'Sweet to dry (1–5)', ({ sake }) => sake.sweetDry],
    ['濃淡（1〜5）', 'Light to rich (1–5)', ({ sake }) => sake.lightRich],
    ['製法', 'Methods', ({ sake }) => names(sake.tags, METHOD_TERMS)],
    ['提供温度', 'Temperatures', ({ sake }) => names(sake.temperatures, TEMPERATURE_TERMS)],
    ['合う料理', 'Pairings', ({ sake }) => names(sake.pairings, FOOD_TERMS)],
    ['テイスティングノート', 'Notes (Japanese)', ({ sake }) => sake.notesJa],
    ['テイスティングノート（英語）', 'Notes (English)', ({ sake }) => sake.notesEn],
    ['蔵元よみがな', 'Brewery reading', ({ brewery }) => brewery.reading],
    ['創業', 'Founded', ({ brewery }) => brewery.founded],
    ['蔵の歴史', 'Brewery history (Japanese)', ({ brewery }) => brewery.historyJa],
    ['蔵の歴史（英語）', 'Brewery history (English)', ({ brewery }) => brewery.historyEn],
    ['アーカイブ', 'Archived', ({ sake }) => (sake.archived ? yes : no)],
    ['Mokkiri ID', 'Mokkiri ID', ({ offer }) => offer.sakeId],
    ['Mokkiri QR', 'Mokkiri QR', ({ qrTokens }) => qrTokens.join(' ')],
  ];
}

/** The whole catalogue as a sheet that imports back unchanged. */
export function exportRows(
  { sakes, merged, breweries, offers, pricesIncludeTax }: Catalogue,
  locale: Locale,
): (string | number)[][] {
  const sizes = new Set([...offers.values()].flatMap(({ items }) => items.map(({ servingMl }) => servingMl)));
  const columns = columnsFor(
    [...sizes].sort((a, b) => a - b),
    pricesIncludeTax,
    locale,
  );
  const sortKey = (sake: Listing['sake']) => sake.reading || sake.nameJa || sake.nameEn;
  const described = new Set<string>();

  const rows = [...sakes.values()]
    .sort((a, b) => sortKey(a).localeCompare(sortKey(b), 'ja'))
    .map((sake) => {
      const whole = breweries.get(sake.breweryId) ?? BLANK_BREWERY;
      const { nameJa, nameEn } = isUnrecorded(whole) ? BLANK_BREWERY : whole;
      // A brewery's story stands on its first row only, so that there is one place to edit it.
      const story = described.has(sake.breweryId) ? BLANK_BREWERY : whole;
      described.add(sake.breweryId);
      const brewery = { ...story, nameJa, nameEn, prefecture: whole.prefecture };
      const labelled = [sake, ...merged.filter(({ mergedInto }) => mergedInto === sake.id)];
      const qrTokens = labelled.map(({ qrToken }) => qrToken);
      const listing = { sake, brewery, qrTokens, offer: offers.get(sake.id) ?? emptyOffer(sake.id) };
      return columns.map(([, , value]) => value(listing) ?? '');
    });
  return [columns.map(([ja, en]) => (locale === 'ja' ? ja : en)), ...rows];
}
