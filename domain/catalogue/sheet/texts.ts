import { lengthOf, toHalfWidth } from '../../text';
import { hasKanji, TEXT_LIMITS } from '../fields';
import { isQrToken } from '../links';
import type { CellReader } from './numbers';
import { tidy, unescaped } from './words';

/** A CSV file from Japanese Excel has "?" for each character that Shift_JIS lacks. People type the full-width ？. */
const LOST_CHARACTER = /[\u3040-\u9fff]\?|\?[\u3040-\u9fff]/;

const textReader =
  (max: number, clean = tidy): CellReader<string> =>
  (cell) => {
    const value = unescaped(clean(cell));
    if (lengthOf(value) > max) return { problem: 'too_long', details: { max } };
    return LOST_CHARACTER.test(value) ? { value, problem: 'lost_character' } : { value };
  };

const tidyLines = (text: string): string => text.split('\n').map(tidy).join('\n').trim();

export const readName = textReader(TEXT_LIMITS.name);
export const readRice = textReader(TEXT_LIMITS.rice);
export const readNotes = textReader(TEXT_LIMITS.notes, tidyLines);
export const readHistory = textReader(TEXT_LIMITS.history, tidyLines);

export const readQrTokens: CellReader<string[]> = (cell) => {
  const value = unescaped(tidy(cell)).split(' ');
  return value.every(isQrToken) ? { value } : { problem: 'not_qr_token' };
};

const readKana = textReader(TEXT_LIMITS.reading, (cell) => tidy(toHalfWidth(cell)));

/** Excel's PHONETIC() hands back the kanji of a pasted name, which is no reading. */
export const readReading: CellReader<string> = (cell) =>
  hasKanji(cell) ? { problem: 'not_kana' } : readKana(cell);
