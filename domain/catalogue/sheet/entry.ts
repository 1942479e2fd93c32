import type { Instant } from '../../time';
import { foundedRange, RANGES } from '../fields';
import { readMethods } from './methods';
import { numberReader, readPolishing, yearReader } from './numbers';
import type { Row } from './Row';
import { readServings, readStockMl } from './servings';
import { readPairings, readTemperatures } from './termLists';
import { readDesignation, readLightRich, readPrefecture, readSweetDry, readYesOrNo } from './terms';
import { readHistory, readName, readNotes, readQrTokens, readReading, readRice } from './texts';
import type { Entry } from './types';
import { isJapanese, squeezed } from './words';

const readAbv = numberReader({ range: RANGES.abv, units: /[%度°]|abv|vol\.?|alc\.?/g, percentage: true });
const readSmv = numberReader({ range: RANGES.smv });
const readAcidity = numberReader({ range: RANGES.acidity });

function withoutAbsent<Fields extends object>(fields: Fields): Partial<Fields> {
  const present: Partial<Fields> = {};
  for (const field in fields) if (fields[field] !== undefined) present[field] = fields[field];
  return present;
}

/** Some lists keep 獺祭 in one column and 純米大吟醸 45 in the next. */
function readNames(row: Row) {
  const brand = row.valueOf('brand', readName) ?? '';
  const [hasJa, hasEn] = [row.cellsOf('nameJa').length > 0, row.cellsOf('nameEn').length > 0];
  const branded = (hasJa === hasEn ? isJapanese(brand) : hasJa) ? 'nameJa' : 'nameEn';
  const nameIn = (field: 'nameJa' | 'nameEn') => {
    if (!brand || field !== branded) return row.valueOf(field, readName);
    const withBrand = (name: string) =>
      squeezed(name).includes(squeezed(brand)) ? name : `${brand} ${name}`;
    return hasJa || hasEn ? row.valueOf(field, (name) => readName(withBrand(name))) : brand;
  };
  return { nameJa: nameIn('nameJa'), nameEn: nameIn('nameEn') };
}

/** Null if the row names no sake. */
export function readEntry(row: Row, defaultMl: number, now: Instant): Entry | null {
  const names = readNames(row);
  if (!names.nameJa && !names.nameEn) return null;
  return {
    row: row.number,
    id: row.valueOf('id', readName),
    qrTokens: row.valueOf('qrTokens', readQrTokens),
    sake: withoutAbsent({
      ...names,
      reading: row.valueOf('reading', readReading),
      designation: row.valueOf('designation', readDesignation),
      rice: row.valueOf('rice', readRice),
      polishingRatio: row.valueOf('polishingRatio', readPolishing),
      abv: row.valueOf('abv', readAbv),
      smv: row.valueOf('smv', readSmv),
      acidity: row.valueOf('acidity', readAcidity),
      sweetDry: row.valueOf('sweetDry', readSweetDry),
      lightRich: row.valueOf('lightRich', readLightRich),
      tags: readMethods(row),
      temperatures: row.valueOf('temperatures', readTemperatures),
      pairings: row.valueOf('pairings', readPairings),
      notesJa: row.valueOf('notesJa', readNotes),
      notesEn: row.valueOf('notesEn', readNotes),
      archived: row.valueOf('archived', readYesOrNo),
    }),
    brewery: withoutAbsent({
      nameJa: row.valueOf('breweryJa', readName),
      nameEn: row.valueOf('breweryEn', readName),
      reading: row.valueOf('breweryReading', readReading),
      prefecture: row.valueOf('prefecture', readPrefecture),
      founded: row.valueOf('founded', yearReader(foundedRange(now))),
      historyJa: row.valueOf('historyJa', readHistory),
      historyEn: row.valueOf('historyEn', readHistory),
    }),
    servings: readServings(row, defaultMl),
    stockMl: row.valueOf('stockMl', readStockMl),
    onMenu: row.valueOf('onMenu', readYesOrNo),
  };
}
