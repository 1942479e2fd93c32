import type { List } from './findList';
import { matchColumns, recogniseHeadings } from './headings';
import { columnLetter } from './layout';
import { isDitto } from './marginalia';
import { saysTaxIncluded } from './tax';
import type { Column, ColumnMatch } from './types';
import { excerpt, isFilled, plain } from './words';

/** Under such a title, a price is what the bar pays, unless its heading speaks of selling. */
const OF_BUYING = /仕入|卸|発注|納品|原価|見積|請求|wholesale|supplier|purchas|invoice|\bcost/;
const OF_SELLING = /売|提供|メニュー|sell|menu/;

/** Where the names are headed a second time, another list stands beside the first. */
function ownHeadings(headings: string[]): string[] {
  const names = recogniseHeadings(headings).indexOf('name');
  const again = names < 0 ? -1 : headings.indexOf(headings[names] ?? '', names + 1);
  return again < 0 ? headings : headings.slice(0, again);
}

/** A list's columns, holding what staff chose or else what their headings plainly say. */
export function columnsOf(
  { headings, titles, lines, hiddenColumns }: List,
  chosen: ColumnMatch[] | null,
): Column[] {
  const isValue = (cell: string | undefined): cell is string => !!cell && isFilled(cell) && !isDitto(cell);
  const cellsOf = (column: number) => lines.map(({ cells }) => cells[column]);
  let width = headings.length;
  while (width > 0 && !headings[width - 1] && !cellsOf(width - 1).some(Boolean)) width -= 1;

  const shown = ownHeadings(headings).map((heading, index) => (hiddenColumns.has(index) ? '' : heading));
  const listsPurchases = titles.some((title) => !/^[※*]/.test(title) && OF_BUYING.test(plain(title)));
  const matches = matchColumns(shown, (column) => cellsOf(column).filter(isValue)).map((match, index) =>
    listsPurchases && match.field === 'price' && !OF_SELLING.test(plain(shown[index] ?? ''))
      ? { ...match, field: null, perhaps: match.field }
      : match,
  );
  return headings.slice(0, width).map((heading, index) => {
    // What the owner has hidden is never read unasked.
    const [hidden] = hiddenColumns.has(index)
      ? matchColumns([heading], () => cellsOf(index).filter(isValue))
      : [];
    return {
      field: null,
      servingMl: null,
      perhaps: null,
      ...(hidden ? { ...hidden, field: null, perhaps: hidden.field ?? hidden.perhaps } : matches[index]),
      ...(chosen && (chosen[index] ?? { field: null })),
      heading: excerpt(heading) || columnLetter(index),
      sample: excerpt(cellsOf(index).find(isValue) ?? ''),
      includesTax: saysTaxIncluded(heading),
    };
  });
}
