import type { Bilingual, Words } from '../../language';

export interface Term extends Bilingual<'name'> {
  /** In kana. */
  reading: string;
  /** What the word says in plain English, for those who read no Japanese. */
  gloss: string;
  meaning: Words;
}
