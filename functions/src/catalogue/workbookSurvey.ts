import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';

// What read-excel-file does not tell: which sheets show, how far they reach, and their merged and error cells.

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
    filledRows: 0,
    lastRow: 0,
    lowest: corner,
    rightmost: corner,
    merges: [],
    errors: [],
  };
  let cell = { at: corner, isError: false };
  let inValue = false;
  walk(
    part,
    (tag, attribute) => {
      inValue = tag === 'v' || tag === 't';
      if (tag === 'row') survey.lastRow = Number(attribute('r'));
      if (tag === 'c') cell = { at: addressOf(attribute('r')), isError: attribute('t') === 'e' };
      if (tag !== 'mergeCell') return;
      const [from, to] = attribute('ref').split(':').map(addressOf);
      if (from && to) survey.merges.push({ from, to });
    },
    (text) => {
      if (!inValue || !text.trim()) return;
      const { at, isError } = cell;
      if (at.row > survey.lowest.row || survey.filledRows === 0) {
        survey.lowest = at;
        survey.filledRows += 1;
      }
      if (at.column > survey.rightmost.column) survey.rightmost = at;
      if (isError) survey.errors.push({ at, text });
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
