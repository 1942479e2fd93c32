import { namesOf } from '../../catalogue/names';
import { PLACES } from '../../catalogue/places';
import type { Brewery } from '../../catalogue/records';
import { localised, type Locale } from '../../language';
import { japanTime } from '../../time';
import { breweryOf, isDrunk, onePerSake, type Journal, type JournalRow } from '../rows';
import { TASTING_TERMS } from '../tastingWords';
import { COLUMN_NAMES, COLUMNS, ROW_TYPES, type Column } from './columns';

type Cell = string | number | null;

interface Context extends Pick<Journal, 'ratings'> {
  breweries: Readonly<Record<string, Brewery>>;
  barName: string;
  locale: Locale;
}

/** A header, then every row. A sake's review and tasting words stand on its newest row only. */
export function journalSheet(rows: JournalRow[], { ratings, breweries, barName, locale }: Context): Cell[][] {
  const newest = new Set(onePerSake(rows.filter(isDrunk)));
  function cellsOf(row: JournalRow): Record<Column, Cell | undefined> {
    const { id, type, sake, own, serving, stars, note } = row;
    const brewery = breweryOf(row, breweries);
    const rating = newest.has(row) ? ratings[sake.id] : undefined;
    const atBar = type === 'served' || type === 'scanned';
    return {
      date: row.businessDay,
      time: atBar ? japanTime(row.at) : null,
      name: namesOf(sake, locale).primary,
      brewery: namesOf(brewery, locale).primary,
      prefecture: brewery.prefecture && localised(PLACES[brewery.prefecture], 'name', locale),
      place: atBar ? barName : own?.place,
      servingMl: serving?.servingMl,
      qty: serving?.qty,
      stars,
      sweetDry: own?.sweetDry,
      lightRich: own?.lightRich,
      note,
      review: rating?.text,
      words: rating?.words.map((word) => localised(TASTING_TERMS[word], 'name', locale)).join(', '),
      type: ROW_TYPES[type][locale],
      sakeId: row.listed ? sake.id : null,
      id,
    };
  }
  return [
    COLUMN_NAMES.map((column) => COLUMNS[column][locale]),
    ...rows.map(cellsOf).map((cells) => COLUMN_NAMES.map((column) => cells[column] ?? null)),
  ];
}
