import { lengthOf, toHalfWidth } from '../../../../domain/text';

/** A character, or a line of Latin letters, centred on a point measured from the middle of the label. */
interface Letters {
  text: string;
  x: number;
  y: number;
  size: number;
  /** Lies on its side, as Latin words and long vowel marks do in vertical writing. */
  turned: boolean;
}

export const LETTERING_AREA = { width: 30, height: 58 };

const LATIN = /^[ -\u024f\u2010-\u2027]+$/;
const TURNED = 'ー〜~-()「」…:=';
/** A generous width of a bold Latin letter, in ems. */
const LATIN_ADVANCE = 0.7;
const LATIN_LINE = 13;
const LONGEST_COLUMN = 6;
const LONGEST_ASIDE = 8;

function shorten(text: string, most: number): string[] {
  const characters = Array.from(text);
  return characters.length > most ? [...characters.slice(0, most - 1), '…'] : characters;
}

function column(characters: string[], x: number, top: number, size: number): Letters[] {
  return characters.map((text, at) => ({
    text,
    x,
    y: top + (at + 0.5) * size,
    size,
    turned: TURNED.includes(text),
  }));
}

function latinLines(words: string[]): Letters[] {
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= LATIN_LINE) lines[lines.length - 1] = joined;
    else lines.push(shorten(word, LATIN_LINE).join(''));
  }
  const shown = lines.slice(0, 2);
  const longest = Math.max(...shown.map(lengthOf));
  const size = Math.min(12, LETTERING_AREA.height / (longest * LATIN_ADVANCE));
  return shown.map((text, at) => ({
    text,
    x: ((shown.length - 1) / 2 - at) * size * 1.3,
    y: 0,
    size,
    turned: true,
  }));
}

function japaneseColumns(brand: string, aside: string): Letters[] {
  const characters = shorten(brand, 2 * LONGEST_COLUMN);
  if (characters.length > LONGEST_COLUMN) {
    const rows = Math.ceil(characters.length / 2);
    const size = Math.min(12, LETTERING_AREA.height / rows);
    const top = (-rows * size) / 2;
    return [
      ...column(characters.slice(0, rows), size * 0.58, top, size),
      ...column(characters.slice(rows), -size * 0.58, top, size),
    ];
  }
  const size = Math.min(aside ? 20 : 23, LETTERING_AREA.height / characters.length);
  return [
    ...column(characters, aside ? -1.5 : 0, (-characters.length * size) / 2, size),
    ...column(shorten(aside, LONGEST_ASIDE), 12, -LETTERING_AREA.height / 2, 4.4),
  ];
}

/** Sets a name as a brewer would: its first word large, and with `fine` print the second beside it. */
export function letter(name: string, fine: boolean): Letters[] {
  const words = toHalfWidth(name).split(/\s+/);
  const [brand = '', second = ''] = words;
  if (LATIN.test(brand)) return latinLines(words.filter((word) => LATIN.test(word)));
  return brand ? japaneseColumns(brand, fine && !LATIN.test(second) ? second : '') : [];
}
