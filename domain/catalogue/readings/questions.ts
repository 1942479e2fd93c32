import type { Brewery, Sake } from '../records';
import { plainWord, wordsOf, type Lexicon } from './words';

/** A word of the catalogue whose reading is the staff's to give. */
export interface WordQuestion {
  word: string;
  /** Their answer, or else a suggestion, or else empty. */
  reading: string;
  answered: boolean;
  /** A name that holds it, and how many do. */
  example: string;
  names: number;
  onMenu: boolean;
}

type Named = Pick<Sake | Brewery, 'id' | 'nameJa' | 'nameEn' | 'reading'>;

/** Those that help most come first: the menu's, then the brands, then the commonest. */
export function questionsAbout(
  { sakes, breweries, menuIds }: { sakes: Named[]; breweries: Named[]; menuIds: ReadonlySet<string> },
  lexicon: Lexicon,
): WordQuestion[] {
  const questions = new Map<string, WordQuestion>();
  const brands = new Set<WordQuestion>();
  [...sakes, ...breweries].forEach((record, index) => {
    if (record.nameEn || record.reading) return;
    const words = wordsOf(record.nameJa, lexicon);
    const asked = new Map(words.filter((word) => word.asked).map((word) => [plainWord(word.written), word]));
    for (const [key, { written, reading }] of asked) {
      const question = questions.get(key) ?? {
        word: written,
        reading: reading ?? lexicon.suggested.get(key) ?? '',
        answered: reading !== null,
        example: record.nameJa,
        names: 0,
        onMenu: false,
      };
      questions.set(key, question);
      question.names += 1;
      question.onMenu ||= menuIds.has(record.id);
      if (index < sakes.length && written === words[0]?.written) brands.add(question);
    }
  });
  const ranks = [
    (question: WordQuestion) => Number(question.onMenu),
    (question: WordQuestion) => Number(brands.has(question)),
    (question: WordQuestion) => (brands.has(question) ? question.names : Number(question.reading !== '')),
    (question: WordQuestion) => question.names,
  ];
  return [...questions.values()].sort((a, b) => ranks.reduce((order, rank) => order || rank(b) - rank(a), 0));
}
