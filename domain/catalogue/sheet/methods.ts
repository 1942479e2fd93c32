import { METHOD_TAGS, type MethodTag } from '../vocabulary';
import type { Cell, Row } from './Row';
import { listReader, methodsIn } from './termLists';
import { readDesignation, readYesOrNo } from './terms';
import { plain } from './words';

/** How most sake is made, which needs no tag. */
const USUAL = /^([一二12][回度])?(火入れ?)?$|^(速醸.?|加水|[濾ろ]過|pasteuri[sz]ed|sokujo)$/;
const WHEN_OMITTED: Record<string, string> = { 火入: '生酒', 加水: '原酒', 濾過: '無濾過', ろ過: '無濾過' };

const readMethodList = listReader(METHOD_TAGS, (word) => methodsIn(word) ?? (USUAL.test(word) ? [] : null));

const readBesideDesignation = listReader(
  METHOD_TAGS,
  (word) => methodsIn(word) ?? (USUAL.test(word) || !readDesignation(word).problem ? [] : null),
);

/** A column may ask yes or no of one step: ○ under 生酒 and なし under 火入れ both mean nama. */
function spelledOut({ column, text }: Cell): string {
  const answer = readYesOrNo(text).value;
  const step = plain(column.heading).replace(/ ?\(.*/, '');
  if (answer === undefined) return text;
  return answer ? step : (WHEN_OMITTED[step.slice(0, 2)] ?? '');
}

/** Methods stand in columns of their own, or beside the designation, as in 山廃純米. */
export function readMethods(row: Row): MethodTag[] | undefined {
  const found = [
    ...row.cellsOf('tags').flatMap((cell) => {
      const text = spelledOut(cell);
      return text ? row.read(cell, () => readMethodList(text)) : [];
    }),
    ...row
      .cellsOf('designation')
      .flatMap((cell) => (readDesignation(cell.text).problem ? [] : row.read(cell, readBesideDesignation))),
  ];
  const tags = METHOD_TAGS.filter((tag) => found.includes(tag));
  return tags.length > 0 ? tags : undefined;
}
