import { PLACES, type Prefecture } from '../../../domain/catalogue/places';
import type { Locale } from '../../../domain/language';

const _ = null;

/** Japan as one square for each prefecture, row by row from the north. Every row ends at the eastern edge. */
export const TILE_ROWS: (Prefecture | null)[][] = [
  ['hokkaido'],
  ['aomori', _],
  ['akita', 'iwate'],
  ['ishikawa', _, 'niigata', 'yamagata', 'miyagi'],
  ['fukui', 'toyama', 'gunma', 'tochigi', 'fukushima'],
  ['yamaguchi', 'shimane', 'tottori', 'kyoto', 'shiga', 'gifu', 'nagano', 'yamanashi', 'saitama', 'ibaraki'],
  [
    'saga',
    'fukuoka',
    _,
    'hiroshima',
    'okayama',
    'hyogo',
    'osaka',
    'nara',
    'aichi',
    'shizuoka',
    'tokyo',
    'chiba',
  ],
  ['nagasaki', 'oita', _, _, _, _, 'wakayama', 'mie', _, _, 'kanagawa', _],
  ['kumamoto', 'miyazaki', _, 'ehime', 'kagawa', _, _, _, _, _, _, _],
  ['kagoshima', _, 'kochi', 'tokushima', _, _, _, _, _, _, _],
  ['okinawa', _, _, _, _, _, _, _, _, _, _, _],
];

export const TILE_COLUMNS = Math.max(...TILE_ROWS.map((row) => row.length));

/** A tile holds four letters to a line. Three names begin with Yama and three with Fuku, so those take two lines. */
export function tileLabel(prefecture: Prefecture, locale: Locale): string {
  const { nameJa, nameEn } = PLACES[prefecture];
  if (locale === 'ja') return nameJa;
  const start = nameEn.slice(0, 4);
  const isShared = Object.values(PLACES).some(
    (other) => other.nameEn !== nameEn && other.nameEn.startsWith(start),
  );
  return isShared ? `${start}\n${nameEn.slice(4)}` : start;
}
