import { PLACES } from '../../../../domain/catalogue/places';
import { readingsIn, type Lexicon, type Readings } from '../../../../domain/catalogue/readings/words';
import { CURRENT } from '../../../../domain/collections';
import type { Reader } from '../../database';
import { BRANDS_CENTRAL } from './brandsCentral';
import { BRANDS_EAST } from './brandsEast';
import { BRANDS_WEST } from './brandsWest';
import { COMMON_WORDS } from './commonWords';

export const SUGGESTED: Readings = new Map([
  ...Object.values(PLACES).map(({ nameJa, nameEn }) => [nameJa, nameEn] as const),
  ...[COMMON_WORDS, BRANDS_EAST, BRANDS_CENTRAL, BRANDS_WEST].flatMap(readingsIn),
]);

export async function readLexicon(reader: Reader): Promise<Lexicon> {
  const stored = await reader.get('readings', CURRENT);
  return { answered: new Map(stored?.words), suggested: SUGGESTED };
}
