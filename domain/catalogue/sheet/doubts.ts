import type { List } from './findList';
import { columnLetter } from './layout';
import { isDitto } from './marginalia';
import { namesSakes, SHEET_LIMITS, type Column, type Line, type ProblemCode, type Remark } from './types';
import { excerpt, isFilled } from './words';

// What a list as a whole suggests but does not say. Staff are told, and nothing is guessed.

type Doubt = Remark<ProblemCode>;

const GROUPING = [['brand'], ['breweryJa', 'breweryEn'], ['prefecture']];

/** Saving as CSV keeps a merged cell in its first row only, which leaves a column that never repeats itself. */
function blanksUnderGroups(sakes: Line[], columns: Column[]): Doubt[] {
  return GROUPING.flatMap((fields) => {
    const index = columns.findIndex(({ field }) => field && fields.includes(field));
    const texts = sakes.map(({ cells }) => cells[index]?.trim() ?? '');
    if (texts.some((text, at) => isDitto(text) || (text && text === texts[at - 1]))) return [];
    let group = '';
    return sakes.flatMap(({ number }, at): Doubt[] => {
      group = texts[at] || group;
      if (texts[at] || !isFilled(group)) return [];
      return [
        { code: 'blank_under', row: number, column: columns[index]?.heading ?? '', value: excerpt(group) },
      ];
    });
  });
}

/** Among fuller rows, a lone 季節のおすすめ is more likely a caption than a sake. */
function loneNames(sakes: Line[]): Doubt[] {
  const lone = sakes.flatMap(({ number, cells }): Doubt[] => {
    const [name = '', more] = cells.filter((cell) => cell.trim());
    return more ? [] : [{ code: 'name_only', row: number, column: '', value: excerpt(name) }];
  });
  return lone.length * 2 <= sakes.length ? lone : [];
}

/** Of the rows that were taken for sakes. */
export const doubtsAboutRows = (sakes: Line[], columns: Column[]): Doubt[] => [
  ...loneNames(sakes),
  ...blanksUnderGroups(sakes, columns),
];

/** A header that may be a sake, and other lists above or beside the one that is read. */
export function doubtsAboutHeader(
  { topRows, bodyStart, score, earlierHeader }: List,
  columns: Column[],
): Doubt[] {
  const names = columns.find(namesSakes)?.heading ?? '';
  const header = { row: bodyStart, column: '', value: names };
  const twin = columns.findIndex(({ field, heading }) => !field && heading === names);
  const earlier = topRows[earlierHeader]?.find(isFilled);
  const doubts: Doubt[] = [];
  if (score === 0) doubts.push({ ...header, code: 'taken_as_header' });
  if (twin >= 0) doubts.push({ ...header, code: 'second_list', column: columnLetter(twin) });
  if (earlier)
    doubts.push({ code: 'second_list', row: earlierHeader + 1, column: '', value: excerpt(earlier) });
  return doubts;
}

/** The first cell past the last column that is read. */
export function doubtsAboutWidth(body: Line[]): Doubt[] {
  const max = SHEET_LIMITS.columns;
  const isBeyond = (cell: string, column: number) => column >= max && isFilled(cell);
  const line = body.find(({ cells }) => cells.some(isBeyond));
  if (!line) return [];
  const at = line.cells.findIndex(isBeyond);
  const value = excerpt(line.cells[at] ?? '');
  return [{ code: 'too_wide', row: line.number, column: columnLetter(at), value, details: { max } }];
}
