import { plain } from '../../catalogue/sheet/words';
import { addDays, type PlainDate } from '../../time';
import { DATE_ORDERS, readDate, type DateOrder } from '../../writtenDate';
import type { DateQuestion } from './types';

const SPREADSHEET_EPOCH = '1899-12-30';

/** Nobody has drunk anything after today. Five digits are a date that a spreadsheet saved as its count of days. */
export function pastDate(cell: string, order: DateOrder, today: PlainDate): PlainDate | null {
  const date = /^[345]\d{4}(\.\d+)?$/.test(cell)
    ? addDays(SPREADSHEET_EPOCH, parseInt(cell, 10))
    : readDate(cell, order);
  return date !== null && date <= today ? date : null;
}

/** The order that reads the most of a column's dates, and a question if another reads as many, differently. */
export function dateOrderOf(
  cells: string[],
  today: PlainDate,
): { order: DateOrder; question: DateQuestion | null } {
  const written = [...new Set(cells)];
  const tries = DATE_ORDERS.map((order) => {
    const dates = written.map((cell) => pastDate(cell, order, today));
    return { order, dates, read: dates.filter(Boolean).length };
  });
  const best = tries.filter(({ read }) => tries.every((other) => other.read <= read));
  const doubts = written.map((cell, index) => {
    const readings = best.flatMap(({ order, dates: { [index]: date } }) => (date ? { order, date } : []));
    return { written: cell, readings, kinds: new Set(readings.map(({ date }) => date)).size };
  });
  const [doubt] = doubts.filter(({ kinds }) => kinds > 1).sort((a, b) => b.kinds - a.kinds);
  return {
    order: best[0]?.order ?? 'ymd',
    question: doubt ? { written: doubt.written, readings: doubt.readings } : null,
  };
}

/** A score as it is written, and the most that it could be, if it says: 4, 3,5, 8/10, ★★★★☆, 星4. */
function scoreIn(cell: string): { score: number; outOf?: number } | null {
  const text = plain(cell).replace(/[\s\ufe0f]/g, '');
  if (/^[★⭐☆*]+$/.test(text)) return { score: text.replaceAll('☆', '').length || text.length % 5, outOf: 5 };
  const [, score, outOf] =
    /^[★☆⭐星+]?(\d+(?:[.,]\d+)?)(?:(?:\/|outof)(\d+))?(?:stars?|[★☆⭐点つ個]|つ星)?$/.exec(text) ?? [];
  return score ? { score: Number(score.replace(',', '.')), outOf: outOf ? Number(outOf) : undefined } : null;
}

/** Makes a reader of a column's stars: 0 for none, and null if unreadable. A 4 among 8s and 9s is not four stars. */
export function starsReader(column: string[]): (cell: string) => number | null {
  const bare = column.flatMap((cell) => scoreIn(cell) ?? []).filter(({ outOf }) => !outOf);
  const ofFive = bare.filter(({ score }) => score > 5).length <= bare.length / 4;
  return (cell) => {
    const { score = NaN, outOf = ofFive ? 5 : NaN } = scoreIn(cell) ?? {};
    return score <= outOf ? (5 * score) / outOf || 0 : null;
  };
}
