import type { Prefecture } from '../../../domain/catalogue/places';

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
