import { toHiragana } from 'wanakana';
import { toHalfWidth } from '../../text';
import { hasKanji } from '../fields';
import { methodsIn } from './termLists';
import type { Entry, Sheet } from './types';
import { squeezed, tidy } from './words';

const KANA_IN_BRACKETS = /^(.+?)[(（【《〈[]([ぁ-ゖァ-ー\uff66-\uff9f ]{2,})[)）】》〉\]](.*)$/;

/** What else lists put in brackets: a kind of brew, a way to drink it, or any loanword. */
const DESCRIBES =
  /^(なま|ひや|ぬる|あつ)(かん|ざけ)?$|[おオ][すス][すス][めメ]|がらみ|ばしり|なか[どぐ]|あがり|かすみ|どぶろく|しぼり|[ーァィゥェォヴ]|^[パピプペポ]|ッ[クトドプ]|ラベル|ボトル|グラス|ドライ|ロゼ|ホワイト|モダン|ライト|スペシャル|ワイン/;

/** A reading has at least one kana for each kanji, and the name's own kana between them. */
function couldRead(reading: string, name: string): boolean {
  const sounds = toHiragana(squeezed(reading));
  let at = 0;
  for (const letter of name) {
    if (hasKanji(letter)) at += 1;
    else if (/[ぁ-んァ-ン]/.test(letter)) at = sounds.indexOf(toHiragana(letter), at) + 1 || Infinity;
  }
  return at <= sounds.length;
}

/** 銀嶺雪山（ぎんれいせつざん） is a name and its reading; 雪灯（にごり） is only a name. */
function splitName({ id, sake: { nameJa = '', reading: given } }: Entry) {
  const [, before = '', kana = '', after = ''] = KANA_IN_BRACKETS.exec(nameJa) ?? [];
  // An exported name is as staff saved it.
  if (id || !hasKanji(before)) return null;
  const [name, reading] = [tidy(`${before} ${after}`), tidy(toHalfWidth(kana))];
  if (given)
    return toHiragana(squeezed(given)).startsWith(toHiragana(squeezed(reading))) ? { nameJa: name } : null;
  if (!couldRead(reading, before)) return null;
  const addsMethod = methodsIn(reading)?.some((tag) => !methodsIn(name)?.includes(tag));
  return addsMethod || (DESCRIBES.test(reading) && !DESCRIBES.test(name)) ? null : { nameJa: name, reading };
}

/** Moves readings out of the names, except where the brackets are all that tells two of the sheet's names apart. */
export function separateReadings(written: Entry[]): Pick<Sheet, 'entries' | 'adjustments'> {
  const rows = written.map((entry) => ({ entry, split: splitName(entry) }));
  const spellings = new Map<string, Set<string>>();
  for (const { entry, split } of rows) {
    if (!split) continue;
    const known = spellings.get(split.nameJa) ?? new Set<string>();
    spellings.set(split.nameJa, known.add(squeezed(entry.sake.nameJa ?? '')));
  }

  const adjustments: Sheet['adjustments'] = [];
  const entries = rows.map(({ entry, split }): Entry => {
    const { row, sake } = entry;
    if (!split || !sake.nameJa || spellings.get(split.nameJa)?.size !== 1) return entry;
    adjustments.push({
      code: 'reading_in_name',
      row,
      column: '',
      value: sake.nameJa,
      details: { result: split.nameJa },
    });
    return { ...entry, sake: { ...sake, ...split }, writtenName: sake.nameJa };
  });
  return { entries, adjustments };
}
