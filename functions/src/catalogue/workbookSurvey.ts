import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';
import { SHEET_LIMITS } from '../../../domain/catalogue/sheet/types';
import { NO_RESULT } from '../../../domain/catalogue/sheet/words';

// What read-excel-file does not tell: what is hidden, how far sheets reach, and their merged cells and failed formulas.

interface Address {
  /** As in "B4". */
  name: string;
  /** Both count from 0. */
  row: number;
  column: number;
}

export interface SheetSurvey {
  name: string;
  hidden: boolean;
  hiddenRows: Set<number>;
  hiddenColumns: Set<number>;
  filledRows: number;
  /** The last row that the sheet mentions, if only for its height or colour. */
  lastRow: number;
  /** Of the cells that hold something. */
  lowest: Address;
  rightmost: Address;
  merges: { from: Address; to: Address }[];
  errors: { at: Address; text: string }[];
}

function addressOf(name: string): Address {
  const letters = name.replace(/\d+/, '');
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { name, row: Number(name.slice(letters.length)) - 1, column: column - 1 };
}

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

const attributeIn = (attributes: Record<string, string>, name: string): string =>
  attributes[name] ?? Object.entries(attributes).find(([key]) => unprefixed(key) === name)?.[1] ?? '';

function walk(
  part: Uint8Array = new Uint8Array(),
  onTag: (tag: string, attribute: (name: string) => string) => void,
  onText: (text: string) => void = () => {},
): void {
  new Parser()
    .on('openTag', (tag, attributes, decode) =>
      onTag(unprefixed(tag), (name) => decode(attributeIn(attributes(), name))),
    )
    .on('text', onText)
    .parse(strFromU8(part));
}

function surveySheet(name: string, hidden: boolean, part: Uint8Array | undefined): SheetSurvey {
  const corner = addressOf('A1');
  const survey: SheetSurvey = {
    name,
    hidden,
    hiddenRows: new Set(),
    hiddenColumns: new Set(),
    filledRows: 0,
    lastRow: 0,
    lowest: corner,
    rightmost: corner,
    merges: [],
    errors: [],
  };
  let cell = { at: corner, type: '' };
  let inValue = false;

  function noteFilled(at: Address) {
    if (at.row > survey.lowest.row || survey.filledRows === 0) {
      survey.lowest = at;
      survey.filledRows += 1;
    }
    if (at.column > survey.rightmost.column) survey.rightmost = at;
  }
  /** A formula is listed as having no result until one follows it. */
  function noteResult() {
    if (survey.errors.at(-1)?.at === cell.at) survey.errors.pop();
  }

  walk(
    part,
    (tag, attribute) => {
      const isHidden = (size: string) => /^(1|true)$/.test(attribute('hidden')) || attribute(size) === '0';
      inValue = tag === 'v' || tag === 't';
      if (tag === 'c') cell = { at: addressOf(attribute('r')), type: attribute('t') };
      else if (tag === 'row') {
        survey.lastRow = Number(attribute('r'));
        if (isHidden('ht')) survey.hiddenRows.add(survey.lastRow - 1);
      } else if (tag === 'col' && isHidden('width')) {
        const last = Math.min(Number(attribute('max')), SHEET_LIMITS.columns);
        for (let at = Math.max(1, Number(attribute('min'))); at <= last; at++)
          survey.hiddenColumns.add(at - 1);
      } else if (tag === 'f' && cell.at !== corner) {
        survey.errors.push({ at: cell.at, text: NO_RESULT });
        noteFilled(cell.at);
      } else if (tag === 'v' && cell.type === 'str') noteResult();
      // Validations and sparklines have formulas too, which belong to no cell.
      else if (tag === 'extLst') cell = { at: corner, type: '' };
      else if (tag === 'mergeCell') {
        const [from, to] = attribute('ref').split(':').map(addressOf);
        if (from && to) survey.merges.push({ from, to });
      }
    },
    (text) => {
      if (!inValue || !text.trim()) return;
      noteFilled(cell.at);
      noteResult();
      if (cell.type === 'e') survey.errors.push({ at: cell.at, text });
    },
  );
  return survey;
}

/** Leaves out the tabs that hold only a chart. */
export function surveyWorkbook(archive: Uint8Array): SheetSurvey[] {
  const parts = unzipSync(archive, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const paths = new Map<string, string>();
  walk(parts['xl/_rels/workbook.xml.rels'], (_, attribute) => {
    const target = attribute('Target');
    if (!attribute('Type').endsWith('/worksheet')) return;
    paths.set(attribute('Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`);
  });

  const surveys: SheetSurvey[] = [];
  walk(parts['xl/workbook.xml'], (tag, attribute) => {
    const path = tag === 'sheet' && paths.get(attribute('id'));
    if (path) surveys.push(surveySheet(attribute('name'), /hidden/i.test(attribute('state')), parts[path]));
  });
  return surveys;
}
