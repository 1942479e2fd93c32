import { CURRENT } from '../../../domain/collections';
import {
  screened,
  foldWording,
  MAX_FILTERED_WORDS,
  STARTER_WORDS,
} from '../../../domain/community/wordFilter';
import { without } from '../../../domain/lists';
import { refuse } from '../../../domain/refusal';
import { atomic, procedure } from '../core/handler';
import type { Reader } from '../database';

export const readFilteredWords = async (reader: Reader): Promise<readonly string[]> =>
  (await reader.get('wordFilter', CURRENT))?.words ?? STARTER_WORDS;

/** Other guests read a display name beside each of its owner's reviews. */
export async function checkDisplayName(reader: Reader, displayName: string): Promise<void> {
  if (screened(displayName, await readFilteredWords(reader)).blockedWord !== null) refuse('name_not_allowed');
}

export const filteredWords = procedure('filteredWords', (_, { db }) => readFilteredWords(db));

/** One word at a time, so that two members of staff never undo each other's edits. */
export const setWordFiltered = atomic('setWordFiltered', async (input, { tx }) => {
  const word = foldWording(input.word) || refuse('invalid_input', { field: 'word' });
  const others = without(await readFilteredWords(tx), word);
  const words = input.filtered ? [word, ...others] : others;
  if (words.length > MAX_FILTERED_WORDS) refuse('too_many_words', { limit: MAX_FILTERED_WORDS });
  tx.set('wordFilter', CURRENT, { words });
  return words;
});

export async function refuseFilteredWord(reader: Reader, text: string): Promise<null> {
  const word = screened(text, await readFilteredWords(reader)).blockedWord;
  return word === null ? null : refuse('word_not_allowed', { word });
}

/** Lets the form name a filtered word while the guest is still writing. Saving applies the filter regardless. */
export const checkWording = procedure('checkWording', ({ text }, { db }) => refuseFilteredWord(db, text));
